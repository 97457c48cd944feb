import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useAction, useDevice, useJob, useLatest, usePermission, useVault } from '../../../hooks/index.js';
import { typedAmount } from '../../../utils/money/index.js';
import { scanReceipt } from '../services/index.js';
import { useMoney } from './useMoney.js';

const AS_AN_EDIT = { shouldDirty: true, shouldValidate: true };

/** Takes or picks a picture of a receipt, attaches it, and fills in the editor with what it says. */
export function useReceiptScan(form, { currency, isNew, onMerchant }) {
  const vault = useVault();
  const device = useDevice();
  const act = useAction();
  const job = useJob();
  const money = useMoney(currency);
  const camera = usePermission('camera');
  const [outcome, setOutcome] = useState(null);

  const fillIn = useLatest(({ media, totalMinor, date, merchant }) => {
    form.setValue('receipt', media, AS_AN_EDIT);
    // A receipt added to a saved transaction is only its proof.
    if (!isNew) return;
    form.setValue('source', 'receipt');
    if (totalMinor) form.setValue('amount', typedAmount(totalMinor, money), AS_AN_EDIT);
    if (merchant) onMerchant(merchant);
    // Today's date would pass for one that was read.
    if (date || !form.getFieldState('date').isDirty) form.setValue('date', date);
    const foundCount = [totalMinor, date, merchant].filter(Boolean).length;
    setOutcome(['nothing', 'some', 'some', 'all'][foundCount]);
  });

  async function read(takePictures) {
    Keyboard.dismiss();
    const [picture] = (await act(takePictures)).value ?? [];
    if (!picture) return;
    const { ok, value } = await job.run((progress) => scanReceipt(vault, picture, { device, currency, ...progress }));
    if (ok) fillIn(value);
  }

  return {
    job,
    /** "all", "some" or "nothing" was found. */
    outcome,
    fromLibrary: () => read(() => device.imagePicker.fromLibrary()),
    async fromCamera() {
      if (await camera.ensureOrExplain()) await read(() => device.imagePicker.fromCamera());
    },
    remove() {
      form.setValue('receipt', null, AS_AN_EDIT);
      setOutcome(null);
    },
  };
}
