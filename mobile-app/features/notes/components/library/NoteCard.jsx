import Folder from 'lucide-react-native/icons/folder';
import Signature from 'lucide-react-native/icons/signature';
import SquareCode from 'lucide-react-native/icons/square-code';
import Table from 'lucide-react-native/icons/table';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Column, Glyph, ProgressTrack, Row, SwipeRow, Tappable } from '../../../../components/index.js';
import { MatchedText } from '../../../../components/search/index.js';
import { makeStyles, useDialogs, useLook, useScreens } from '../../../../hooks/index.js';
import { useMomentWords } from '../../hooks/useMomentWords.js';

const CONTENT_ICONS = { ink: Signature, table: Table, codeBlock: SquareCode };

/** A note in a list. A swipe pins or deletes it, and a long press shows all that its own screen can do to it. */
export const NoteCard = memo(function NoteCard({ note, shownAt, folder, tagNames, actionsFor }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const screens = useScreens();
  const { menu } = useDialogs();
  const { colors } = useLook();
  const when = useMomentWords().brief(shownAt);
  const actions = actionsFor(note);
  const { tasks, ticked, holds } = note.preview;
  const title = note.title || t('notes.untitled');
  const snippet = note.snippet ?? { text: note.excerpt, ranges: [] };
  const progress = tasks > 0 && t('notes.progress', { ticked, tasks });

  return (
    <SwipeRow
      leading={{ ...actions.pin, tone: 'brand', onSwipe: actions.pin.onPress }}
      trailing={{ ...actions.remove, tone: 'danger', onSwipe: actions.remove.onPress }}
    >
      <Tappable
        wide
        label={title}
        accessibilityHint={[snippet.text, progress, when, folder?.name].filter(Boolean).join('. ')}
        onPress={() => screens.open('NoteEditor', { id: note.id, sought: note.sought })}
        onLongPress={() => menu({ title, actions: Object.values(actions) })}
        style={styles.card}
      >
        <Row>
          <MatchedText
            variant="strong"
            tone={note.title ? 'text' : 'secondary'}
            numberOfLines={2}
            text={title}
            ranges={note.titleRanges ?? []}
            style={styles.title}
          />
          {holds.map(
            (type) => CONTENT_ICONS[type] && <Glyph key={type} icon={CONTENT_ICONS[type]} size={16} tone="faint" />,
          )}
        </Row>
        {snippet.text !== '' && <MatchedText variant="small" tone="secondary" numberOfLines={2} {...snippet} />}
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
        <Row wrap gap="none" style={styles.facts}>
          <AppText variant="caption" tone="faint" tabular>
            {when}
          </AppText>
          {folder && (
            <Row gap="xs" style={styles.fact}>
              <Glyph icon={Folder} size={12} color={colors.hues[folder.color]} filled />
              <AppText variant="caption" tone="faint" numberOfLines={1}>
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
      </Tappable>
    </SwipeRow>
  );
});

const useStyles = makeStyles(({ space }) => ({
  card: { gap: 2, paddingHorizontal: space.md, paddingVertical: 12 },
  title: { flex: 1 },
  progress: { marginTop: space.xs },
  facts: { columnGap: 12, marginTop: space.xs },
  fact: { maxWidth: '100%' },
}));
