import Gem from 'lucide-react-native/icons/gem';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '../../../components/index.js';
import { useScreens, useSetting } from '../../../hooks/index.js';
import { premiumSetting } from '../../../services/premium/index.js';

export function PremiumSection() {
  const { t } = useTranslation();
  const screens = useScreens();
  const [isPremium] = useSetting(premiumSetting);
  return (
    <RowGroup>
      <ListRow
        icon={Gem}
        title={t('premium.fullName')}
        detail={t(isPremium ? 'premium.ownedTitle' : 'premium.buyOrRestore')}
        onPress={() => screens.open('Premium')}
      />
    </RowGroup>
  );
}
