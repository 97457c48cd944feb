import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Column, Glyph, IconButton, Panel, Row } from '../../../../components/index.js';
import { makeStyles, useFormats } from '../../../../hooks/index.js';
import { Cover } from './Cover.jsx';

export const CARD_GAP = 12;

/** A PDF in the library: a tile, or at large text a row. */
export const PdfCard = memo(function PdfCard({ pdf, onOpen, onMenu }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const facts = [t('pdfs.pageCount', { count: pdf.pageOrder.length }), formats.fileSize(pdf.size)];
  const showMenu = () => onMenu(pdf);
  return (
    <View style={styles.cell}>
      <Panel
        flush
        label={`${pdf.title}, ${facts.join(' · ')}`}
        onPress={() => onOpen(pdf)}
        onLongPress={showMenu}
        style={styles.card}
      >
        <View style={styles.stand}>
          <Cover pdf={pdf} />
        </View>
        <Column gap="xs" style={styles.words}>
          <AppText variant="label" numberOfLines={2} style={styles.title}>
            {pdf.title}
          </AppText>
          <Row wrap style={styles.facts}>
            {Boolean(pdf.password) && <Glyph icon={Lock} size={12} />}
            {facts.map((fact, index) => (
              <AppText key={index} variant="caption" tone={index === 0 ? 'secondary' : 'faint'} tabular>
                {fact}
              </AppText>
            ))}
          </Row>
        </Column>
      </Panel>
      <IconButton
        variant="plain"
        icon={Ellipsis}
        label={t('common.moreFor', { name: pdf.title })}
        onPress={showMenu}
        style={styles.more}
      />
    </View>
  );
});

const useStyles = makeStyles(({ colors, largeText, space, type }) => ({
  cell: { flex: 1, padding: CARD_GAP / 2 },
  card: { flex: 1, flexDirection: largeText ? 'row' : 'column' },
  stand: {
    width: largeText ? 96 : undefined,
    justifyContent: 'center',
    padding: largeText ? space.xs : 14,
    backgroundColor: colors.tint,
  },
  words: { flexGrow: 1, flexShrink: 1, justifyContent: 'space-between', padding: 12, paddingBottom: 14 },
  title: { minHeight: largeText ? 0 : 2 * type.label.lineHeight },
  facts: { rowGap: 0, marginRight: space.lg },
  more: { position: 'absolute', right: CARD_GAP / 2, bottom: CARD_GAP / 2 },
}));
