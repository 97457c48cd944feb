import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Column, MatchedText, Panel, Row } from '../../../../components/index.js';
import { SelectableRow, SelectionMark } from '../../../../components/selection/index.js';
import { makeStyles, useFormats, useLook, useScreens } from '../../../../hooks/index.js';
import { dayParts, weekdayOf } from '../../../../utils/dates/index.js';
import { PhotoBadge, Thumbnail } from '../../../photos/index.js';
import { coverOf } from '../../../photos/model/index.js';
import { usePlaces } from '../../../places/index.js';
import { useEntryActions } from '../../hooks/useEntryActions.js';
import { firstLineOf } from '../../model/index.js';
import { entrySnippet, soughtIn } from '../../services/index.js';
import { MoodFace } from '../MoodFace.jsx';
import { EntryFacts } from './EntryFacts.jsx';

const SHORT_LINE = 50;

/**
 * An entry in a list. With a search's `matcher` it takes the whole entry, and shows what matched. A `roomy` one
 * has its photo across the top.
 */
export const EntryCard = memo(function EntryCard({ entry, matcher, showsYear, roomy, isSelected, onSelect }) {
  const styles = useStyles();
  const { largeText } = useLook();
  const formats = useFormats();
  const screens = useScreens();
  const actions = useEntryActions(entry);

  const place = usePlaces().get(entry.placeId)?.name;
  const hasBanner = roomy || largeText || firstLineOf(entry) === '';
  const cover = entry.photos.length > 0 && (
    <Cover photos={entry.photos} style={hasBanner ? styles.banner : styles.cover} />
  );
  return (
    <Panel flush style={isSelected && styles.selected}>
      <SelectableRow
        label={useSpokenEntry(entry, place)}
        title={firstLineOf(entry) || formats.day(entry.day, 'long')}
        actions={actions}
        isSelected={isSelected}
        onSelect={onSelect && (() => onSelect(entry.id))}
        onPress={() => screens.open('EntryEditor', { id: entry.id, sought: matcher && soughtIn(entry, matcher) })}
      >
        {hasBanner && cover}
        <View style={styles.card}>
          <DateStamp entry={entry} isSelected={isSelected} />
          <Column gap="sm" grow={!largeText}>
            <Row style={styles.beside}>
              <EntryWords entry={entry} matcher={matcher} lines={roomy ? 6 : 4} />
              {!hasBanner && cover}
            </Row>
            <EntryFacts entry={entry} place={place} showsYear={showsYear} />
          </Column>
        </View>
      </SelectableRow>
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

function DateStamp({ entry: { day, mood }, isSelected }) {
  const styles = useStyles();
  const formats = useFormats();
  const face = mood !== null && <MoodFace mood={mood} size={26} />;
  const sign = isSelected === undefined ? face : <SelectionMark isSelected={isSelected} />;
  return (
    <View style={styles.stamp}>
      <AppText variant="badge" tone="faint">
        {formats.weekday(weekdayOf(day), 'short')}
      </AppText>
      <AppText variant="title" tabular>
        {dayParts(day).dayOfMonth}
      </AppText>
      {sign && <View style={styles.sign}>{sign}</View>}
    </View>
  );
}

function EntryWords({ entry, matcher, lines }) {
  const { t } = useTranslation();
  const { title, excerpt } = entry.preview;
  const snippet = matcher ? entrySnippet(entry, matcher) : { text: excerpt, ranges: [] };
  const isOneLine = title === '' && snippet.text.length <= SHORT_LINE;
  return (
    <Column gap="xs" grow>
      {title !== '' && (
        <MatchedText variant="strong" numberOfLines={2} text={title} ranges={matcher?.ranges(title) ?? []} />
      )}
      {snippet.text !== '' && (
        <MatchedText
          variant={isOneLine ? 'strong' : 'small'}
          tone={title ? 'secondary' : 'text'}
          numberOfLines={title ? lines - 1 : lines}
          {...snippet}
        />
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
  return t(mood ? `journal.felt.${mood}` : 'journal.noWords');
}

function Cover({ photos, style }) {
  const styles = useStyles();
  return (
    <Thumbnail mediaId={coverOf(photos).thumbnailId} style={style}>
      {photos.length > 1 && <PhotoBadge text={`+${photos.length - 1}`} style={styles.more} />}
    </Thumbnail>
  );
}

const useStyles = makeStyles(({ colors, largeText, radius, space }) => ({
  card: { flexDirection: largeText ? 'column' : 'row', gap: 12, padding: 14 },
  stamp: largeText
    ? { flexDirection: 'row', alignItems: 'center', gap: space.sm }
    : { minWidth: 36, alignItems: 'center' },
  selected: { borderColor: colors.accent },
  sign: largeText ? { marginLeft: 'auto' } : { marginTop: space.xs },
  beside: { flexGrow: 1, alignItems: 'flex-start', gap: 12 },
  cover: { width: '30%', maxWidth: 88, aspectRatio: 1, borderRadius: radius.md },
  banner: { aspectRatio: largeText ? 2.4 : 1.8 },
  more: { right: 5, bottom: 5 },
}));
