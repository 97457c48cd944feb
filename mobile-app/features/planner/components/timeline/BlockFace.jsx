import { View } from 'react-native';

import { AppText } from '../../../../components/index.js';
import { withAlpha } from '../../../../constants/theme.js';
import { makeStyles, useLook } from '../../../../hooks/index.js';
import { clamp } from '../../../../utils/collections.js';

const EDGE = 6;
const MOST_DETAILS = 2;

/**
 * What lies behind a block's words. While it is under way, it is shaded for the height that has `elapsed`.
 * @param {{ look: 'event' | 'solid' | 'task' | 'done' | 'proposed', hue: string }} props
 */
export function BlockFace({ look, hue, elapsed = 0, hasHandle }) {
  const styles = useStyles();
  const { colors, scheme, type } = useLook();
  const color = colors.fills[hue];
  const wash = withAlpha(color, scheme === 'dark' ? 0.2 : 0.14);
  const isPastWords = elapsed > EDGE + type.label.lineHeight + MOST_DETAILS * type.caption.lineHeight;
  const fills = {
    event: { backgroundColor: wash },
    // At full strength the dark theme's hues glare.
    solid:
      scheme === 'dark'
        ? [styles.outlined, { backgroundColor: withAlpha(color, 0.36), borderColor: color }]
        : { backgroundColor: colors.hues[hue] },
    task: [styles.outlined, { borderColor: withAlpha(color, 0.6) }],
    done: [styles.outlined, { borderColor: colors.border }],
    proposed: [styles.proposed, { backgroundColor: wash, borderColor: color }],
  };
  const shade = look === 'solid' ? withAlpha(colors.stage, 0.14) : wash;
  const handleColor = withAlpha(look === 'solid' ? colors.onPrimary : color, 0.4);
  return (
    <View style={[styles.face, look === 'solid' && styles.raised]}>
      <View style={[styles.fill, fills[look]]}>
        {elapsed > 0 && (
          <View style={[styles.elapsed, isPastWords && styles.nowLine, { height: elapsed, backgroundColor: shade }]} />
        )}
        {look === 'event' && <View style={[styles.bar, { backgroundColor: color }]} />}
        {hasHandle && <View style={[styles.handle, { backgroundColor: handleColor }]} />}
      </View>
    </View>
  );
}

/** A title and as many lines of `details` as the block's `height` holds. A short block has one line. */
export function BlockWords({ look, height, title, details, style }) {
  const styles = useStyles();
  const { type } = useLook();
  const lines = details.filter(Boolean);
  const spare = Math.round(height) - 2 * EDGE - type.label.lineHeight;
  const detailCount = clamp(Math.floor(spare / type.caption.lineHeight), 0, lines.length);
  const titleLines =
    1 + clamp(Math.floor((spare - lines.length * type.caption.lineHeight) / type.label.lineHeight), 0, 3);
  const isOneLine = detailCount === 0;
  const ink = look === 'solid' && styles.onSolid;
  return (
    <View style={[styles.words, isOneLine && styles.oneLine, style]}>
      <AppText
        variant={isOneLine ? 'badge' : 'label'}
        tone={look === 'done' ? 'faint' : 'text'}
        numberOfLines={titleLines}
        style={[ink, look === 'done' && styles.struck]}
      >
        {title}
      </AppText>
      {lines.slice(0, Math.max(detailCount, 1)).map((line, index) => (
        <AppText
          key={index}
          variant="caption"
          tone="secondary"
          tabular
          numberOfLines={1}
          style={[ink, isOneLine && styles.aside]}
        >
          {line}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  face: {
    position: 'absolute',
    top: 1,
    bottom: 1,
    left: 2,
    right: 2,
    borderRadius: radius.sm,
    backgroundColor: colors.surface,
  },
  raised: shadow.lg,
  fill: { flex: 1, overflow: 'hidden', borderRadius: radius.sm },
  outlined: { borderWidth: 1 },
  proposed: { borderWidth: 1.5, borderStyle: 'dashed' },
  elapsed: { position: 'absolute', left: 0, right: 0 },
  nowLine: { borderBottomWidth: 1.5, borderColor: colors.hues.rose },
  bar: { flex: 1, width: 4 },
  handle: { position: 'absolute', bottom: 2, right: 10, width: 20, height: 3, borderRadius: radius.full },
  words: { flex: 1, overflow: 'hidden', paddingTop: EDGE, paddingLeft: 14, paddingRight: 10 },
  oneLine: { flexDirection: 'row', alignItems: 'center', paddingTop: 0, columnGap: space.sm },
  aside: { flexGrow: 1, flexBasis: 0 },
  onSolid: { color: colors.onPrimary },
  struck: { textDecorationLine: 'line-through' },
}));
