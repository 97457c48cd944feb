import Images from 'lucide-react-native/icons/images';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BlankSlate, Ghosts, Loaded, PageList, SectionTitle, Tappable } from '../../../components/index.js';
import { makeStyles, useFormats, useScreens } from '../../../hooks/index.js';
import { range } from '../../../utils/collections.js';
import { dayParts } from '../../../utils/dates/index.js';
import { usePhotos } from '../hooks/usePhotos.js';
import { gridRowsOf } from '../model/index.js';
import { PhotoBadge } from './PhotoBadge.jsx';
import { Thumbnail } from './Thumbnail.jsx';

const COLUMNS = 3;

/** Every photo in the journal, or in some `entryIds`, by month. `header` scrolls away above them. */
export function PhotoGrid({ header, entryIds, blank }) {
  const screens = useScreens();
  const query = usePhotos({ entryIds });
  const rows = useMemo(() => gridRowsOf(query.data ?? [], COLUMNS), [query.data]);
  const open = (mediaId) => screens.open('PhotoViewer', { mediaId, entryIds });
  const renderRow = ({ item }) =>
    item.month ? (
      <MonthHeading month={item.month} count={item.count} />
    ) : (
      <GridRow photos={item.photos} onOpen={open} />
    );
  return (
    <PageList
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ month }) => (month ? 'month' : 'photos')}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Loaded query={query} ghost={<Ghosts count={4} cardHeight={110} />}>
          {() => blank ?? <NoPhotos />}
        </Loaded>
      }
    />
  );
}

function NoPhotos() {
  const { t } = useTranslation();
  const screens = useScreens();
  return (
    <BlankSlate
      icon={Images}
      title={t('photos.empty.title')}
      message={t('photos.empty.message')}
      action={{ label: t('photos.empty.action'), onPress: () => screens.open('EntryEditor', { tool: 'photos' }) }}
    />
  );
}

function MonthHeading({ month, count }) {
  const { t } = useTranslation();
  return (
    <View style={useStyles().month}>
      <SectionTitle title={useFormats().month(month)} detail={t('photos.count', { count })} />
    </View>
  );
}

function GridRow({ photos, onOpen }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {range(COLUMNS).map((column) => (
        <View key={column} style={styles.cell}>
          {photos[column] && <GridTile photo={photos[column]} onOpen={onOpen} />}
        </View>
      ))}
    </View>
  );
}

function GridTile({ photo: { mediaId, thumbnailId, caption, day, startsDay }, onOpen }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const label = t('photos.fromDay', { day: useFormats().day(day, 'shortWithYear') });
  return (
    <Tappable
      label={caption ? t('common.labelledValue', { label, value: caption }) : label}
      onPress={() => onOpen(mediaId)}
    >
      <Thumbnail mediaId={thumbnailId} style={styles.tile} />
      {startsDay && <PhotoBadge text={dayParts(day).dayOfMonth} style={styles.day} />}
    </Tappable>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  month: { paddingTop: space.md, paddingBottom: space.sm },
  row: { flexDirection: 'row', gap: space.xs, paddingBottom: space.xs },
  cell: { flex: 1 },
  tile: { aspectRatio: 1, borderRadius: radius.sm },
  day: { left: 6, top: 6 },
}));
