import { useMemo, useState } from 'react';

import { useToday, useVaultQuery } from '../../../hooks/index.js';
import { parseAmount } from '../../../utils/money/index.js';
import { findSettledDue } from '../model/index.js';
import { loadBillSchedule } from '../services/index.js';
import { useMoney } from './useMoney.js';

/**
 * The unpaid `due` date that a transaction in the editor seems to pay, which would otherwise count twice.
 * `fields` link the two once the person has agreed.
 */
export function useBillMatch({ kind, amount, date }, { currency, isLinked }) {
  const today = useToday();
  const { data: schedule } = useVaultQuery(['spending', 'schedule'], loadBillSchedule);
  const { minor: amountMinor } = parseAmount(amount, useMoney(currency));
  const [agreedKey, setAgreedKey] = useState(null);

  const canMatch = Boolean(schedule && amountMinor && date) && date <= today && !isLinked;
  const due = useMemo(
    () => (canMatch ? findSettledDue({ kind, amountMinor, currency, date }, schedule) : null),
    [canMatch, kind, amountMinor, currency, date, schedule],
  );
  const isOn = due?.key === agreedKey;
  return {
    due,
    isOn,
    setIsOn: (wanted) => setAgreedKey(wanted ? due.key : null),
    fields: isOn ? { billId: due.bill.id, billDay: due.day } : {},
  };
}
