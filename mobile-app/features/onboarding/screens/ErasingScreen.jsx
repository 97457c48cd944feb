import Eraser from 'lucide-react-native/icons/eraser';
import { useTranslation } from 'react-i18next';

import { CoverPage } from '../../../components/index.js';

export function ErasingScreen() {
  const { t } = useTranslation();
  return <CoverPage icon={Eraser} title={t('onboarding.erasing.title')} message={t('onboarding.erasing.message')} />;
}
