import { useTranslation } from 'react-i18next';

import { Page } from '../../../components/index.js';

export function PlannerScreen() {
  const { t } = useTranslation();
  return <Page title={t('common.tabs.planner')} />;
}
