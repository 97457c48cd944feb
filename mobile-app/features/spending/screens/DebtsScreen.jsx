import HandCoins from 'lucide-react-native/icons/hand-coins';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Ghosts, HeroPanel, ListRow, Rise, RowGroup, Sheet } from '../../../components/index.js';
import { useFormats, useSetting, useToday, useVault, useVaultQuery } from '../../../hooks/index.js';
import { sumBy } from '../../../utils/collections.js';
import { addMonths, monthOf } from '../../../utils/dates/index.js';
import { AmountQuestion } from '../components/amounts/AmountQuestion.jsx';
import { PayoffOrder } from '../components/debts/PayoffOrder.jsx';
import { PayoffChart } from '../components/debts/PayoffChart.jsx';
import { StrategyCards } from '../components/debts/StrategyCards.jsx';
import { FigureTiles, HeroFigure } from '../components/Figure.jsx';
import { CollectionPage } from '../components/CollectionPage.jsx';
import { useMoney } from '../hooks/useMoney.js';
import { debtPlanSetting, planDebtPayoff, STRATEGIES } from '../model/index.js';
import { loadDebts, setExtraPayment } from '../services/index.js';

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
  const { strategy, extraByCurrency } = choices;
  const extraMinor = extraByCurrency[currency] ?? 0;

  const planned = debts.filter((debt) => debt.currency === currency);
  const plans = Object.fromEntries(
    STRATEGIES.map((each) => [each, planDebtPayoff(planned, { strategy: each, extraMinor })]),
  );
  const plan = plans[strategy];
  const withoutExtra = extraMinor > 0 ? planDebtPayoff(planned, { strategy }) : null;
  const monthAfter = (count) => formats.month(addMonths(monthOf(today), count), 'shortWithYear');
  const monthsFor = (debt) => plan?.clearedAfter[planned.indexOf(debt)];

  return (
    <>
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
      <PayoffOrder debts={debts} catalogue={catalogue} monthsFor={monthsFor} monthAfter={monthAfter} />
    </>
  );
}

function ExtraPayment({ extraMinor, savedMinor, money }) {
  const { t } = useTranslation();
  const vault = useVault();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('spending.debts.extra');
  return (
    <>
      <RowGroup>
        <ListRow
          icon={HandCoins}
          title={title}
          detail={savedMinor > 0 && t('spending.debts.saves', { amount: money.rounded(savedMinor) })}
          value={money.tidy(extraMinor)}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <Sheet open={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <AmountQuestion
          autoFocus
          withSteps
          label={t('spending.editor.amount')}
          hint={t('spending.debts.extraHint')}
          rules={{ currency: money.currency, least: 0, optional: true }}
          startMinor={extraMinor}
          confirmLabel={t('common.save')}
          onSave={({ amount }) => setExtraPayment(vault, money.currency, amount)}
          onDone={() => setIsOpen(false)}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ hero: { gap: 14, padding: 20 } });
