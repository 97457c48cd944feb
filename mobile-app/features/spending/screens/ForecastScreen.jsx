import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LineChart } from '../../../components/charts/index.js';
import { AppText, Ghosts, ListRow, Loaded, Notice, Page, PageScroll, Panel, Rise } from '../../../components/index.js';
import { useFormats, useLook, useScreens, useToday, useVaultQuery } from '../../../hooks/index.js';
import { addDays, daysBetween } from '../../../utils/dates/index.js';
import { Figure, FigureTiles } from '../components/Figure.jsx';
import { MoneyRow } from '../components/MoneyRow.jsx';
import { Section } from '../components/Section.jsx';
import { useCategoryLook } from '../hooks/useCategoryLook.js';
import { useFirstFew } from '../hooks/useFirstFew.jsx';
import { useMoney } from '../hooks/useMoney.js';
import { FORECAST_DAYS } from '../model/index.js';
import { loadForecast } from '../services/index.js';

export function ForecastScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const query = useVaultQuery(['spending', 'forecast', today], (vault) => loadForecast(vault, today));
  return (
    <Page title={t('spending.forecast.title')} subtitle={t('spending.forecast.span', { count: FORECAST_DAYS })}>
      <Loaded query={query} ghost={<Ghosts count={2} cardHeight={300} />}>
        {(forecast) => (
          <PageScroll>
            <BalanceLine {...forecast} />
            <ComingUp {...forecast} />
          </PageScroll>
        )}
      </Loaded>
    </Page>
  );
}

function BalanceLine({ balances, lowestIndex, events, dailyMinor, historyDays, catalogue }) {
  const { t } = useTranslation();
  const today = useToday();
  const formats = useFormats();
  const { colors } = useLook();
  const money = useMoney(catalogue.currency);
  const [index, setIndex] = useState(FORECAST_DAYS);
  const dayAt = (offset, style) => formats.day(addDays(today, offset), style);

  const picked = {
    label: t('spending.forecast.balanceOn', { day: dayAt(index, 'medium') }),
    value: money.exact(balances[index]),
  };
  const happening = events.filter(({ day }) => day === addDays(today, index)).map(({ name }) => name);
  const change = t('spending.forecast.change', { amount: money.signed(balances[index] - balances[0]) });
  const firstBelowZero = balances.findIndex((balance) => balance < 0);
  const lowest = {
    index: lowestIndex,
    color: firstBelowZero < 0 ? colors.warning : colors.danger,
    label: t('spending.forecast.lowestMark'),
  };

  return (
    <>
      <Rise>
        <Panel>
          <Figure {...picked} variant="display" tone={balances[index] < 0 ? 'danger' : 'text'} />
          <AppText variant="small" tone="secondary" numberOfLines={1} style={styles.change}>
            {happening.join(', ') || change}
          </AppText>
          <LineChart
            label={t('spending.forecast.chart')}
            series={[{ key: 'balance', values: balances, color: colors.brand }]}
            mark={balances.some((balance) => balance > balances[lowestIndex]) ? lowest : undefined}
            stepLabel={(offset) => dayAt(offset, 'short')}
            tickLabel={money.rounded}
            index={index}
            onPick={setIndex}
            pickedText={t('common.labelledValue', picked)}
          />
        </Panel>
      </Rise>
      {firstBelowZero >= 0 && (
        <Notice tone="warning" message={t('spending.forecast.belowZero', { day: dayAt(firstBelowZero, 'long') })} />
      )}
      <FigureTiles
        figures={[
          {
            label: t('spending.forecast.lowest'),
            value: money.exact(balances[lowestIndex]),
            note: dayAt(lowestIndex, 'medium'),
          },
          {
            label: t('spending.forecast.everyday'),
            value: money.exact(dailyMinor),
            note: t('spending.forecast.basis', { count: historyDays }),
          },
        ]}
      />
    </>
  );
}

function ComingUp({ events, balances, catalogue }) {
  const { t } = useTranslation();
  const today = useToday();
  const formats = useFormats();
  const screens = useScreens();
  const money = useMoney(catalogue.currency);
  const lookOf = useCategoryLook(catalogue);
  const { shown, moreRow } = useFirstFew(events);
  return (
    <Section title={t('spending.forecast.comingUp')}>
      {shown.map(({ key, name, categoryId, day, amountMinor }, index) => (
        <MoneyRow
          key={key}
          {...lookOf(categoryId)}
          title={name || lookOf(categoryId).name}
          detail={formats.relativeDay(day, today)}
          amount={money.signed(amountMinor)}
          amountTone={amountMinor > 0 ? 'success' : 'text'}
          aside={
            events[index + 1]?.day !== day &&
            t('spending.forecast.leaves', { amount: money.rounded(balances[daysBetween(today, day)]) })
          }
        />
      ))}
      {moreRow}
      {events.length === 0 && (
        <ListRow
          icon={CalendarClock}
          title={t('spending.forecast.addBills')}
          detail={t('spending.forecast.why')}
          onPress={() => screens.open('BillEditor')}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ change: { marginTop: -6 } });
