import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { JobSheet, ListRow, Loaded, Page, PageScroll, RowGroup } from '../../../components/index.js';
import { useJob, useScreens, useSnackbar, useVault } from '../../../hooks/index.js';
import { DamageNotice } from '../components/DamageNotice.jsx';
import { StorageChart } from '../components/StorageChart.jsx';
import { useStorageUsed } from '../hooks/useStorageUsed.js';

export function StorageScreen() {
  const { t } = useTranslation();
  const { damage } = useVault();
  const screens = useScreens();
  const show = useSnackbar();
  const job = useJob();
  const query = useStorageUsed();
  const scroll = useRef(null);
  const [incompleteFiles, setIncompleteFiles] = useState(0);

  async function check(options) {
    const found = await damage.check(options);
    setIncompleteFiles(found.incompleteFiles);
    if (found.incompleteFiles + damage.records().length > 0) scroll.current?.scrollTo({ y: 0 });
    else show({ message: t('settings.damage.none') });
  }

  return (
    <Page title={t('settings.storage.title')}>
      <PageScroll ref={scroll} gap="lg">
        <DamageNotice incompleteFiles={incompleteFiles} />
        <Loaded query={query}>{(used) => <StorageChart used={used} />}</Loaded>
        <RowGroup>
          <ListRow icon={Trash} title={t('trash.title')} onPress={() => screens.open('Trash')} />
          <ListRow
            icon={ShieldCheck}
            title={t('settings.damage.check')}
            detail={t('settings.damage.checkDetail')}
            trailing={null}
            onPress={() => job.run(check)}
          />
        </RowGroup>
      </PageScroll>
      <JobSheet job={job} title={t('settings.damage.checking')} />
    </Page>
  );
}
