import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../basics/IconButton.jsx';
import { TextField } from './TextField.jsx';

export function SearchField({ label, value, onChange, ...props }) {
  const { t } = useTranslation();
  return (
    <TextField
      hideLabel
      label={label}
      placeholder={label}
      icon={Search}
      value={value}
      onChange={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      button={
        value !== '' && <IconButton variant="plain" icon={X} label={t('common.clear')} onPress={() => onChange('')} />
      }
      {...props}
    />
  );
}
