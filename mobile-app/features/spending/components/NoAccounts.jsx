import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';

import { BlankSlate } from '../../../components/index.js';
import { useScreens } from '../../../hooks/index.js';

export function NoAccounts() {
  const { t } = useTranslation();
  const screens = useScreens();
  return (
    <BlankSlate
      icon={Landmark}
      title={t('spending.accounts.none')}
      message={t('spending.accounts.why')}
      action={{ label: t('spending.accounts.first'), onPress: () => screens.open('AccountEditor') }}
    />
  );
}
