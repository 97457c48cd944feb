import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../../components/index.js';
import { useDiscardQuestion, useLatest } from '../../../hooks/index.js';
import { PinDropper } from './PinDropper.jsx';
import { PlaceChooser } from './PlaceChooser.jsx';

/** Picks, pins, names or removes a place. `value` is its id, or null. Any `usualIds` lead the saved ones. */
export function PlaceSheet({ open, onClose, value, usualIds = [], onChange }) {
  const { t } = useTranslation();
  const [pinning, setPinning] = useState(null);
  // The current location can arrive long after the sheet has closed, and after another choice.
  const replace = useLatest((expected, id) => value === expected && onChange(id));

  function finish(id) {
    onChange(id);
    onClose();
  }

  return (
    <>
      <Sheet full open={open} title={t('places.place')} onClose={onClose}>
        <PlaceChooser
          value={value}
          usualIds={usualIds}
          onPick={finish}
          onLocating={onClose}
          onLocated={(id) => replace(value, id)}
          onDropPin={setPinning}
        />
      </Sheet>
      <PinSheet place={pinning} onClose={() => setPinning(null)} onSaved={finish} />
    </>
  );
}

/** Open while there is a `place` to put on the map: a saved one, or `{}` for a new one. */
export function PinSheet({ place, needsName, onClose, onSaved }) {
  const { t } = useTranslation();
  const askToDiscard = useDiscardQuestion();
  const dropper = useRef(null);

  async function leave() {
    if (!dropper.current?.isRenamed || (await askToDiscard())) onClose();
  }

  function finish(id) {
    onClose();
    onSaved?.(id);
  }

  return (
    <Sheet full open={Boolean(place)} title={t('places.moveMap')} onClose={leave}>
      <PinDropper ref={dropper} place={place} needsName={needsName} onSaved={finish} />
    </Sheet>
  );
}
