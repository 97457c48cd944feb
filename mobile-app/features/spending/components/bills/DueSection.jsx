import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../../../components/index.js';
import { useDevice, useVault } from '../../../../hooks/index.js';
import { useDueActions } from '../../hooks/useDueActions.js';
import { sideOf } from '../../model/index.js';
import { payDue } from '../../services/index.js';
import { AmountQuestion } from '../amounts/AmountQuestion.jsx';
import { Section } from '../Section.jsx';
import { DueRow } from './DueRow.jsx';

/** Due dates that can be ticked off, under a heading. `blank` stands in when there are none. */
export function DueSection({ dues, blank, ...heading }) {
  const [asking, setAsking] = useState(null);
  const actions = useDueActions(setAsking);
  return (
    <>
      <Section {...heading}>
        {dues.map((due) => (
          <DueRow key={due.key} due={due} actions={actions} />
        ))}
        {dues.length === 0 && blank}
      </Section>
      <Sheet open={Boolean(asking)} title={asking?.bill.name} onClose={() => setAsking(null)}>
        {asking && <OtherAmount due={asking} onDone={() => setAsking(null)} />}
      </Sheet>
    </>
  );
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
