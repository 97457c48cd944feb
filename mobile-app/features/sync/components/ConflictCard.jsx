import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FileText from 'lucide-react-native/icons/file-text';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { ActionButton, AppText, Column, Heading, IconDisc, Panel, Row, SideBySide } from '../../../components/index.js';
import { makeStyles, useAction, useLook, useScreens, useVault } from '../../../hooks/index.js';
import { useMomentWords } from '../hooks/useMomentWords.js';
import { useValueWords } from '../hooks/useValueWords.js';
import { discardCopy, keepBoth, preferCopy } from '../services/conflicts.js';

const ICONS = { item: CalendarCheck, entry: BookOpen, noteVersion: StickyNote, transaction: Wallet, pdf: FileText };

export function ConflictCard({ conflict }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { largeText } = useLook();
  const screens = useScreens();
  const { type, copy } = conflict;
  const title = conflict.title || t('sync.conflicts.untitled');
  return (
    <Panel role="group" aria-label={title} style={styles.card}>
      <Row gap="md">
        {!largeText && <IconDisc icon={ICONS[type] ?? GitCompareArrows} size={40} />}
        <Column gap="none" grow>
          <AppText variant="caption" tone="secondary">
            {t([`sync.conflicts.kinds.${type}`, 'sync.conflicts.kinds.other'])}
          </AppText>
          <Heading variant="strong" numberOfLines={3}>
            {title}
          </Heading>
        </Column>
      </Row>
      {copy.conflictOf ? (
        <Comparison conflict={conflict} />
      ) : (
        <ActionButton
          variant="soft"
          compact
          label={t('sync.conflicts.compare')}
          onPress={() => screens.open('NoteVersion', { id: copy.id })}
        />
      )}
    </Panel>
  );
}

function Comparison({ conflict }) {
  const { t } = useTranslation();
  const vault = useVault();
  const act = useAction();
  const { type, copy, current, hasOthers, mayKeepBoth } = conflict;
  const decide = (resolve, doneKey) => () => act(() => resolve(vault, type, copy.id), t(doneKey));
  return (
    <>
      <Version conflict={conflict} side="current" />
      <Version conflict={conflict} side="copy" />
      {hasOthers && (
        <AppText variant="caption" tone="secondary">
          {t('sync.conflicts.otherDetails')}
        </AppText>
      )}
      <Column gap="xs">
        <SideBySide>
          <ActionButton
            variant="soft"
            compact
            label={t(current ? 'sync.conflicts.use' : 'sync.conflicts.bringBack')}
            onPress={decide(preferCopy, 'sync.conflicts.used')}
          />
          {mayKeepBoth && (
            <ActionButton
              variant="soft"
              compact
              label={t('sync.conflicts.keepBoth')}
              onPress={decide(keepBoth, 'sync.conflicts.keptBoth')}
            />
          )}
        </SideBySide>
        <ActionButton
          variant="plainDanger"
          compact
          label={t('sync.conflicts.discard')}
          onPress={decide(discardCopy, 'sync.conflicts.discarded')}
        />
      </Column>
    </>
  );
}

/** @param {{ side: 'current' | 'copy' }} props */
function Version({ conflict, side }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const momentWords = useMomentWords();
  const valueWords = useValueWords();
  const record = conflict[side];
  return (
    <Column gap="sm" style={[styles.version, styles[side]]}>
      <Row wrap spread gap="xs">
        <AppText variant="label" tone={side === 'copy' ? 'accent' : 'text'}>
          {t(`sync.conflicts.sides.${record ? side : 'gone'}`)}
        </AppText>
        {record && (
          <AppText variant="caption" tone="secondary" tabular>
            {momentWords(record.updatedAt)}
          </AppText>
        )}
      </Row>
      {record &&
        conflict.fields.map((field) => (
          <Column key={field.name} gap="none">
            <AppText variant="caption" tone="secondary">
              {t(`sync.conflicts.fields.${field.name}`)}
            </AppText>
            <AppText variant="small" selectable>
              {valueWords(field.kind, field[side], record)}
            </AppText>
          </Column>
        ))}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: { marginTop: space.md, gap: 12 },
  version: { padding: 12, borderRadius: radius.md, borderWidth: 1 },
  current: { backgroundColor: colors.surfaceMuted, borderColor: colors.surfaceMuted },
  copy: { borderStyle: 'dashed', borderColor: colors.tintStrong },
}));
