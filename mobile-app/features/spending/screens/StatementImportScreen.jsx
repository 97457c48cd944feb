import { keepPreviousData } from '@tanstack/react-query';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  BlankSlate,
  JobSheet,
  ListRow,
  Loaded,
  LoadedPage,
  Page,
  PageScroll,
  RowGroup,
  SelectRow,
} from '../../../components/index.js';
import { useAction, useDevice, useJob, useScreens, useToday, useVault, useVaultQuery } from '../../../hooks/index.js';
import { ACCOUNT_ICONS, accountOption } from '../components/icons.js';
import { NoAccounts } from '../components/NoAccounts.jsx';
import { ColumnChoices } from '../components/statements/ColumnChoices.jsx';
import { ImportPreview } from '../components/statements/ImportPreview.jsx';
import { useEditorStart } from '../hooks/useEditorStart.js';
import { importStatement, openStatement, planImport } from '../services/index.js';

// Android's file providers disagree on what a CSV file is.
const FILE_TYPES = ['text/*', 'application/csv', 'application/vnd.ms-excel', 'application/octet-stream'];

/** Params: the `accountId` to start with. */
export function StatementImportScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const title = t('spending.statement.title');
  return (
    <LoadedPage title={title} query={useEditorStart(() => params, { needsAccount: true })} missing={<NoAccounts />}>
      {(start) => <StatementChoice title={title} {...start} />}
    </LoadedPage>
  );
}

function StatementChoice(props) {
  const { t } = useTranslation();
  const vault = useVault();
  const act = useAction();
  const { files, locale } = useDevice();
  const [statement, setStatement] = useState(null);

  const choose = () =>
    act(async () => {
      const [file] = await files.pick({ types: FILE_TYPES });
      if (file) setStatement({ ...(await openStatement(file, locale.tag)), id: vault.newId() });
    });

  if (statement) return <Importer key={statement.id} statement={statement} onChooseAnother={choose} {...props} />;
  return (
    <Page title={props.title}>
      <PageScroll>
        <BlankSlate
          icon={FileSpreadsheet}
          title={t('spending.statement.invitation')}
          message={t('spending.statement.how')}
          action={{ label: t('spending.statement.choose'), onPress: choose }}
        />
      </PageScroll>
    </Page>
  );
}

function Importer({ title, statement, catalogue, accountId: firstAccountId, onChooseAnother }) {
  const { t } = useTranslation();
  const vault = useVault();
  const today = useToday();
  const screens = useScreens();
  const job = useJob();
  const { clock, locale } = useDevice();
  const [layout, setLayout] = useState(statement.layout);
  const [accountId, setAccountId] = useState(firstAccountId ?? catalogue.accounts[0].id);
  const account = catalogue.account(accountId);
  const query = useVaultQuery(
    ['spending', 'import', statement.id, layout, accountId],
    (store) => planImport(store, { ...statement, layout }, { account, locale: locale.tag, today }),
    { placeholderData: keepPreviousData, structuralSharing: false, gcTime: 0, enabled: !job.isRunning },
  );
  const count = query.data?.transactions.length ?? 0;

  async function save() {
    const work = (progress) => importStatement(vault, query.data, { now: clock.now(), ...progress });
    if ((await job.run(work, t('spending.statement.done', { count }))).ok) screens.close();
  }

  const saveButton = (
    <ActionButton label={t('spending.statement.action', { count })} disabled={query.isFetching} onPress={save} />
  );
  return (
    <Page title={title} footer={count > 0 && saveButton}>
      <PageScroll>
        <RowGroup>
          <ListRow
            icon={FileSpreadsheet}
            title={t('spending.statement.file')}
            detail={statement.name}
            onPress={onChooseAnother}
          />
          <SelectRow
            icon={ACCOUNT_ICONS[account.kind]}
            title={t('spending.editor.account')}
            options={catalogue.accounts.map(accountOption)}
            value={accountId}
            onChange={setAccountId}
          />
          <ColumnChoices statement={statement} layout={layout} onChange={setLayout} />
        </RowGroup>
        <Loaded query={query}>{(plan) => <ImportPreview {...plan} account={account} catalogue={catalogue} />}</Loaded>
      </PageScroll>
      <JobSheet job={job} title={title} />
    </Page>
  );
}
