import BellRing from 'lucide-react-native/icons/bell-ring';
import Coins from 'lucide-react-native/icons/coins';
import Shapes from 'lucide-react-native/icons/shapes';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '../../../components/index.js';
import { useDevice, useScreens, useSetting } from '../../../hooks/index.js';
import { useCurrencyChoice } from '../hooks/useCurrencyChoice.js';
import { useMoney } from '../hooks/useMoney.js';
import { detectionSetting, homeCurrencySetting } from '../model/index.js';

export function SpendingSettings() {
  const { t } = useTranslation();
  const screens = useScreens();
  const askCurrency = useCurrencyChoice();
  const { bankNotifications } = useDevice();
  const [chosen, setHomeCurrency] = useSetting(homeCurrencySetting);
  const [isDetecting] = useSetting(detectionSetting);
  const { currency } = useMoney(chosen);
  const detection = t(isDetecting ? 'spending.detection.on' : 'spending.detection.off');

  async function changeCurrency() {
    const next = await askCurrency(t('spending.settings.currency'), currency);
    if (next) setHomeCurrency(next);
  }

  return (
    <RowGroup title={t('common.tabs.spending')} note={t('spending.settings.note')}>
      <ListRow icon={Coins} title={t('spending.settings.currency')} value={currency} onPress={changeCurrency} />
      <ListRow icon={Shapes} title={t('spending.categories.title')} onPress={() => screens.open('Categories')} />
      <ListRow
        icon={BellRing}
        title={t('spending.detection.title')}
        detail={!bankNotifications.isSupported() && t('spending.detection.androidOnly')}
        value={bankNotifications.isSupported() ? detection : null}
        onPress={() => screens.open('Detection')}
      />
    </RowGroup>
  );
}
