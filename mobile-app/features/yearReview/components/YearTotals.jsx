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
      <Row wrap style={styles.spaced}>
        <Total name="words" count={review.words} icon={PenLine} hue="violet" />
        <Total name="streak" count={review.longestStreak} icon={Flame} hue="orange" />
        <Total name="photos" count={review.photos} icon={Image} hue="blue" />
        <Total name="memoMinutes" count={review.memoMinutes} icon={Mic} hue="rose" />
      </Row>
    </Column>
  );
}

function Total({ name, count, icon, hue }) {
  const styles = useStyles();
  const { t } = useTranslation();

  const { colors } = useLook();
  const [figure, words] = [t(`yearReview.totals.${name}.figure`, { count }), t(`yearReview.totals.${name}.label`)];
  return (
    <Panel
      accessible
      role="group"
      aria-label={t('common.labelledValue', { label: words, value: figure })}
      style={styles.total}
    >
      <IconDisc icon={icon} color={colors.hues[hue]} />
      <Column gap="none">
        <AppText variant="title" tabular>
          {figure}
        </AppText>
        <AppText variant="small" tone="secondary">
          {words}
        </AppText>
      </Column>
    </Panel>
  );
}

const useStyles = makeStyles(({ largeText }) => ({
  spaced: { gap: 12, alignItems: 'stretch' },
  total: { flexGrow: 1, flexBasis: largeText ? '100%' : '40%' },
}));
