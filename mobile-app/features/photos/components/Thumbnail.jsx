import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '../../../components/index.js';
import { makeStyles } from '../../../hooks/index.js';
import { usePicture } from '../hooks/usePicture.js';

/**
 * A stored picture that fills its `style`. Screen readers skip it, so label what holds it.
 * `mediaId` may also be what `vault.media.store` returned.
 */
export function Thumbnail({ mediaId, style, children }) {
  const styles = useStyles();
  const { uri, isMissing } = usePicture(mediaId, 'small');
  return (
    <View style={[styles.frame, style]}>
      {isMissing ? <Glyph icon={ImageOff} /> : <Bitmap uri={uri} />}
      {children}
    </View>
  );
}

/** Draws decrypted bytes. The image library's own caches are off, since one of them is the disk. */
export function Bitmap({ uri, ...props }) {
  if (!uri) return null;
  return (
    <Image
      source={{ uri }}
      accessible={false}
      accessibilityLabel=""
      cachePolicy="none"
      style={sheet.bitmap}
      {...props}
    />
  );
}

const sheet = StyleSheet.create({ bitmap: { position: 'absolute', inset: 0, pointerEvents: 'none' } });

const useStyles = makeStyles(({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.tint },
}));
