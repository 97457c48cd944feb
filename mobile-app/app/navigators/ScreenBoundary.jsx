import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Page, PageScroll, Trouble } from '../../components/index.js';

/** Keeps one screen's failure to that screen, which can still be left or tried again. */
export function ScreenBoundary({ children }) {
  return <ErrorBoundary FallbackComponent={FailedScreen}>{children}</ErrorBoundary>;
}

function FailedScreen({ error, resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <Page title={t('common.appName')}>
      <PageScroll>
        <Trouble error={error} onRetry={resetErrorBoundary} />
      </PageScroll>
    </Page>
  );
}
