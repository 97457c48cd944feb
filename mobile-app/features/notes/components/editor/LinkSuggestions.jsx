import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AppText, Column, Glyph, Panel, Tappable } from '../../../../components/index.js';
import { sizes } from '../../../../constants/theme.js';
import { makeStyles, useFrame } from '../../../../hooks/index.js';
import { tidyName } from '../../../../utils/names.js';

const SUGGESTIONS = 6;
const SHORT_PHONE = 700;

/** The notes that `[[query` could mean. `onChoose` gets one, or only a `title` for a note to make. */
export function LinkSuggestions({ query, directory, noteId, onChoose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const title = tidyName(query);
  const notes = directory.suggest(query, { exceptId: noteId, limit: SUGGESTIONS });
  const isNew = title !== '' && !directory.titled(title);
  // The line being typed needs room above a keyboard too, and half a row shows that the list scrolls.
  const maxHeight = sizes.touch * (useFrame().height < SHORT_PHONE ? 1.5 : 3.5);

  return (
    <Panel flush role="menu" aria-label={t('notes.links.add')} style={styles.panel}>
      <ScrollView keyboardShouldPersistTaps="always" style={{ maxHeight }}>
        {notes.map((note) => (
          <Choice
            key={note.id}
            icon={FileText}
            label={note.title}
            detail={note.isRepeated && (directory.tree.labelOf(note.folderId) || t('notes.noFolder'))}
            onPress={() => onChoose(note)}
          />
        ))}
      </ScrollView>
      {isNew && (
        <Choice
          icon={FilePlus}
          tone="accent"
          label={t('notes.links.create', { title })}
          onPress={() => onChoose({ title })}
        />
      )}
      {!isNew && notes.length === 0 && <Choice disabled icon={FilePlus} label={t('notes.links.typeATitle')} />}
    </Panel>
  );
}

function Choice({ icon, label, detail, tone, ...props }) {
  const styles = useStyles();
  return (
    <Tappable wide role="menuitem" style={[styles.choice, tone && styles.stressed]} {...props}>
      <Glyph icon={icon} size={18} tone={tone} />
      <Column gap="none" grow>
        <AppText variant="label" tone={tone} numberOfLines={1}>
          {label}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="caption" tone="secondary" numberOfLines={1}>
            {detail}
          </AppText>
        )}
      </Column>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  panel: { marginHorizontal: -space.sm, marginBottom: space.xs, borderRadius: radius.md + space.xs, ...shadow.lg },

  stressed: { backgroundColor: colors.tint },
  choice: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
}));
