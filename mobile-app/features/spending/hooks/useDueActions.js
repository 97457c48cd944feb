import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { useAction, useDevice, useDialogs, useFormats, useScreens, useToday, useVault } from '../../../hooks/index.js';
import { isUnpaid, sideOf } from '../model/index.js';
import { linkDue, loadLinkable, payDue, toggleSkipped, unpayDue } from '../services/index.js';
import { useCategoryLook } from './useCategoryLook.js';
import { useMoneyIn } from './useMoney.js';

/** What can be done about a due date. `onOtherAmount(due)` asks what was really paid. */
export function useDueActions(catalogue, onOtherAmount) {
  const { t } = useTranslation();
  const vault = useVault();
  const act = useAction();
  const dialogs = useDialogs();
  const screens = useScreens();
  const { clock } = useDevice();
  const chooseTransaction = useLinkChoice(catalogue);
  const words = (due, key) => t(`spending.bills.${sideOf(due.bill)}.${key}`, { name: due.bill.name });

  const pay = (due) => act(() => payDue(vault, due, { now: clock.now() }), words(due, 'settled'));
  const unpay = (due) => act(() => unpayDue(vault, due), words(due, 'reopened'));
  const skip = (due) =>
    act(() => toggleSkipped(vault, due), isUnpaid(due) && t('spending.bills.skippedOnce', { name: due.bill.name }));
  async function link(due) {
    const id = await chooseTransaction(due);
    if (id) await act(() => linkDue(vault, due, id), words(due, 'settled'));
  }

  const actionsFor = {
    unpaid: (due) => [
      { label: words(due, 'settle'), icon: Check, onPress: () => pay(due) },
      { label: words(due, 'otherAmount'), icon: Banknote, onPress: () => onOtherAmount(due) },
      { label: t('spending.bills.link'), detail: t('spending.bills.linkDetail'), icon: Link, onPress: () => link(due) },
      { label: t('spending.bills.skip'), icon: SkipForward, onPress: () => skip(due) },
    ],
    paid: (due) => [
      { label: words(due, 'reopen'), icon: Undo2, onPress: () => unpay(due) },
      {
        label: t('spending.bills.seePayment'),
        icon: ReceiptText,
        onPress: () => screens.open('TransactionEditor', { id: due.paymentId }),
      },
    ],
    skipped: (due) => [{ label: t('spending.bills.unskip'), icon: Undo2, onPress: () => skip(due) }],
  };

  return {
    /** Pays what is unpaid, and takes back anything else. */
    toggle: (due) => actionsFor[due.state](due)[0].onPress(),
    openMenu: (due) =>
      dialogs.menu({
        title: due.bill.name,
        actions: [
          ...actionsFor[due.state](due),
          { label: t('common.edit'), icon: Pencil, onPress: () => screens.open('BillEditor', { id: due.bill.id }) },
        ],
      }),
  };
}

/** Asks which recorded transaction paid a due date, and gives its id. */
function useLinkChoice(catalogue) {
  const { t } = useTranslation();
  const vault = useVault();
  const today = useToday();
  const formats = useFormats();
  const moneyIn = useMoneyIn();
  const { choose } = useDialogs();
  const lookOf = useCategoryLook(catalogue);
  return async (due) => {
    const options = (await loadLinkable(vault, due, today)).map(
      ({ id, kind, merchant, amountMinor, currency, date, categoryId }) => ({
        value: id,
        icon: lookOf(categoryId).icon,
        color: lookOf(categoryId).color,
        label: merchant || t(`spending.kinds.${kind}`),
        detail: `${moneyIn(currency).exact(Math.abs(amountMinor))} · ${formats.relativeDay(date, today)}`,
      }),
    );
    return choose({
      title: t('spending.bills.link'),
      message: options.length === 0 ? t('spending.bills.nothingToLink') : undefined,
      options,
    });
  };
}
