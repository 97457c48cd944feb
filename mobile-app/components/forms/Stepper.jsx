import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../basics/AppText.jsx';
import { IconButton } from '../basics/IconButton.jsx';
import { Row } from '../basics/Stack.jsx';

/** A number between "less" and "more" buttons. `text` is how it reads; `label` is only spoken. */
export function Stepper({
  label,
  value,
  text = value,
  onChange,
  min = 0,
  max = Infinity,
  step = 1,
  variant = 'strong',
}) {
  const { t } = useTranslation();
  return (
    <Row>
      <IconButton
        icon={Minus}
        label={t('common.decrease', { name: label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <AppText aria-live="polite" variant={variant} tabular centered style={styles.value}>
        {text}
      </AppText>
      <IconButton
        icon={Plus}
        label={t('common.increase', { name: label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { flexGrow: 1, minWidth: 40 } });
