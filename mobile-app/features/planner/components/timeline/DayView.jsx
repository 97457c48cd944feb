import { useDeferredValue, useLayoutEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { PressesHeld, useBottomRoom } from '../../../../components/index.js';
import { makeStyles, useAction, useLatest, useLook, useNow, useSetting } from '../../../../hooks/index.js';
import { minutesBetween } from '../../../../utils/dates/index.js';
import { useColumnScroll } from '../../hooks/useColumnScroll.js';
import { useDayDrag } from '../../hooks/useDayDrag.js';
import { useDayPlan } from '../../hooks/useDayPlan.js';
import { useItemActions } from '../../hooks/useItemActions.js';
import { layOutDay, openingMinute } from '../../model/dayLayout.js';
import { fieldsAfterDrag, momentAt, WHOLE_DAY } from '../../model/daySpans.js';
import { isTimed } from '../../model/schedule.js';
import { wakingHoursSetting } from '../../services/settings.js';
import { rulerFor } from './columnMetrics.js';
import { DayBar } from './DayBar.jsx';
import { DayColumn } from './DayColumn.jsx';
import { DaySummary } from './DaySummary.jsx';
import { DayTrays } from './DayTrays.jsx';
import { PlanReview } from './PlanReview.jsx';

/** One day: its free time, what has no hour, and the column. */
export function DayView({ day, items, labels, onChangeDay }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const theme = useLook();
  const act = useAction();
  const actions = useItemActions();
  const bottomRoom = useBottomRoom();
  const [wakingHours] = useSetting(wakingHoursSetting);
  const nowMinute = minutesBetween(momentAt(day, 0), useNow());
  const plan = useDayPlan({ day, items, wakingHours });
  const layout = useMemo(
    () => layOutDay({ day, items, proposals: plan.proposals, wakingHours }),
    [day, items, plan.proposals, wakingHours],
  );
  const ruler = useMemo(() => rulerFor(theme, layout.spans), [theme, layout]);
  const { column, viewportRef, scrollProps } = useColumnScroll(ruler);
  const { dragged, grip } = useDayDrag(column, drop);
  const opening = openingMinute(layout, nowMinute, wakingHours);
  const onMeasured = useOpening(day, () => column.show(opening));
  const proposePlan = () => plan.propose((minute) => column.show(minute, true));

  // A new day first paints only what is in view. The rest follows at once, out of sight.
  const isArriving = useDeferredValue(day, null) !== day;

  function drop(item, span) {
    if (plan.holds(item)) return plan.place(item, span);
    const message = t('planner.movedTo', { when: labels.span(span) });
    if (plan.leftOver.some(({ key }) => key === item.key)) return act(() => plan.catchUp(item, span), message);
    // Finding a time for today's turn of a repeat says nothing about its other days.
    const scopes = isTimed(item) ? undefined : ['this'];
    return act(() => actions.edit(item, fieldsAfterDrag(item, day, span), scopes), message);
  }

  const shared = { day, labels, actions, grip, dragged };
  return (
    <PressesHeld value={Boolean(dragged)}>
      {plan.isOpen ? (
        <PlanReview plan={plan} />
      ) : (
        <DaySummary {...{ day, items, wakingHours, nowMinute, onChangeDay }} onPlan={proposePlan} />
      )}
      <DayBar blocks={layout.blocks} {...{ wakingHours, nowMinute, labels }} />
      <DayTrays
        {...shared}
        items={items}
        leftOver={plan.leftOver}
        isArriving={isArriving}
        unplaced={plan.isOpen && plan.unplaced}
      />
      <View ref={viewportRef} collapsable={false} style={styles.viewport}>
        <ScrollView
          {...scrollProps}
          onContentSizeChange={onMeasured}
          contentContainerStyle={{ paddingBottom: bottomRoom }}
        >
          <DayColumn
            {...shared}
            {...{ layout, ruler, wakingHours, nowMinute }}
            within={isArriving ? column.spanShownFor(opening) : WHOLE_DAY}
            onAdjust={plan.adjust}
          />
        </ScrollView>
      </View>
    </PressesHeld>
  );
}

/** Runs `scroll` for each new day or text size. A phone cannot scroll until the column is measured, so call the result then. */
function useOpening(day, scroll) {
  const { textScale } = useLook();
  const scrollNow = useLatest(scroll);
  const measuredScale = useRef(null);
  useLayoutEffect(scrollNow, [day, scrollNow]);
  return () => {
    if (measuredScale.current !== textScale) scrollNow();
    measuredScale.current = textScale;
  };
}

const useStyles = makeStyles(({ colors, radius, scheme, shadow, space }) => ({
  viewport: {
    flex: 1,
    overflow: 'hidden',
    marginTop: space.xs,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    // The colour of night, which shows around waking hours.
    backgroundColor: scheme === 'dark' ? colors.background : colors.surfaceMuted,
    ...shadow.lg,
  },
}));
