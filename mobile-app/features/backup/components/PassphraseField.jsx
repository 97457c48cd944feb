import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, TextField } from '../../../components/index.js';

export function PassphraseField(props) {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      button={
        <IconButton
          variant="plain"
          icon={isShown ? EyeOff : Eye}
          label={t(isShown ? 'backup.hidePassphrase' : 'backup.showPassphrase')}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
