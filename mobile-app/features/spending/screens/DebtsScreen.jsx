import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Ghosts, HeroPanel, Rise, Sheet } from '../../../components/index.js';
import { useFormats, useSetting, useToday, useVaultQuery } from '../../../hooks/index.js';
import { sortBy, sumBy } from '../../../utils/collections.js';
import { addMonths, monthOf } from '../../../utils/dates/index.js';
import { DebtPayment } from '../components/debts/DebtPayment.jsx';
import { DebtRow } from '../components/debts/DebtRow.jsx';
import { ExtraPayment } from '../components/debts/ExtraPayment.jsx';
import { SectionedList } from '../components/SectionedList.jsx';
import { PayoffChart } from '../components/debts/PayoffChart.jsx';
import { StrategyCards } from '../components/debts/StrategyCards.jsx';
import { FigureTiles, HeroFigure } from '../components/Figure.jsx';
import { CollectionPage } from '../components/CollectionPage.jsx';
import { useMoney } from '../hooks/useMoney.js';
import { comparePlans, debtPlanSetting } from '../model/index.js';
import { loadDebts } from '../services/index.js';

export function DebtsScreen() {
  const { t } = useTranslation();
  return (
    <CollectionPage
      title={t('spending.debts.title')}
      add={{ screen: 'DebtEditor', label: t('spending.debts.new'), firstLabel: t('spending.debts.first') }}
      blank={{ icon: TrendingDown, title: t('spending.debts.none'), message: t('spending.debts.why') }}
      query={useVaultQuery(['spending', 'debts'], loadDebts)}
      ghost={<Ghosts count={3} cardHeight={180} />}
    >
      {(data) => data.debts.length > 0 && <Plan {...data} />}
    </CollectionPage>
  );
}

function Plan({ debts, currency, catalogue }) {
  const { t } = useTranslation();
  const today = useToday();
  const formats = useFormats();
  const money = useMoney(currency);
  const [choices, setChoices] = useSetting(debtPlanSetting);
  const [paying, setPaying] = useState(null);
  const { strategy, extraByCurrency } = choices;
  const extraMinor = extraByCurrency[currency] ?? 0;

  const { planned, plans, withoutExtra } = useMemo(
    () => comparePlans(debts, { currency, strategy, extraMinor }),
    [debts, currency, strategy, extraMinor],
  );
  const plan = plans[strategy];
  const monthAfter = (count) => formats.month(addMonths(monthOf(today), count), 'shortWithYear');
  const monthsFor = (debt) => plan?.clearedAfter[planned.indexOf(debt)];

  const section = {
    title: t('spending.debts.order'),
    note: t('spending.debts.note'),
    rows: sortBy(debts, (debt) => monthsFor(debt) || Infinity),
    renderRow: (debt) => (
      <DebtRow
        debt={debt}
        clearedIn={monthsFor(debt) > 0 && monthAfter(monthsFor(debt))}
        onPay={() => setPaying(debt)}
      />
    ),
  };
  const stopPaying = () => setPaying(null);

  return (
    <SectionedList sections={[section]}>
      <Rise>
        <HeroPanel style={styles.hero}>
          <HeroFigure
            label={t(plan ? 'spending.debts.freeIn' : 'spending.debts.atThisRate')}
            value={plan ? monthAfter(plan.months) : t('spending.debts.never')}
            note={plan ? t('spending.debts.monthsToGo', { count: plan.months }) : t('spending.debts.neverAdvice')}
          />
          <FigureTiles
            onHero
            figures={[
              { label: t('spending.debts.owed'), value: money.tidy(sumBy(planned, (debt) => debt.balanceMinor)) },
              {
                label: t('spending.goals.monthly'),
                value: money.tidy(sumBy(planned, (debt) => debt.minPaymentMinor) + extraMinor),
              },
            ]}
          />
        </HeroPanel>
      </Rise>
      <StrategyCards
        plans={plans}
        value={strategy}
        onChange={(next) => setChoices({ ...choices, strategy: next })}
        money={money}
        monthAfter={monthAfter}
      />
      <ExtraPayment
        extraMinor={extraMinor}
        savedMinor={withoutExtra?.interestMinor - plan?.interestMinor}
        money={money}
      />
      <PayoffChart
        plans={plans}
        withoutExtra={withoutExtra}
        strategy={strategy}
        money={money}
        monthAfter={monthAfter}
      />
      <Sheet open={Boolean(paying)} title={paying?.name} onClose={stopPaying}>
        {paying && <DebtPayment debt={paying} accounts={catalogue.accountsIn(paying.currency)} onDone={stopPaying} />}
      </Sheet>
    </SectionedList>
  );
}

const styles = StyleSheet.create({ hero: { gap: 14, padding: 20 } });
