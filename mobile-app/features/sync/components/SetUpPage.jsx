import { useTranslation } from 'react-i18next';

import { ActionButton, HeroMessage, Page, PageScroll } from '../../../components/index.js';

const STEPS = ['email', 'code', 'key'];

/** One `step` of setting up: a `hero`, its fields, and the button of a `useServerForm`. */
export function SetUpPage({ step, hero, submitLabel, submit, isSubmitting, children }) {
  const { t } = useTranslation();
  return (
    <Page
      title={t('sync.title')}
      subtitle={t('sync.step', { number: STEPS.indexOf(step) + 1, total: STEPS.length })}
      footer={<ActionButton label={submitLabel} busy={isSubmitting} onPress={submit} />}
    >
      <PageScroll>
        <HeroMessage {...hero} />
        {children}
      </PageScroll>
    </Page>
  );
}
