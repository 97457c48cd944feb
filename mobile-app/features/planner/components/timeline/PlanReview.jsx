import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { ActionButton, AppText, Column, IconButton, Row, Sheet, TimeChooser } from '../../../../components/index.js';
import { makeStyles } from '../../../../hooks/index.js';
import { minutesOf, timeFromMinutes } from '../../../../utils/dates/index.js';
import { lengthOf } from '../../model/daySpans.js';

/** Stands over a proposed plan until it is accepted or dropped, and adjusts one task of it. */
export function PlanReview({ plan }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { proposals, crowdedOut, adjusted } = plan;
  const names = crowdedOut.map(({ title }) => title).join(', ');

  function settle(span) {
    plan.place(adjusted.item, span);
    plan.adjust(null);
  }

  const startAt = (time) => settle({ start: minutesOf(time), end: minutesOf(time) + lengthOf(adjusted.span) });

  return (
    <Row wrap style={styles.review}>
      <Column gap="none" aria-live="polite" style={styles.words}>
        <AppText variant="label">{t('timeline.plan.placed', { count: proposals.length })}</AppText>
        <AppText variant="caption" tone="secondary" numberOfLines={2}>
          {names ? t('timeline.plan.leftOut', { names }) : t('timeline.plan.hint')}
        </AppText>
      </Column>
      <Row gap="none" style={styles.buttons}>
        <IconButton variant="plain" icon={X} label={t('timeline.plan.drop')} onPress={plan.drop} />
        <ActionButton
          compact
          label={t('timeline.plan.accept')}
          disabled={proposals.length === 0}
          onPress={plan.accept}
        />
      </Row>
      <Sheet open={Boolean(adjusted)} title={adjusted?.item.title} onClose={() => plan.adjust(null)}>
        <TimeChooser value={adjusted && timeFromMinutes(adjusted.span.start)} onChange={startAt} />
        <ActionButton variant="plain" label={t('timeline.plan.leaveOut')} onPress={() => settle(null)} />
      </Sheet>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, space, textScale }) => ({
  review: {
    marginHorizontal: space.md,
    marginTop: space.sm,
    marginBottom: space.xs,
    padding: space.sm,
    paddingLeft: space.md,
    columnGap: 0,
    borderRadius: radius.lg,
    backgroundColor: colors.tint,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 * textScale },
  buttons: { marginLeft: 'auto' },
}));
