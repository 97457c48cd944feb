import { Row, Tappable } from '../../../components/index.js';
import { sizes, space } from '../../../constants/theme.js';
import { makeStyles, useFrame } from '../../../hooks/index.js';
import { clamp } from '../../../utils/collections.js';
import { usePhotoLabel } from '../hooks/usePhotos.js';
import { Thumbnail } from './Thumbnail.jsx';

const BESIDE = 2 * (sizes.touch + space.lg);

/** As many of the photos round the one on show as fit between the viewer's arrows. */
export function Filmstrip({ photos, index, onPick }) {
  const styles = useStyles();
  const labelOf = usePhotoLabel();
  const count = Math.min(photos.length, Math.floor((useFrame().width - BESIDE) / (sizes.touch + space.xs)));
  const first = clamp(index - Math.floor(count / 2), 0, photos.length - count);
  return (
    <Row gap="xs">
      {photos.slice(first, first + count).map((photo, offset) => (
        <Tappable
          key={photo.mediaId}
          label={labelOf(photo, first + offset, photos.length)}
          onPress={() => onPick(first + offset)}
        >
          <Thumbnail
            mediaId={photo.thumbnailId}
            style={[styles.frame, first + offset === index ? styles.shown : styles.other]}
          />
        </Tappable>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  frame: { width: sizes.touch, height: sizes.touch, borderRadius: radius.sm },
  shown: { borderWidth: 2, borderColor: colors.onStage },
  other: { opacity: 0.6 },
}));
