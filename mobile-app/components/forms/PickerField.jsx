import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../basics/AppText.jsx';
import { Glyph } from '../basics/Glyph.jsx';
import { IconButton } from '../basics/IconButton.jsx';
import { Tappable } from '../basics/Tappable.jsx';
import { Labelled, useInputStyles } from './Labelled.jsx';

/** An input that shows `text` and opens a picker. It is spoken as "label: text". */
export function PickerField({ label, hint, error, icon, color, text, placeholder, onPress, onClear, style }) {
  const inputStyles = useInputStyles();
  const { t } = useTranslation();
  const shown = text || (placeholder ?? t('common.none'));
  const canClear = Boolean(text && onClear);

  return (
    <Labelled label={label} hint={hint} error={error} style={style}>
      <View style={[inputStyles.box, canClear && inputStyles.beforeButton, error && inputStyles.invalid, styles.box]}>
        <Tappable
          wide
          label={t('common.labelledValue', { label, value: shown })}
          onPress={onPress}
          style={styles.opener}
        >
          {icon && <Glyph icon={icon} size={18} tone={text ? 'accent' : 'faint'} color={color} />}
          <AppText tone={text ? 'text' : 'faint'} style={styles.text}>
            {shown}
          </AppText>
          {!canClear && !icon && <Glyph icon={ChevronDown} size={18} tone="faint" />}
        </Tappable>
        {canClear && (
          <IconButton variant="plain" icon={X} label={t('common.clearNamed', { name: label })} onPress={onClear} />
        )}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  box: { gap: 0 },
  opener: { flex: 1, minHeight: 46, flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 8 },
  text: { flex: 1 },
});
