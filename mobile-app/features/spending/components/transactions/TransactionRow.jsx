import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Scale from 'lucide-react-native/icons/scale';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';

import { useFormats, useLook, useScreens, useToday } from '../../../../hooks/index.js';
import { useCategoryLook } from '../../hooks/useCategoryLook.js';
import { useMoney } from '../../hooks/useMoney.js';
import { MoneyRow } from '../MoneyRow.jsx';

export function TransactionRow({ transaction, catalogue, withDay }) {
  const screens = useScreens();
  const formats = useFormats();
  const today = useToday();
  const money = useMoney(transaction.currency);
  const { id, kind, amountMinor, date } = transaction;
  const tones = { income: 'success', refund: 'success', transfer: 'secondary', correction: 'secondary' };
  return (
    <MoneyRow
      {...useHeadline(transaction, catalogue)}
      amount={kind === 'transfer' ? money.exact(Math.abs(amountMinor)) : money.signed(amountMinor)}
      amountTone={tones[kind]}
      aside={withDay && formats.relativeDay(date, today)}
      onPress={() => screens.open('TransactionEditor', { id })}
    />
  );
}

function useHeadline(transaction, catalogue) {
  const { t } = useTranslation();
  const { hues } = useLook().colors;
  const lookOf = useCategoryLook(catalogue);
  const { kind, merchant, categoryId, accountId, toAccountId, goalId, amountMinor, notes } = transaction;
  const kindName = t(`spending.kinds.${kind}`);
  const accountName = catalogue.account(accountId)?.name;

  if (kind === 'correction') return { icon: Scale, color: hues.slate, title: kindName, detail: accountName };
  if (kind === 'transfer') {
    const otherName = (catalogue.account(toAccountId) ?? catalogue.goal(goalId))?.name ?? t('spending.goals.gone');
    const [from, to] = amountMinor < 0 ? [accountName, otherName] : [otherName, accountName];
    return {
      icon: goalId ? Target : ArrowLeftRight,
      color: hues[catalogue.goal(goalId)?.hue ?? 'slate'],
      title: t('spending.transactions.to', { name: to }),
      detail: t('spending.transactions.from', { name: from }),
    };
  }

  const { name, ...look } = lookOf(categoryId);
  const title = merchant || (catalogue.category(categoryId) ? name : kindName);
  const details = [kind === 'refund' && kindName, name, notes].filter((detail) => detail && detail !== title);
  return { ...look, title, detail: details.join(' · ') };
}
