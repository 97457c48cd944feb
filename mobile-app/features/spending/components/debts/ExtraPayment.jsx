import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Sheet } from '../../../../components/index.js';
import { useVault } from '../../../../hooks/index.js';
import { setExtraPayment } from '../../services/index.js';
import { AmountQuestion } from '../amounts/AmountQuestion.jsx';

/** What is paid each month beyond the minimums, and the interest that it saves. */
export function ExtraPayment({ extraMinor, savedMinor, money }) {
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
