import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { makeStyles, useLook } from '../../context/LookProvider.jsx';
import { AppText } from '../basics/AppText.jsx';
import { Glyph } from '../basics/Glyph.jsx';
import { IconDisc } from '../basics/IconDisc.jsx';
import { Column } from '../basics/Stack.jsx';
import { Tappable } from '../basics/Tappable.jsx';

/**
 * A row of a list or a group: an `icon` or `leading`, a `title` over a `detail`, then a `value`
 * and `trailing`. One that can be pressed ends in a chevron unless `trailing` is given, or null.
 */
export function ListRow({ icon, color, leading, title, detail, value, trailing, danger, onPress, style, ...props }) {
  const styles = useStyles();
  const { colors, largeText } = useLook();
  const tone = props.disabled ? 'faint' : danger && 'danger';
  const valueText = value != null && (
    <AppText variant="small" tone="secondary" style={!largeText && styles.value}>
      {value}
    </AppText>
  );
  const content = (
    <>
      {leading ?? (icon && !largeText && <IconDisc icon={icon} color={tone ? colors[tone] : color} />)}
      <Column gap="none" grow>
        <AppText tone={tone || 'text'}>{title}</AppText>
        {Boolean(detail) && (
          <AppText variant="small" tone="faint">
            {detail}
          </AppText>
        )}
        {largeText && valueText}
      </Column>
      {!largeText && valueText}
      {trailing === undefined && onPress && !props.disabled ? (
        <Glyph icon={ChevronRight} size={18} tone="faint" />
      ) : (
        trailing
      )}
    </>
  );
  return onPress ? (
    <Tappable wide onPress={onPress} style={[styles.row, style]} {...props}>
      {content}
    </Tappable>
  ) : (
    <View style={[styles.row, style]} {...props}>
      {content}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: {
    // A disabled row turns grey but does not fade, since its detail says why.
    opacity: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  value: { maxWidth: '45%', textAlign: 'right' },
}));
