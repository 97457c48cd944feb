import { createContext, useCallback, useContext, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Sheet } from '../../../../components/index.js';
import { useDiscardQuestion } from '../../../../hooks/index.js';
import { Composer } from './Composer.jsx';

const QuickAdd = createContext(null);

export function QuickAddProvider({ children }) {
  const { t } = useTranslation();
  const askToDiscard = useDiscardQuestion();
  const [visit, setVisit] = useState({ isOpen: false });
  const composer = useRef(null);

  const open = useCallback((preset = {}) => setVisit((last) => (last.isOpen ? last : { isOpen: true, preset })), []);

  function close() {
    Keyboard.dismiss();
    setVisit((last) => ({ ...last, isOpen: false }));
  }

  async function leave() {
    if (!composer.current?.hasText || (await askToDiscard())) close();
  }

  return (
    <QuickAdd value={open}>
      {children}
      <Sheet open={visit.isOpen} title={t('common.quickAdd')} onClose={leave}>
        <Composer ref={composer} preset={visit.preset} onDone={close} />
      </Sheet>
    </QuickAdd>
  );
}

/** Gives `open({ day?, time?, durationMin?, projectId? })`. What the person types wins over those. */
export const useQuickAdd = () => useContext(QuickAdd);
