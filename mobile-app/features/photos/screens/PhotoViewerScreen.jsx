import BookOpen from 'lucide-react-native/icons/book-open';
import Captions from 'lucide-react-native/icons/captions';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton, AppText, Glyph, Loaded, Row, Tappable } from '../../../components/index.js';
import { makeStyles, useFormats, useScreens } from '../../../hooks/index.js';
import { Filmstrip } from '../components/Filmstrip.jsx';
import { PhotoStage } from '../components/PhotoStage.jsx';
import { StageButton } from '../components/StageButton.jsx';
import { usePhotoActions } from '../hooks/usePhotoActions.js';
import { usePhotos } from '../hooks/usePhotos.js';

/** Params: the `mediaId` to start on, and any `owner` or `entryIds` to stay within. */
export function PhotoViewerScreen({ route: { params } }) {
  const styles = useStyles();
  const { close } = useScreens();
  const query = usePhotos(params);
  const isEmpty = query.data?.length === 0 && !query.isFetching;
  const dark = <View style={styles.dark} />;

  useEffect(() => {
    if (isEmpty) close();
  }, [isEmpty, close]);

  return (
    <Loaded query={query} ghost={dark}>
      {(photos) => (photos.length > 0 ? <Viewer photos={photos} {...params} /> : dark)}
    </Loaded>
  );
}

/** Stays on the same photo as others come and go, and on the same place when that one goes. */
function useShownIndex(photos, firstMediaId) {
  const [shown, setShown] = useState({ mediaId: firstMediaId, index: 0 });
  const found = photos.findIndex(({ mediaId }) => mediaId === shown.mediaId);
  if (found >= 0 && found !== shown.index) setShown({ ...shown, index: found });
  return [Math.min(shown.index, photos.length - 1), (index) => setShown({ mediaId: photos[index].mediaId, index })];
}

function Viewer({ photos, mediaId, owner }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const screens = useScreens();
  const { share, caption, openMenu } = usePhotoActions();
  const [index, turnTo] = useShownIndex(photos, mediaId);
  const photo = photos[index];

  const actions = (
    <>
      <StageButton icon={Share} label={t('photos.share')} onPress={() => share(photo)} />
      <StageButton icon={Ellipsis} label={t('common.more')} onPress={() => openMenu(photo)} />
    </>
  );
  const footer = (
    <>
      <Tappable wide onPress={() => caption(photo)} style={styles.caption}>
        {!photo.caption && <Glyph icon={Captions} size={18} tone="onStage" />}
        <AppText tone="onPrimary" centered numberOfLines={4}>
          {photo.caption || t('photos.caption.add')}
        </AppText>
      </Tappable>
      {(photos.length > 1 || !owner) && (
        <Row spread>
          <StageButton
            icon={ChevronLeft}
            label={t('photos.previous')}
            disabled={index === 0}
            onPress={() => turnTo(index - 1)}
          />
          {owner ? (
            <Filmstrip photos={photos} index={index} onPick={turnTo} />
          ) : (
            <ActionButton
              compact
              icon={BookOpen}
              label={t('photos.openEntry')}
              onPress={() => screens.open('EntryEditor', { id: photo.owner.id })}
              style={styles.open}
            />
          )}
          <StageButton
            icon={ChevronRight}
            label={t('photos.next')}
            disabled={index === photos.length - 1}
            onPress={() => turnTo(index + 1)}
          />
        </Row>
      )}
    </>
  );

  return (
    <PhotoStage
      photos={photos}
      index={index}
      onTurn={turnTo}
      title={photo.day ? formats.day(photo.day, 'shortWithYear') : t('photos.photo')}
      subtitle={t('photos.position', { number: formats.number(index + 1), total: formats.number(photos.length) })}
      actions={actions}
      footer={footer}
    />
  );
}

const useStyles = makeStyles(({ colors, sizes, space }) => ({
  dark: { flex: 1, backgroundColor: colors.stage },
  caption: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  open: { flexShrink: 1 },
}));
