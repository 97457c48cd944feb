import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText, Glyph } from '../../../components/index.js';
import { space } from '../../../constants/theme.js';
import { useFrame } from '../../../hooks/index.js';
import { usePicture } from '../hooks/usePicture.js';
import { Bitmap } from './Thumbnail.jsx';

/** One photo of a `PhotoStage`. Only the one on show has a `view`, and is decrypted whole. */
export function StagePage({ photo, place, page, view, onAspect }) {
  const { t } = useTranslation();
  const stride = useFrame().width + space.lg;
  const small = usePicture(photo.thumbnailId, 'small');
  const large = usePicture(view && photo.mediaId, 'large');

  const moving = useAnimatedStyle(() => {
    const { scale, x, y } = view ? view.get() : { scale: 1, x: 0, y: 0 };
    return { transform: [{ translateX: (place - page.get()) * stride + x }, { translateY: y }, { scale }] };
  });

  return (
    <Animated.View aria-hidden={!view} style={[styles.page, moving]}>
      {large.isMissing && !small.uri ? (
        <>
          <Glyph icon={ImageOff} size={32} tone="onStage" />
          <AppText tone="onPrimary" centered>
            {t('common.errors.fileMissing')}
          </AppText>
        </>
      ) : (
        <View accessible role="img" aria-label={photo.caption || t('photos.photo')} style={styles.page}>
          <Bitmap uri={small.uri} contentFit="contain" />
          <Bitmap
            uri={large.uri}
            contentFit="contain"
            allowDownscaling={false}
            onLoad={({ source }) => onAspect(source.width / source.height)}
          />
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', gap: space.md },
});
