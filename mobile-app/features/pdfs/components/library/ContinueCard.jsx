import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Column, HeroPanel, ProgressTrack, Row, Tappable } from '../../../../components/index.js';
import { withAlpha } from '../../../../constants/theme.js';
import { makeStyles, useLook } from '../../../../hooks/index.js';
import { Cover } from './Cover.jsx';

/** The PDF that was left part-way through. */
export function ContinueCard({ pdf, number, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, largeText } = useLook();
  const place = t('pdfs.pageOf', { number, total: pdf.pageOrder.length });
  return (
    <Tappable wide label={`${t('pdfs.continue')}: ${pdf.title}, ${place}`} onPress={onPress}>
      <HeroPanel style={styles.hero}>
        <Row gap="md">
          {!largeText && <Cover pdf={pdf} wellRatio={0.78} style={styles.cover} />}
          <Column gap="xs" grow>
            <AppText variant="badge" tone="onPrimary">
              {t('pdfs.continue')}
            </AppText>
            <AppText variant="heading" tone="onPrimary" numberOfLines={2}>
              {pdf.title}
            </AppText>
            <AppText variant="small" tone="onPrimary" tabular>
              {place}
            </AppText>
            <View style={styles.track}>
              <ProgressTrack fraction={number / pdf.pageOrder.length} label={place} color={colors.onPrimary} />
            </View>
          </Column>
        </Row>
      </HeroPanel>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  hero: { padding: space.md, paddingRight: space.lg },
  cover: { width: 72 },
  track: { borderRadius: radius.full, backgroundColor: withAlpha(colors.onPrimary, 0.2) },
}));
