import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../../components/index.js';
import { useFormats } from '../../../../hooks/index.js';
import { useMoney } from '../../hooks/useMoney.js';

/** What is special about the transaction being edited, if anything is. `currency` is its account's. */
export function EditorNotice({ start, bill, currency }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const money = useMoney(start.currency);

  if (bill) {
    const message = t('spending.editor.settles', { name: bill.name, day: formats.day(start.billDay, 'short') });
    return <Notice icon={CalendarCheck} message={message} />;
  }
  if (start.kind === 'correction') return <Notice icon={Scale} message={t('spending.editor.correction')} />;
  if (start.status !== 'review' || start.currency === currency) return null;
  return (
    <Notice message={t('spending.editor.foreign', { amount: money.exact(Math.abs(start.amountMinor)), currency })} />
  );
}
