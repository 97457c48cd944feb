import PartyPopper from 'lucide-react-native/icons/party-popper';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GroupedRow, Heading, SectionTitle } from '../../../../components/index.js';
import { makeStyles, useFormats, useLook, useNow, useToday, useVaultQuery } from '../../../../hooks/index.js';
import { addDays } from '../../../../utils/dates/index.js';
import { joinFacts } from '../../model/itemWords.js';
import { endOf, isOverdue, isUnderWay } from '../../model/schedule.js';
import { loadDoneOn } from '../../services/itemReads.js';
import { ItemRow } from './ItemRow.jsx';
import { StillRow } from './RowParts.jsx';

const ROWS = { item: Item, holiday: Holiday, clearDay: ClearDay };

/** One of the entries that `agendaEntries` and `itemSection` make. */
export function ListEntry({ entry, isFirst, labels, actions }) {
  if (entry.type === 'heading') return <Section entry={entry} isFirst={isFirst} actions={actions} />;
  if (entry.type === 'period') return <Period entry={entry} />;
  const Content = ROWS[entry.type];
  return (
    <GroupedRow first={entry.first} last={entry.last}>
      <Content entry={entry} labels={labels} actions={actions} />
    </GroupedRow>
  );
}

function Section({ entry: { section, items }, isFirst, actions }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isLate = section === 'overdue';
  const hasCount = items.length > 0 && section !== 'upcoming' && section !== 'history';
  return (
    <View style={[styles.heading, isFirst && styles.firstHeading, section === 'upcoming' && styles.beforePeriod]}>
      <SectionTitle
        title={t(`planner.sections.${section}`)}
        detail={hasCount ? items.length : null}
        tone={isLate ? 'danger' : 'text'}
        action={isLate && { label: t('planner.moveTo.today'), onPress: () => actions.moveToToday(items) }}
      />
    </View>
  );
}

function Period({ entry: { period, isMonth } }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const isTomorrow = period === addDays(useToday(), 1);
  const date = isMonth ? formats.month(period) : formats.day(period, 'long');
  return (
    <Heading level={3} variant="label" tone="secondary" style={styles.period}>
      {isTomorrow ? t('common.tomorrow') : date}
    </Heading>
  );
}

function Item({ entry: { item, withDay }, ...props }) {
  const now = useNow();
  const isOver = item.kind === 'event' && endOf(item) <= now;
  return (
    <ItemRow
      item={item}
      withDay={withDay}
      isLate={isOverdue(item, now)}
      isNow={isUnderWay(item, now)}
      isOver={isOver}
      {...props}
    />
  );
}

function Holiday({ entry: { name, day, withDay } }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { colors } = useLook();
  const detail = joinFacts(withDay && formats.day(day), t('planner.holiday'));
  return <StillRow icon={PartyPopper} color={colors.success} title={name} detail={detail} />;
}

function ClearDay({ entry: { isBehind } }) {
  const { t } = useTranslation();
  const today = useToday();
  const loadCount = async (vault) => (await loadDoneOn(vault, today)).length;
  const { data: count } = useVaultQuery(['planner', 'doneCount', today], loadCount);
  const praise = count > 0 ? t('planner.clearDay.done', { count }) : t('planner.clearDay.free');
  const detail = isBehind ? t('planner.clearDay.behind') : praise;
  return <StillRow icon={Sun} title={t('planner.clearDay.title')} detail={detail} />;
}

const useStyles = makeStyles(({ space }) => ({
  heading: { paddingTop: 20, paddingBottom: 10 },
  firstHeading: { paddingTop: space.xs },
  beforePeriod: { paddingBottom: 0 },
  period: { paddingHorizontal: space.xs, paddingTop: 12, paddingBottom: space.sm },
}));
