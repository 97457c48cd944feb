import { useTranslation } from 'react-i18next';

import { ActionButton, HeroMessage, Page, PageScroll } from '../../../components/index.js';

/** One step of setting up: a `hero`, its fields, and the button of a `useServerForm`. */
export function SetUpPage({ hero, submitLabel, submit, isSubmitting, children }) {
  const { t } = useTranslation();
  return (
    <Page title={t('sync.title')} footer={<ActionButton label={submitLabel} busy={isSubmitting} onPress={submit} />}>
      <PageScroll>
        <HeroMessage {...hero} />
        {children}
      </PageScroll>
    </Page>
  );
}
