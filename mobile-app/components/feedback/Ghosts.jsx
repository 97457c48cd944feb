import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { makeStyles } from '../../context/LookProvider.jsx';
import { range } from '../../utils/collections.js';
import { Column, Row } from '../basics/Stack.jsx';

const LINE_WIDTHS = ['70%', '45%', '60%'];

/** Grey shapes where content is loading: rows by default, or cards of the given `cardHeight`. */
export function Ghosts({ count = 5, cardHeight }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Column role="progressbar" aria-label={t('common.loading')} style={styles.ghosts}>
      {range(count).map((index) =>
        cardHeight ? (
          <View key={index} style={[styles.shape, { height: cardHeight }]} />
        ) : (
          <Row key={index} gap="md" style={styles.row}>
            <View style={[styles.shape, styles.disc]} />
            <Column gap="sm" grow>
              <View style={[styles.shape, styles.line, { width: LINE_WIDTHS[index % LINE_WIDTHS.length] }]} />
              <View style={[styles.shape, styles.line, styles.shortLine]} />
            </Column>
          </Row>
        ),
      )}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  ghosts: { padding: space.md },
  row: { paddingVertical: space.xs },
  shape: { borderRadius: radius.lg, backgroundColor: colors.border, opacity: 0.6 },
  disc: { width: 36, height: 36 },
  line: { height: 12 },
  shortLine: { width: '25%' },
}));
