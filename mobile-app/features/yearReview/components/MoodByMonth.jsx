import { useTranslation } from 'react-i18next';

import { BarChart } from '../../../components/charts/index.js';
import { AppText, Column, Panel, Row, SectionTitle } from '../../../components/index.js';
import { makeStyles, useFormats, useLook } from '../../../hooks/index.js';
import { MoodFace } from '../../journal/index.js';
import { MOODS } from '../../journal/model/index.js';

const STEP = 28;
const FACE = 18;

export function MoodByMonth({ review: { moods, hasMoods, brightestMonth } }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const { colors } = useLook();

  const bars = moods.map(({ month, average }) => ({
    key: month,
    // "12月" is too wide for its bar.
    label: formats.month(month, 'narrow').replace(/^(\d+)\D+$/, '$1'),
    spokenLabel: formats.month(month, 'long'),
    value: average,
    text: average ? t(`journal.moods.${Math.round(average)}`) : t('yearReview.noMood'),
    color: colors.moods[Math.round(average) - 1],
  }));
  const remark = brightestMonth && t('yearReview.brightest', { month: formats.month(brightestMonth, 'long') });

  return (
    <Column gap="sm">
      <SectionTitle title={t('yearReview.moodByMonth')} />
      <Panel>
        {hasMoods && (
          <Row style={styles.chart}>
            <Column style={styles.scale}>
              {MOODS.map((mood) => (
                <MoodFace key={mood} mood={mood} size={FACE} />
              ))}
            </Column>
            <Column grow>
              <BarChart
                label={t('yearReview.moodByMonth')}
                bars={bars}
                max={MOODS.length}
                height={STEP * MOODS.length}
              />
            </Column>
          </Row>
        )}
        {(Boolean(remark) || !hasMoods) && (
          <AppText variant="small" tone="secondary">
            {remark ?? t('yearReview.noMoods')}
          </AppText>
        )}
      </Panel>
    </Column>
  );
}

const useStyles = makeStyles(() => ({
  chart: { alignItems: 'flex-start', paddingTop: FACE / 2 },
  scale: { flexDirection: 'column-reverse', gap: STEP - FACE, marginTop: -FACE / 2 },
}));
