import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Images from 'lucide-react-native/icons/images';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { DragGrid } from '../../../components/dragGrid/index.js';
import { AppText, BlankSlate, Glyph, Loaded, Page, Panel, Row } from '../../../components/index.js';
import { makeStyles, useAction, useLook, useVault } from '../../../hooks/index.js';
import { Thumbnail } from '../components/Thumbnail.jsx';
import { usePhotoActions } from '../hooks/usePhotoActions.js';
import { usePhotoLabel, usePhotos } from '../hooks/usePhotos.js';
import { coverOf } from '../model/index.js';
import { orderPhotos } from '../services/index.js';

const GAP = 12;
const idOf = ({ mediaId }) => mediaId;

/** Params: `owner`. */
export function ArrangePhotosScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <Page title={t('photos.arrange.title')}>
      <Loaded query={usePhotos(params)}>
        {(photos) =>
          photos.length > 0 ? (
            <Board owner={params.owner} photos={photos} />
          ) : (
            <BlankSlate icon={Images} title={t('photos.empty.title')} message={t('photos.arrange.empty')} />
          )
        }
      </Loaded>
    </Page>
  );
}

function Board({ owner, photos }) {
  const { t } = useTranslation();
  const vault = useVault();
  const act = useAction();
  const labelOf = usePhotoLabel();
  const { openMenu } = usePhotoActions();

  const order = (ordered) => act(() => orderPhotos(vault, owner, ordered.map(idOf)));
  const swapWithNext = (index) => order([...photos.slice(0, index), photos[index + 1], photos[index]]);
  const movesOf = (index) => [
    index > 0 && { label: t('photos.arrange.earlier'), icon: ArrowLeft, onPress: () => swapWithNext(index - 1) },
    index < photos.length - 1 && {
      label: t('photos.arrange.later'),
      icon: ArrowRight,
      onPress: () => swapWithNext(index),
    },
  ];

  const renderPhoto = ({ item: photo, index }) => (
    <PhotoCard
      photo={photo}
      isCover={photo === coverOf(photos)}
      label={labelOf(photo, index, photos.length)}
      onPress={() => openMenu(photo, movesOf(index))}
    />
  );

  return (
    <DragGrid
      data={photos}
      keyExtractor={idOf}
      renderItem={renderPhoto}
      columns={2}
      gap={GAP}
      onDragEnd={({ data }) => order(data)}
    >
      <AppText variant="small" tone="secondary">
        {t('photos.arrange.hint')}
      </AppText>
    </DragGrid>
  );
}

function PhotoCard({ photo, isCover, label, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Panel flush label={isCover ? t('photos.cover.spoken', { label }) : label} onPress={onPress}>
      <Thumbnail mediaId={photo.thumbnailId} style={styles.picture} />
      {isCover && (
        <Row gap="xs" style={styles.badge}>
          <Glyph icon={Star} size={12} tone="onPrimary" filled />
          <AppText variant="badge" tone="onPrimary">
            {t('photos.cover.badge')}
          </AppText>
        </Row>
      )}
      <AppText
        variant="small"
        tone={photo.caption ? 'text' : 'secondary'}
        numberOfLines={useLook().largeText ? 2 : 1}
        style={styles.caption}
      >
        {photo.caption || t('photos.caption.none')}
      </AppText>
    </Panel>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  picture: { aspectRatio: 1.15 },
  badge: {
    position: 'absolute',
    top: 10,
    left: 10,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
  caption: { marginHorizontal: 14, marginVertical: 10 },
}));
