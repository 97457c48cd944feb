import { createElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LazyPart, Page, PageScroll } from '../../../components/index.js';
import { useContributions } from '../../../hooks/index.js';

const SECTIONS_IN_VIEW = 4;

export function SettingsScreen() {
  const { t } = useTranslation();
  const sections = useContributions('settings').map(({ getSection }, key) => createElement(getSection(), { key }));
  return (
    <Page title={t('settings.title')}>
      <PageScroll gap="lg">
        {sections.slice(0, SECTIONS_IN_VIEW)}
        <LazyPart>{sections.slice(SECTIONS_IN_VIEW)}</LazyPart>
      </PageScroll>
    </Page>
  );
}
