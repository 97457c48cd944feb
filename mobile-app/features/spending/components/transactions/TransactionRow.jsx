import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Scale from 'lucide-react-native/icons/scale';
import Target from 'lucide-react-native/icons/target';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction, useDialogs, useFormats, useLook, useScreens, useToday, useVault } from '../../../../hooks/index.js';
import { useCategoryLook } from '../../hooks/useCategoryLook.js';
import { useMoney } from '../../hooks/useMoney.js';
import { SwipeRow } from '../../../../components/index.js';
import { draftLike } from '../../model/index.js';
import { deleteTransaction } from '../../services/index.js';
import { MoneyRow } from '../MoneyRow.jsx';

const TONES = { income: 'success', refund: 'success', transfer: 'secondary', correction: 'secondary' };

export const TransactionRow = memo(function TransactionRow({ transaction, catalogue, withDay }) {
  const formats = useFormats();
  const today = useToday();
  const { menu } = useDialogs();
  const money = useMoney(transaction.currency);
  const headline = useHeadline(transaction, catalogue);
  const { edit, again, remove } = useTransactionActions(transaction);
  const { kind, amountMinor, date } = transaction;
  return (
    <SwipeRow trailing={{ label: remove.label, icon: Trash, tone: 'danger', onSwipe: remove.onPress }}>
      <MoneyRow
        {...headline}
        amount={kind === 'transfer' ? money.exact(Math.abs(amountMinor)) : money.signed(amountMinor)}
        amountTone={TONES[kind]}
        aside={withDay && formats.relativeDay(date, today)}
        onPress={edit.onPress}
        onLongPress={() => menu({ title: headline.title, actions: [edit, again, remove] })}
      />
    </SwipeRow>
  );
});

function useTransactionActions(transaction) {
  const { t } = useTranslation();
  const vault = useVault();
  const act = useAction();
  const screens = useScreens();
  const { id, kind, goalId } = transaction;
  const editor = (params) => () => screens.open('TransactionEditor', params);
  const remove = () => act(() => deleteTransaction(vault, id), t('spending.transactions.deleted'));
  const canRepeat = kind !== 'correction' && !goalId;
  return {
    edit: { label: t('common.edit'), icon: Pencil, onPress: editor({ id }) },
    again: canRepeat && {
      label: t('spending.transactions.again'),
      icon: CopyPlus,
      onPress: editor({ draft: draftLike(transaction) }),
    },
    remove: { label: t('common.delete'), icon: Trash, danger: true, onPress: remove },
  };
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
