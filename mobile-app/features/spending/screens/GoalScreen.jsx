import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  ActionButton,
  Ghosts,
  IconButton,
  Loaded,
  Page,
  PageScroll,
  Panel,
  Sheet,
  SideBySide,
} from '../../../components/index.js';
import {
  useAction,
  useDialogs,
  useFormats,
  useLook,
  useScreens,
  useToday,
  useVault,
  useVaultQuery,
} from '../../../hooks/index.js';
import { FigureTiles } from '../components/Figure.jsx';
import { Contribution } from '../components/goals/Contribution.jsx';
import { GoalStatus } from '../components/goals/GoalCard.jsx';
import { MoneyRow } from '../components/MoneyRow.jsx';
import { RingWithFigure } from '../components/RingWithFigure.jsx';
import { Section } from '../components/Section.jsx';
import { useMoney } from '../hooks/useMoney.js';
import { loadGoal } from '../services/index.js';

export function GoalScreen({ route }) {
  const { id } = route.params;
  const { t } = useTranslation();
  const screens = useScreens();
  const today = useToday();
  const query = useVaultQuery(['spending', 'goal', id, today], (vault) => loadGoal(vault, id, today));
  const goal = query.data?.goal;
  return (
    <Page
      title={goal?.name ?? t('spending.goals.title')}
      actions={
        goal && (
          <IconButton
            icon={Pencil}
            label={t('spending.goals.edit')}
            onPress={() => screens.open('GoalEditor', { id })}
          />
        )
      }
    >
      <Loaded query={query} ghost={<Ghosts count={2} cardHeight={260} />}>
        {(data) => goal && <GoalDetails {...data} />}
      </Loaded>
    </Page>
  );
}

function GoalDetails({ goal, transactions, hasMore, catalogue }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const [direction, setDirection] = useState(null);
  const remove = useGoalRemoval(goal);
  const close = () => setDirection(null);
  const seeAll = {
    label: t('spending.home.seeAll'),
    onPress: () => screens.open('Transactions', { filter: { goalId: goal.id } }),
  };

  return (
    <PageScroll>
      <GoalProgress goal={goal} />
      <SideBySide>
        <ActionButton icon={Plus} label={t('spending.goals.moves.in.action')} onPress={() => setDirection('in')} />
        <ActionButton
          variant="soft"
          icon={Minus}
          label={t('spending.goals.moves.out.action')}
          disabled={goal.savedMinor <= 0}
          onPress={() => setDirection('out')}
        />
      </SideBySide>
      {transactions.length > 0 && (
        <Section title={t('spending.goals.contributions')} action={hasMore && seeAll}>
          {transactions.map((transaction) => (
            <ContributionRow key={transaction.id} transaction={transaction} catalogue={catalogue} />
          ))}
        </Section>
      )}
      <ActionButton variant="plainDanger" icon={Trash} label={t('common.delete')} onPress={remove} />
      <Sheet open={Boolean(direction)} title={goal.name} onClose={close}>
        {direction && (
          <Contribution
            goal={goal}
            direction={direction}
            accounts={catalogue.accountsIn(goal.currency).filter(({ isSetAside }) => !isSetAside)}
            onDone={close}
          />
        )}
      </Sheet>
    </PageScroll>
  );
}

function GoalProgress({ goal }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { colors } = useLook();
  const money = useMoney(goal.currency);
  const slices = [
    { key: 'saved', label: t('spending.goals.saved'), value: goal.savedMinor, color: colors.fills[goal.hue] },
    { key: 'left', label: t('spending.goals.toGo'), value: goal.leftMinor, color: colors.border },
  ].map((slice) => ({ ...slice, text: money.tidy(slice.value) }));
  const figure = {
    label: slices[0].label,
    value: slices[0].text,
    note: t('spending.outOf', { amount: money.tidy(goal.targetMinor) }),
  };

  return (
    <>
      <Panel style={styles.ring}>
        <RingWithFigure label={goal.name} slices={slices} figure={figure} />
        <GoalStatus goal={goal} centered />
      </Panel>
      {goal.deadline && (
        <FigureTiles
          figures={[
            { label: t('spending.goals.monthly'), value: money.tidy(goal.monthlyMinor) },
            { label: t('spending.goals.deadline'), value: formats.day(goal.deadline, 'shortWithYear') },
          ]}
        />
      )}
    </>
  );
}

function ContributionRow({ transaction: { id, date, accountId, amountMinor, currency }, catalogue }) {
  const screens = useScreens();
  return (
    <MoneyRow
      title={useFormats().relativeDay(date, useToday())}
      detail={catalogue.account(accountId)?.name}
      amount={useMoney(currency).signed(-amountMinor)}
      amountTone={amountMinor < 0 ? 'success' : 'text'}
      onPress={() => screens.open('TransactionEditor', { id })}
    />
  );
}

function useGoalRemoval(goal) {
  const { t } = useTranslation();
  const vault = useVault();
  const act = useAction();
  const screens = useScreens();
  const { confirm } = useDialogs();
  const question = {
    title: t('spending.goals.deleteTitle'),
    message: t('spending.goals.deleteMessage', { amount: useMoney(goal.currency).tidy(goal.savedMinor) }),
    confirmLabel: t('common.delete'),
    danger: true,
  };
  return async () => {
    if (goal.savedMinor > 0 && !(await confirm(question))) return;
    if ((await act(() => vault.remove('goal', goal.id), t('spending.goals.deleted'))).ok) screens.close();
  };
}

const styles = StyleSheet.create({ ring: { gap: 14, paddingTop: 20 } });
