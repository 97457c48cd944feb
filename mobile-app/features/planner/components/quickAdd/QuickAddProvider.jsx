import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { createContext, useContext, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { ActionButton, IconButton, Row, Sheet } from '../../../../components/index.js';
import { useDiscardQuestion, useIsOnScreen, useLook } from '../../../../hooks/index.js';
import { Composer } from './Composer.jsx';

const QuickAdd = createContext(null);

export function QuickAddProvider({ children }) {
  const { t } = useTranslation();
  const askToDiscard = useDiscardQuestion();
  const [visit, setVisit] = useState({ isOpen: false });
  const composer = useRef(null);
  const suggested = useRef({});

  const controls = useMemo(
    () => ({
      open: (preset = suggested.current) => setVisit((last) => (last.isOpen ? last : { isOpen: true, preset })),
      suggest(preset) {
        suggested.current = preset;
      },
    }),
    [],
  );

  function close() {
    Keyboard.dismiss();
    setVisit((last) => ({ ...last, isOpen: false }));
  }

  async function leave() {
    if (!composer.current?.hasText || (await askToDiscard())) close();
  }

  return (
    <QuickAdd value={controls}>
      {children}
      <Sheet
        open={visit.isOpen}
        title={t('common.quickAdd')}
        footer={<Buttons onSave={() => composer.current.save()} onEditDetails={() => composer.current.editDetails()} />}
        onClose={leave}
      >
        <Composer ref={composer} preset={visit.preset} onDone={close} />
      </Sheet>
    </QuickAdd>
  );
}

/** They keep to one line, since the keyboard leaves little room. */
function Buttons({ onSave, onEditDetails }) {
  const { t } = useTranslation();
  const details = { label: t('quickAdd.editDetails'), onPress: onEditDetails };
  return (
    <Row>
      {useLook().largeText ? (
        <IconButton icon={SlidersHorizontal} {...details} />
      ) : (
        <ActionButton variant="soft" {...details} />
      )}
      <ActionButton label={t('common.save')} onPress={onSave} style={styles.save} />
    </Row>
  );
}

/** Gives `open({ day?, time?, durationMin?, projectId? })`. What the person types wins over those. */
export const useQuickAdd = () => useContext(QuickAdd).open;

/** While this is on screen, the "+" adds to its day or its project, so that the new item is in view. */
export function QuickAddTarget({ day, projectId }) {
  const { suggest } = useContext(QuickAdd);
  const isOnScreen = useIsOnScreen();
  useEffect(() => {
    if (!isOnScreen) return undefined;
    suggest({ day, projectId });
    return () => suggest({});
  }, [suggest, isOnScreen, day, projectId]);
  return null;
}

const styles = StyleSheet.create({ save: { flex: 1 } });
