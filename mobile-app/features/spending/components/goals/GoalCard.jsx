import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Column, IconDisc, Panel, ProgressTrack, Row } from '../../../../components/index.js';
import { useFormats, useLook } from '../../../../hooks/index.js';
import { useMoney } from '../../hooks/useMoney.js';
import { goalState, shareSaved } from '../../model/index.js';
import { iconNamed } from '../icons.js';

export function GoalCard({ goal, onPress }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { colors, largeText } = useLook();
  const money = useMoney(goal.currency);
  const color = colors.hues[goal.hue];
  return (
    <Panel onPress={onPress} style={styles.card}>
      <Row style={styles.heading}>
        {!largeText && (
          <IconDisc icon={goal.leftMinor > 0 ? iconNamed(goal.icon) : PartyPopper} color={color} size={44} />
        )}
        <Column gap="none" grow>
          <AppText variant="strong" numberOfLines={3}>
            {goal.name}
          </AppText>
          <AppText variant="small" tone="faint">
            {goal.deadline
              ? t('spending.goals.by', { day: formats.day(goal.deadline, 'shortWithYear') })
              : t('spending.goals.noDeadline')}
          </AppText>
        </Column>
        <AppText variant="label" tabular style={{ color }}>
          {formats.percent(shareSaved(goal))}
        </AppText>
      </Row>
      <Row wrap style={styles.figures}>
        <AppText variant="title" tabular>
          {money.tidy(goal.savedMinor)}
        </AppText>
        <AppText variant="small" tone="secondary" tabular>
          {t('spending.outOf', { amount: money.tidy(goal.targetMinor) })}
        </AppText>
      </Row>
      <ProgressTrack label={goal.name} fraction={shareSaved(goal)} color={colors.fills[goal.hue]} />
      <GoalStatus goal={goal} />
    </Panel>
  );
}

/** What the goal asks for this month. */
export function GoalStatus({ goal, centered }) {
  const { t } = useTranslation();
  const money = useMoney(goal.currency);
  const state = goalState(goal);
  const amount = money.tidy(state === 'owing' ? goal.owedMinor : goal.leftMinor);
  return (
    <AppText
      variant="small"
      tone={state === 'reached' || state === 'onTrack' ? 'success' : 'secondary'}
      centered={centered}
    >
      {t(`spending.goals.states.${state}`, { amount })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  heading: { gap: 12 },
  figures: { alignItems: 'baseline', rowGap: 0 },
});
