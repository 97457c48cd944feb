import CircleCheck from 'lucide-react-native/icons/circle-check';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Glyph, Panel, Row } from '../../../../components/index.js';
import { makeStyles, useLook } from '../../../../hooks/index.js';
import { STRATEGIES } from '../../model/index.js';
import { Figure } from '../Figure.jsx';

export const STRATEGY_LOOKS = {
  snowball: { icon: Snowflake, hue: 'teal' },
  avalanche: { icon: MountainSnow, hue: 'violet' },
};

/** Snowball beside avalanche, to choose between. `monthAfter(count)` names the month that far off. */
export function StrategyCards({ plans, value, onChange, money, monthAfter }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { hues } = useLook().colors;
  return (
    <View role="radiogroup" aria-label={t('spending.debts.strategy')} style={styles.cards}>
      {STRATEGIES.map((strategy) => {
        const plan = plans[strategy];
        const { icon, hue } = STRATEGY_LOOKS[strategy];
        const isChosen = strategy === value;
        return (
          <Panel
            key={strategy}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(strategy)}
            style={[styles.card, isChosen && styles.chosen]}
          >
            <Row gap="xs">
              <Glyph icon={isChosen ? CircleCheck : icon} color={hues[hue]} size={18} />
              <AppText variant="label">{t(`spending.debts.strategies.${strategy}.name`)}</AppText>
            </Row>
            <Figure
              variant="heading"
              label={t(`spending.debts.strategies.${strategy}.rule`)}
              value={plan ? monthAfter(plan.months) : t('spending.debts.never')}
              note={plan && t('spending.debts.inInterest', { amount: money.exact(plan.interestMinor) })}
            />
          </Panel>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, textScale }) => ({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 130 * textScale, padding: 14 },
  chosen: { borderColor: colors.brand, backgroundColor: colors.tint },
}));
