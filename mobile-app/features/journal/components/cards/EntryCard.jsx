import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Column, MatchedText, Panel, Row } from '../../../../components/index.js';
import { withAlpha } from '../../../../constants/theme.js';
import { makeStyles, useFormats, useLook, useScreens } from '../../../../hooks/index.js';
import { dayParts, weekdayOf } from '../../../../utils/dates/index.js';
import { Thumbnail } from '../../../photos/index.js';
import { coverOf } from '../../../photos/model/index.js';
import { usePlaces } from '../../../places/index.js';

import { firstLineOf } from '../../model/index.js';
import { entrySnippet, soughtIn } from '../../services/index.js';
import { MoodFace } from '../MoodFace.jsx';
import { EntryFacts } from './EntryFacts.jsx';

/** An entry in a list. With a search's `matcher` it takes the whole entry, and shows what matched. */
export const EntryCard = memo(function EntryCard({ entry, matcher, showsYear, onMenu }) {
  const styles = useStyles();
  const { largeText } = useLook();
  const screens = useScreens();

  const place = usePlaces().labelOf(entry.placeId);
  const cover = entry.photos.length > 0 && <Cover photos={entry.photos} />;
  return (
    <Panel
      label={useSpokenEntry(entry, place)}
      onPress={() => screens.open('EntryEditor', { id: entry.id, sought: matcher && soughtIn(entry, matcher) })}
      onLongPress={onMenu && (() => onMenu(entry))}
      style={styles.card}
    >
      <DateStamp entry={entry} />
      <Column gap="sm" grow={!largeText}>
        {largeText && cover}
        <Row style={styles.beside}>
          <EntryWords entry={entry} matcher={matcher} />
          {!largeText && cover}
        </Row>
        <EntryFacts entry={entry} place={place} showsYear={showsYear} />
      </Column>
    </Panel>
  );
});

function useSpokenEntry(entry, place) {
  const { t } = useTranslation();
  const formats = useFormats();
  return [
    firstLineOf(entry),
    formats.day(entry.day, 'longWithYear'),
    formats.time(entry.time),
    entry.mood && t('journal.feeling', { mood: t(`journal.moods.${entry.mood}`) }),
    place,
    entry.starred && t('journal.filters.starred'),
    entry.photos.length > 0 && t('photos.count', { count: entry.photos.length }),
    entry.memos.length > 0 && t('journal.memoCount', { count: entry.memos.length }),
  ]
    .filter(Boolean)
    .join(', ');
}

function DateStamp({ entry: { day, mood } }) {
  const styles = useStyles();
  const formats = useFormats();
  return (
    <View style={styles.stamp}>
      <AppText variant="badge" tone="faint">
        {formats.weekday(weekdayOf(day), 'short')}
      </AppText>
      <AppText variant="title" tabular>
        {dayParts(day).dayOfMonth}
      </AppText>
      {mood !== null && (
        <View style={styles.mood}>
          <MoodFace mood={mood} size={26} />
        </View>
      )}
    </View>
  );
}

function EntryWords({ entry, matcher }) {
  const { t } = useTranslation();
  const { title, excerpt } = entry.preview;
  const snippet = matcher ? entrySnippet(entry, matcher) : { text: excerpt, ranges: [] };
  return (
    <Column gap="xs" grow>
      {title !== '' && (
        <MatchedText variant="strong" numberOfLines={2} text={title} ranges={matcher?.ranges(title) ?? []} />
      )}
      {snippet.text !== '' && (
        <MatchedText variant="small" tone={title ? 'secondary' : 'text'} numberOfLines={title ? 3 : 4} {...snippet} />
      )}
      {title + snippet.text === '' && (
        <AppText variant="small" tone="secondary">
          {wordlessText(entry, t)}
        </AppText>
      )}
    </Column>
  );
}

function wordlessText({ photos, memos, mood }, t) {
  if (photos.length > 0) return coverOf(photos).caption || t('photos.count', { count: photos.length });
  if (memos.length > 0) return memos[0].title || t('journal.memoCount', { count: memos.length });
  return mood ? t('journal.feeling', { mood: t(`journal.moods.${mood}`) }) : t('journal.noWords');
}

function Cover({ photos }) {
  const styles = useStyles();
  return (
    <Thumbnail mediaId={coverOf(photos).thumbnailId} style={styles.cover}>
      {photos.length > 1 && (
        <AppText variant="badge" tone="onPrimary" style={styles.more}>
          +{photos.length - 1}
        </AppText>
      )}
    </Thumbnail>
  );
}

const useStyles = makeStyles(({ colors, largeText, radius, space }) => ({
  card: { flexDirection: largeText ? 'column' : 'row', gap: 12, padding: 14 },
  stamp: largeText
    ? { flexDirection: 'row', alignItems: 'center', gap: space.sm }
    : { minWidth: 36, alignItems: 'center' },
  mood: largeText ? { marginLeft: 'auto' } : { marginTop: space.xs },
  beside: { flexGrow: 1, alignItems: 'flex-start', gap: 12 },
  cover: largeText
    ? { height: 140, borderRadius: radius.md }
    : { width: '30%', maxWidth: 88, aspectRatio: 1, borderRadius: radius.md },
  more: {
    position: 'absolute',
    right: 5,
    bottom: 5,
    paddingHorizontal: 6,
    paddingVertical: 1,
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: withAlpha(colors.stage, 0.62),
  },
}));
