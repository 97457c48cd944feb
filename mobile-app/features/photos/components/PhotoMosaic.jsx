import { LinearGradient } from 'expo-linear-gradient';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Tappable } from '../../../components/index.js';
import { withAlpha } from '../../../constants/theme.js';
import { makeStyles, useFrame, useLook, useScreens } from '../../../hooks/index.js';
import { usePhotoLabel } from '../hooks/usePhotos.js';
import { usePicture } from '../hooks/usePicture.js';
import { mosaicOf } from '../model/index.js';
import { StageButton } from './StageButton.jsx';
import { Bitmap, Thumbnail } from './Thumbnail.jsx';

const GAP = 3;

export const PhotoMosaic = memo(function PhotoMosaic({ owner, photos }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { space } = useLook();
  const screens = useScreens();
  const labelOf = usePhotoLabel();
  const [width, setWidth] = useState(useFrame().width - 2 * space.md);
  const { tiles, height, hidden } = mosaicOf(photos, width, GAP);

  return (
    <View style={[styles.mosaic, { height }]} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {tiles.map(({ photo, frame }, index) => (
        <Tappable
          key={photo.mediaId}
          wide
          label={labelOf(photo, index, photos.length)}
          onPress={() => screens.open('PhotoViewer', { owner, mediaId: photo.mediaId })}
          style={[styles.tile, frame]}
        >
          <TileFace photo={photo} isAlone={tiles.length === 1} more={index === tiles.length - 1 ? hidden : 0} />
        </Tappable>
      ))}
      {photos.length > 1 && (
        <StageButton
          icon={LayoutGrid}
          label={t('photos.arrange.title')}
          onPress={() => screens.open('ArrangePhotos', { owner })}
          style={styles.arrange}
        />
      )}
    </View>
  );
});

function TileFace({ photo, isAlone, more }) {
  const styles = useStyles();
  const { colors } = useLook();
  // Across the whole screen a thumbnail looks soft.
  const sharp = usePicture(isAlone ? photo.mediaId : null, 'large');
  return (
    <Thumbnail mediaId={photo.thumbnailId} style={styles.face}>
      <Bitmap uri={sharp.uri} />
      {more > 0 && (
        <View style={styles.veil}>
          <AppText variant="title" tone="onPrimary">{`+${more}`}</AppText>
        </View>
      )}
      {more === 0 && photo.caption !== '' && (
        <LinearGradient colors={[withAlpha(colors.stage, 0), withAlpha(colors.stage, 0.7)]} style={styles.caption}>
          <AppText variant="badge" tone="onPrimary" numberOfLines={isAlone ? 2 : 1}>
            {photo.caption}
          </AppText>
        </LinearGradient>
      )}
    </Thumbnail>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  mosaic: { borderRadius: radius.lg, overflow: 'hidden' },
  tile: { position: 'absolute' },
  face: { flex: 1 },
  veil: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: withAlpha(colors.stage, 0.55),
  },
  caption: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: space.lg,
    paddingHorizontal: 14,
    paddingBottom: 10,
  },
  arrange: { position: 'absolute', top: space.sm, right: space.sm },
}));
