import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Column, IconDisc, Panel, Row } from '../../../components/index.js';
import { makeStyles, useFormats, useLook } from '../../../hooks/index.js';
import { tally } from '../model/tally.js';

const LOOKS = {
  items: [CalendarCheck, 'violet'],
  entries: [BookOpen, 'rose'],
  photos: [Images, 'orange'],
  notes: [StickyNote, 'amber'],
  transactions: [Wallet, 'teal'],
  pdfs: [FileText, 'blue'],
};

/** What a backup holds, as a tile for each kind. */
export function BackupContents({ counts }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useLook();
  const formats = useFormats();
  const { named, others } = tally(counts);

  const renderTile = ({ kind, count }) => {
    const [icon, hue] = LOOKS[kind];
    return (
      <Panel key={kind} accessible style={styles.tile}>
        <Row spread>
          <AppText variant="title" tabular>
            {formats.number(count)}
          </AppText>
          <IconDisc icon={icon} color={colors.hues[hue]} size={32} />
        </Row>
        <AppText variant="small" tone="secondary">
          {t(`backup.kinds.${kind}`, { count })}
        </AppText>
      </Panel>
    );
  };

  return (
    <Column gap="sm">
      <View style={styles.tiles}>{named.map(renderTile)}</View>
      {others > 0 && (
        <AppText variant="caption" tone="faint" style={styles.aside}>
          {t('backup.alsoInside', { count: others, number: formats.number(others) })}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = makeStyles(({ space, largeText }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexBasis: largeText ? '100%' : '40%', flexGrow: 1, gap: 0, paddingVertical: 12 },
  aside: { paddingHorizontal: space.sm },
}));
