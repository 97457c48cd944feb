import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { makeStyles } from '../../context/LookProvider.jsx';
import { AppText } from './AppText.jsx';
import { Glyph } from './Glyph.jsx';
import { Tappable } from './Tappable.jsx';

/** A filter, a choice or a small fact. It looks 34 high and is 44 to the touch. */
export function Chip({ label, spokenLabel, icon, color, leading, selected, onPress, onRemove, ...props }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const tone = selected ? 'accent' : 'secondary';
  const contentStyle = [styles.content, onRemove && styles.beforeRemove];
  const content = (
    <>
      {leading}
      {icon && <Glyph icon={icon} size={16} tone={tone} color={color} />}
      <AppText variant="label" tone={tone} numberOfLines={2}>
        {label}
      </AppText>
    </>
  );
  return (
    <View style={styles.chip}>
      <View style={[styles.pill, selected && styles.selected]} />
      {onPress ? (
        <Tappable
          label={spokenLabel ?? label}
          aria-pressed={selected}
          onPress={onPress}
          style={contentStyle}
          {...props}
        >
          {content}
        </Tappable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {onRemove && (
        <Tappable
          label={t('common.removeNamed', { name: spokenLabel ?? label })}
          onPress={onRemove}
          style={styles.remove}
        >
          <Glyph icon={X} size={16} tone={tone} />
        </Tappable>
      )}
    </View>
  );
}

/** Chips that wrap, or with `scroll`, one line of them that runs to the edges of the page, or of the sheet. */
export function ChipRow({ scroll, inSheet, children }) {
  const styles = useStyles();
  if (!scroll) return <View style={styles.wrapping}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, inSheet && styles.sheetScroller]}
      contentContainerStyle={[styles.line, inSheet && styles.sheetLine]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes, space }) => ({
  chip: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  pill: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    left: 0,
    right: 0,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.tint, borderColor: colors.brand },
  content: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  beforeRemove: { paddingRight: 0 },
  remove: {
    width: sizes.touch,
    height: sizes.touch,
    marginHorizontal: -space.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.md },
  line: { gap: space.sm, paddingHorizontal: space.md },
  sheetScroller: { marginHorizontal: -space.lg },
  sheetLine: { paddingHorizontal: space.lg },
}));
