import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { RowGroup, SelectRow } from '../../../components/index.js';
import { useSchemeChoice } from '../../../context/LookProvider.jsx';
import { useAction } from '../../../hooks/index.js';

const SCHEMES = ['system', 'light', 'dark'];

export function AppearanceSection() {
  const { t } = useTranslation();
  const act = useAction();
  const [scheme, setScheme] = useSchemeChoice();
  const options = SCHEMES.map((value) => ({ value, label: t(`settings.schemes.${value}`) }));
  return (
    <RowGroup title={t('settings.appearance')}>
      <SelectRow
        icon={SunMoon}
        title={t('settings.theme')}
        options={options}
        value={scheme}
        onChange={(value) => act(() => setScheme(value))}
      />
    </RowGroup>
  );
}
