import Folder from 'lucide-react-native/icons/folder';
import Signature from 'lucide-react-native/icons/signature';
import SquareCode from 'lucide-react-native/icons/square-code';
import Table from 'lucide-react-native/icons/table';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Column, Glyph, MatchedText, ProgressTrack, Row } from '../../../../components/index.js';
import { SelectableRow, SelectionMark } from '../../../../components/selection/index.js';
import { makeStyles, useLook, useScreens } from '../../../../hooks/index.js';
import { Thumbnail } from '../../../photos/index.js';
import { useMomentWords } from '../../hooks/useMomentWords.js';

const CONTENT_ICONS = { ink: Signature, table: Table, codeBlock: SquareCode };

/** A note in a list. A swipe pins or deletes it, and a long press shows all that its own screen can do to it. */
export const NoteCard = memo(function NoteCard({ note, shownAt, folder, tagNames, actionsFor, isSelected, onSelect }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const screens = useScreens();
  const when = useMomentWords().brief(shownAt);
  const { tasks, ticked } = note.preview;
  const title = note.title || t('notes.untitled');
  const snippet = note.snippet ?? { text: note.excerpt, ranges: [] };
  const progress = tasks > 0 && t('notes.progress', { ticked, tasks });

  return (
    <SelectableRow
      label={title}
      accessibilityHint={[snippet.text, progress, when, folder?.name].filter(Boolean).join('. ')}
      title={title}
      actions={Object.values(actionsFor(note))}
      isSelected={isSelected}
      onSelect={() => onSelect(note.id)}
      onPress={() => screens.open('NoteEditor', { id: note.id, sought: note.sought })}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Row style={styles.top}>
        <NoteWords note={note} title={title} snippet={snippet}>
          {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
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
    </SelectableRow>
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
