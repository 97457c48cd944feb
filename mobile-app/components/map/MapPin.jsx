import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';

import { makeStyles } from '../../context/LookProvider.jsx';
import { useFormats } from '../../hooks/useFormats.js';
import { AppText } from '../basics/AppText.jsx';
import { Glyph } from '../basics/Glyph.jsx';

/** A pin: a `picture` in a frame or a violet disc, with a `count` over one, above any `caption`. */
export function MapPin({ caption, ...props }) {
  const styles = useStyles();
  if (!caption) return <PinHead {...props} />;
  return (
    <View style={styles.captioned}>
      <PinHead {...props} />
      <AppText variant="badge" numberOfLines={1} style={styles.caption}>
        {caption}
      </AppText>
    </View>
  );
}

function PinHead({ picture, count = 1 }) {
  const styles = useStyles();
  const formats = useFormats();
  const figure = count > 1 && (
    <AppText variant="badge" tone="onPrimary" tabular numberOfLines={1}>
      {formats.number(count)}
    </AppText>
  );
  if (!picture) {
    return (
      <View style={styles.target}>
        <View style={[styles.raised, styles.disc]}>
          {figure || <Glyph icon={MapPinIcon} size={16} tone="onPrimary" />}
        </View>
      </View>
    );
  }
  return (
    <View style={styles.target}>
      <View style={[styles.raised, styles.frame]}>{picture}</View>
      {figure && <View style={[styles.raised, styles.badge]}>{figure}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space, textScale, type }) => ({
  // As much room above as the caption takes below, so that the pin stays on its spot.
  captioned: { maxWidth: 48 + 56 * textScale, alignItems: 'center', paddingTop: type.badge.lineHeight },
  caption: { paddingHorizontal: 6, overflow: 'hidden', borderRadius: radius.sm, backgroundColor: colors.surface },
  target: { padding: space.xs, alignItems: 'center' },
  raised: { borderWidth: 2, borderColor: colors.onPrimary, backgroundColor: colors.primary, ...shadow.lg },
  disc: {
    minWidth: 36,
    minHeight: 36,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  frame: { width: 52, height: 52, overflow: 'hidden', borderRadius: radius.md },
  badge: { marginTop: -12, paddingHorizontal: 6, borderRadius: radius.full },
}));
