import { createElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page, PageScroll } from '../../../components/index.js';
import { useContributions } from '../../../hooks/index.js';

export function SettingsScreen() {
  const { t } = useTranslation();
  const sections = useContributions('settings');
  return (
    <Page title={t('settings.title')}>
      <PageScroll gap="lg">{sections.map(({ getSection }, key) => createElement(getSection(), { key }))}</PageScroll>
    </Page>
  );
}
