import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../../../components/index.js';
import { useFormats } from '../../../../hooks/index.js';

/** Whether a transaction is the payment of the `due` date that it matches. */
export function SettlesSwitch({ due, value, onChange }) {
  const { t } = useTranslation();
  const label = t('spending.review.settles', { name: due.bill.name, day: useFormats().day(due.day, 'short') });
  return <SwitchRow bare label={label} value={value} onChange={onChange} />;
}
