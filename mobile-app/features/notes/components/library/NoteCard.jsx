import CircleCheck from 'lucide-react-native/icons/circle-check';
import Folder from 'lucide-react-native/icons/folder';
import Signature from 'lucide-react-native/icons/signature';
import SquareCode from 'lucide-react-native/icons/square-code';
import Table from 'lucide-react-native/icons/table';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Column,
  Glyph,
  MatchedText,
  ProgressTrack,
  Row,
  SwipeRow,
  Tappable,
} from '../../../../components/index.js';
import { SelectionMark } from '../../../../components/selection/index.js';
import { makeStyles, useDialogs, useLook, useScreens } from '../../../../hooks/index.js';
import { Thumbnail } from '../../../photos/index.js';
import { useMomentWords } from '../../hooks/useMomentWords.js';

const CONTENT_ICONS = { ink: Signature, table: Table, codeBlock: SquareCode };

/**
 * A note in a list. A swipe pins or deletes it, and a long press shows all that its own screen can do to it.
 * While notes are being selected it is a checkbox, and at other times `isSelected` is undefined.
 */
export const NoteCard = memo(function NoteCard({ note, shownAt, folder, tagNames, actionsFor, isSelected, onSelect }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const screens = useScreens();
  const { menu } = useDialogs();
  const when = useMomentWords().brief(shownAt);
  const actions = actionsFor(note);
  const { tasks, ticked } = note.preview;
  const title = note.title || t('notes.untitled');
  const snippet = note.snippet ?? { text: note.excerpt, ranges: [] };
  const progress = tasks > 0 && t('notes.progress', { ticked, tasks });

  const isSelecting = isSelected !== undefined;
  const select = { label: t('common.selection.begin'), icon: CircleCheck, onPress: () => onSelect(note.id) };
  const presses = isSelecting
    ? { role: 'checkbox', 'aria-checked': isSelected, onPress: select.onPress }
    : {
        onPress: () => screens.open('NoteEditor', { id: note.id, sought: note.sought }),
        onLongPress: () => menu({ title, actions: [select, ...Object.values(actions)] }),
      };

  return (
    <SwipeRow
      leading={!isSelecting && { ...actions.pin, tone: 'brand', onSwipe: actions.pin.onPress }}
      trailing={!isSelecting && { ...actions.remove, tone: 'danger', onSwipe: actions.remove.onPress }}
    >
      <Tappable
        wide
        label={title}
        accessibilityHint={[snippet.text, progress, when, folder?.name].filter(Boolean).join('. ')}
        style={[styles.card, isSelected && styles.selected]}
        {...presses}
      >
        <Row style={styles.top}>
          <NoteWords note={note} title={title} snippet={snippet}>
            {isSelecting && <SelectionMark isSelected={isSelected} />}
          </NoteWords>
          {note.thumbnailId && <Thumbnail mediaId={note.thumbnailId} style={styles.photo} />}
        </Row>
        {progress && (
          <Row style={styles.progress}>
            <Column grow>
              <ProgressTrack fraction={ticked / tasks} tone={ticked === tasks ? 'success' : 'brand'} label={progress} />
            </Column>
            <AppText variant="badge" tone={ticked === tasks ? 'success' : 'accent'} tabular>
              {progress}
            </AppText>
          </Row>
        )}
        <Facts when={when} folder={folder} tagNames={tagNames} tone={isSelected ? 'secondary' : 'faint'} />
      </Tappable>
    </SwipeRow>
  );
});

function NoteWords({ note, title, snippet, children }) {
  const styles = useStyles();
  return (
    <Column grow style={styles.words}>
      <Row>
        {children}
        <MatchedText
          variant="strong"
          tone={note.title ? 'text' : 'secondary'}
          numberOfLines={2}
          text={title}
          ranges={note.titleRanges ?? []}
          style={styles.title}
        />
        {note.preview.holds.map(
          (type) => CONTENT_ICONS[type] && <Glyph key={type} icon={CONTENT_ICONS[type]} size={16} tone="faint" />,
        )}
      </Row>
      {snippet.text !== '' && <MatchedText variant="small" tone="secondary" numberOfLines={2} {...snippet} />}
    </Column>
  );
}

function Facts({ when, folder, tagNames, tone }) {
  const styles = useStyles();
  const { colors } = useLook();
  return (
    <Row wrap gap="none" style={styles.facts}>
      <AppText variant="caption" tone={tone} tabular>
        {when}
      </AppText>
      {folder && (
        <Row gap="xs" style={styles.fact}>
          <Glyph icon={Folder} size={12} color={colors.fills[folder.color]} filled />
          <AppText variant="caption" tone={tone} numberOfLines={1}>
            {folder.name}
          </AppText>
        </Row>
      )}
      {tagNames !== '' && (
        <AppText variant="caption" tone="accent" numberOfLines={1}>
          {tagNames}
        </AppText>
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: { gap: 2, paddingHorizontal: space.md, paddingVertical: 12 },
  selected: { backgroundColor: colors.tint },
  top: { alignItems: 'flex-start', gap: 12 },
  words: { gap: 2 },
  photo: { width: 60, height: 60, marginVertical: 2, borderRadius: radius.md },
  title: { flex: 1 },
  progress: { marginTop: space.xs },
  facts: { columnGap: 12, marginTop: space.xs },
  fact: { maxWidth: '100%' },
}));
