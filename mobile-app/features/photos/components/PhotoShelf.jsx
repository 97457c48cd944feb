import { ChipRow, Tappable } from '../../../components/index.js';
import { makeStyles, useScreens } from '../../../hooks/index.js';
import { clamp } from '../../../utils/collections.js';
import { usePhotoLabel } from '../hooks/usePhotos.js';
import { Thumbnail } from './Thumbnail.jsx';

/** Photos in one row that scrolls sideways, for a page where the words come first. */
export function PhotoShelf({ owner, photos }) {
  const styles = useStyles();
  const screens = useScreens();
  const labelOf = usePhotoLabel();
  return (
    <ChipRow scroll>
      {photos.map((photo, index) => (
        <Tappable
          key={photo.mediaId}
          label={labelOf(photo, index, photos.length)}
          onPress={() => screens.open('PhotoViewer', { owner, mediaId: photo.mediaId })}
        >
          <Thumbnail mediaId={photo.thumbnailId} style={[styles.photo, { aspectRatio: clamp(photo.aspect, 0.7, 2) }]} />
        </Tappable>
      ))}
    </ChipRow>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  photo: { height: 128, marginBottom: space.sm, borderRadius: radius.md },
}));
