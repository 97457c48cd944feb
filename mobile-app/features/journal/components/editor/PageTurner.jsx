import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Column, Glyph, Row, Tappable } from '../../../../components/index.js';
import { makeStyles, useFormats, useScreens, useToday, useVaultSnapshot } from '../../../../hooks/index.js';
import { firstLineOf } from '../../model/index.js';
import { loadNeighbours } from '../../services/index.js';

/** Leads to the entries before and after this one, for reading through without going back to the list. */
export function PageTurner({ entry }) {
  const styles = useStyles();
  const { older, newer } = useVaultSnapshot((vault) => loadNeighbours(vault, entry)).data ?? {};
  if (!older && !newer) return null;
  return (
    <Row gap="md" style={styles.turner}>
      <Turn entry={older} side="older" icon={ChevronLeft} />
      <Turn entry={newer} side="newer" icon={ChevronRight} />
    </Row>
  );
}

function Turn({ entry, side, icon }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const screens = useScreens();
  const today = useToday();
  if (!entry) return <View style={styles.turn} />;
  const align = side === 'newer' && styles.right;
  return (
    <Tappable
      label={t(`journal.editor.turn.${side}`)}
      onPress={() => screens.replace('EntryEditor', { id: entry.id })}
      style={[styles.turn, side === 'newer' && styles.mirrored]}
    >
      <Glyph icon={icon} size={18} tone="faint" />
      <Column gap="none" grow>
        <AppText variant="caption" tone="faint" numberOfLines={1} style={align}>
          {formats.relativeDay(entry.day, today)}
        </AppText>
        <AppText variant="label" tone="secondary" numberOfLines={1} style={align}>
          {firstLineOf(entry) || formats.time(entry.time)}
        </AppText>
      </Column>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, sizes, space }) => ({
  turner: { paddingTop: space.sm, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  turn: { flex: 1, minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  mirrored: { flexDirection: 'row-reverse' },
  right: { textAlign: 'right' },
}));
