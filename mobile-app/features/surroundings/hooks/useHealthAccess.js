import { useTranslation } from 'react-i18next';

import { useAction, useDevice, useSetting, useSnackbar } from '../../../hooks/index.js';
import { healthOnSetting } from '../model/index.js';

/** Health data is opt-in. `turnOn()` asks the system, explains a refusal, and gives true once it is on. */
export function useHealthAccess() {
  const { t } = useTranslation();
  const { health } = useDevice();
  const act = useAction();
  const show = useSnackbar();
  const [isOn, setIsOn] = useSetting(healthOnSetting);

  const toSettings = { label: t('common.openSystemSettings'), onPress: health.openSettings };

  async function turnOn() {
    const { ok, value: answer } = await act(health.connect);
    if (answer === 'connected') return (await setIsOn(true)).ok;
    const action = answer === 'denied' && toSettings;
    if (ok) show({ message: t(`surroundings.health.refusal.${answer}`), isError: true, action });
    return false;
  }

  // Access that was taken away looks just like a day with no figures.
  const sayNothingCame = () => show({ message: t('surroundings.health.noData'), isError: true, action: toSettings });

  return { isOn, sayNothingCame, turnOn, turnOff: () => setIsOn(false) };
}
