import Flame from 'lucide-react-native/icons/flame';
import Image from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';

import { AppText, Column, HeroPanel, IconDisc, Panel, Row } from '../../../components/index.js';
import { makeStyles, useLook } from '../../../hooks/index.js';

export function YearTotals({ review }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Column style={styles.spaced}>
      <HeroPanel>
        <AppText variant="label" tone="onPrimary">
          {t('yearReview.lead', { year: review.year })}
        </AppText>
        <AppText variant="figure" tone="onPrimary">
          {t('journal.count', { count: review.entries })}
        </AppText>
        <AppText tone="onPrimary">{t('yearReview.daysKept', { count: review.days.length })}</AppText>
      </HeroPanel>
      <Panel style={styles.totals}>
        <Total name="words" count={review.words} icon={PenLine} hue="violet" />
        <Total name="streak" count={review.longestStreak} icon={Flame} hue="orange" />
        <Total name="photos" count={review.photos} icon={Image} hue="blue" />
        <Total name="memoMinutes" count={review.memoMinutes} icon={Mic} hue="rose" />
      </Panel>
    </Column>
  );
}

function Total({ name, count, icon, hue }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useLook();
  const [figure, words] = [t(`yearReview.totals.${name}.figure`, { count }), t(`yearReview.totals.${name}.label`)];
  return (
    <Row
      accessible
      role="group"
      aria-label={t('common.labelledValue', { label: words, value: figure })}
      style={styles.total}
    >
      <IconDisc icon={icon} color={colors.hues[hue]} />
      <Column gap="none" grow>
        <AppText variant="heading" tabular>
          {figure}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {words}
        </AppText>
      </Column>
    </Row>
  );
}

const useStyles = makeStyles(({ largeText, space }) => ({
  spaced: { gap: 12 },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, paddingVertical: space.sm, paddingRight: 0 },
  total: { width: largeText ? '100%' : '50%', gap: 10, paddingVertical: space.sm },
}));
