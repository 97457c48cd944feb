import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, AppText, ListRow, Loaded, Page, RowList, Sheet } from '../../../components/index.js';
import { sortByName } from '../../../utils/collections.js';

async function loadLicences() {
  const { default: licences } = await import('../licences.generated.json');
  const rows = licences.flatMap(({ names, text }) => names.map((name) => ({ id: name, name, text })));
  return sortByName(rows, ({ name }) => name.replace('@', ''));
}

export function LicencesScreen() {
  const { t } = useTranslation();
  const query = useQuery({ queryKey: ['settings', 'licences'], queryFn: loadLicences });
  const [shown, setShown] = useState({ isOpen: false });
  const close = () => setShown({ ...shown, isOpen: false });
  const renderRow = (row) => <ListRow title={row.name} onPress={() => setShown({ ...row, isOpen: true })} />;
  return (
    <Page title={t('settings.licences')}>
      <Loaded query={query}>{(rows) => <RowList rows={rows} renderRow={renderRow} />}</Loaded>
      <Sheet
        open={shown.isOpen}
        title={shown.name}
        onClose={close}
        footer={<ActionButton label={t('common.done')} onPress={close} />}
      >
        {shown.text?.split('\n\n').map((paragraph, index) => (
          <AppText key={index} variant="small" tone="secondary">
            {paragraph}
          </AppText>
        ))}
      </Sheet>
    </Page>
  );
}
