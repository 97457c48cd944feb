import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  ActionButton,
  AppText,
  Column,
  Loaded,
  NoMatches,
  Page,
  RowList,
  SearchField,
  SwitchRow,
} from '../../../components/index.js';
import { useAction, useDevice, useScreens, useSetting, useVault } from '../../../hooks/index.js';
import { sortByName } from '../../../utils/collections.js';
import { foldText } from '../../../utils/foldText.js';
import { sourceAppsSetting } from '../model/index.js';
import { chooseSourceApp } from '../services/index.js';

export function SourceAppsScreen() {
  const { t } = useTranslation();
  const screens = useScreens();
  const vault = useVault();
  const act = useAction();
  const { bankNotifications } = useDevice();
  const [chosen] = useSetting(sourceAppsSetting);
  const [search, setSearch] = useState('');
  const query = useQuery({
    queryKey: ['spending', 'apps'],
    queryFn: async () => sortByName(await bankNotifications.installedApps()),
    gcTime: 0,
  });
  const apps = query.data?.filter(({ name }) => foldText(name).includes(foldText(search.trim())));

  const renderApp = (app) => (
    <SwitchRow
      label={app.name}
      value={chosen.some(({ id }) => id === app.id)}
      onChange={(isRead) => act(() => chooseSourceApp(vault, app, isRead))}
    />
  );

  return (
    <Page
      title={t('spending.detection.apps')}
      actions={<ActionButton compact label={t('common.done')} onPress={screens.close} />}
    >
      <Column style={styles.controls}>
        <AppText variant="small" tone="secondary">
          {t('spending.detection.appsHint')}
        </AppText>
        <SearchField label={t('spending.detection.searchApps')} value={search} onChange={setSearch} />
      </Column>
      <Loaded query={query}>{() => <RowList rows={apps} renderRow={renderApp} blank={<NoMatches />} />}</Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: 16, paddingVertical: 8 } });
