import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../../../components/index.js';
import { useDevice, useVault } from '../../../../hooks/index.js';
import { useDueActions } from '../../hooks/useDueActions.js';
import { sideOf } from '../../model/index.js';
import { payDue } from '../../services/index.js';
import { AmountQuestion } from '../amounts/AmountQuestion.jsx';
import { DueRow } from './DueRow.jsx';

/** `renderDue(due)` draws a due date that can be ticked off. Mount the `sheet` once beside them. */
export function useDueRows(catalogue) {
  const [asking, setAsking] = useState(null);
  const actions = useDueActions(catalogue, setAsking);
  return {
    renderDue: (due) => <DueRow key={due.key} due={due} actions={actions} />,
    sheet: (
      <Sheet open={Boolean(asking)} title={asking?.bill.name} onClose={() => setAsking(null)}>
        {asking && <OtherAmount due={asking} onDone={() => setAsking(null)} />}
      </Sheet>
    ),
  };
}

function OtherAmount({ due, onDone }) {
  const { t } = useTranslation();
  const vault = useVault();
  const { clock } = useDevice();
  const side = sideOf(due.bill);
  return (
    <AmountQuestion
      autoFocus
      label={t('spending.editor.amount')}
      hint={t('spending.bills.onlyThisTime')}
      rules={{ currency: due.bill.currency }}
      startMinor={due.amountMinor}
      confirmLabel={t(`spending.bills.${side}.settle`)}
      onSave={({ amount }) => payDue(vault, due, { now: clock.now(), amountMinor: amount })}
      savedMessage={t(`spending.bills.${side}.settled`, { name: due.bill.name })}
      onDone={onDone}
    />
  );
}
