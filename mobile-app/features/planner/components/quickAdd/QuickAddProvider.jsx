import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { createContext, useContext, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { ActionButton, IconButton, Row, Sheet } from '../../../../components/index.js';
import { useDevice, useDiscardQuestion, useIsOnScreen, useLook, useScreens } from '../../../../hooks/index.js';
import { parseQuickAdd } from '../../model/quickAdd/index.js';
import { Composer } from './Composer.jsx';

const AFTER_LAUNCH_MS = 500;

const QuickAdd = createContext(null);

/** Reads an empty sentence once, so that the first opening does not wait for the parser to load. */
function useParserAhead() {
  const { clock } = useDevice();
  useEffect(() => {
    const timer = setTimeout(() => parseQuickAdd('', { now: clock.now() }), AFTER_LAUNCH_MS);
    return () => clearTimeout(timer);
  }, [clock]);
}

export function QuickAddProvider({ children }) {
  const { t } = useTranslation();
  const askToDiscard = useDiscardQuestion();
  const [visit, setVisit] = useState({ isOpen: false });
  const composer = useRef(null);
  const suggested = useRef({});
  useParserAhead();

  const controls = useMemo(
    () => ({
      open: (preset = suggested.current, instead) =>
        setVisit((last) => (last.isOpen ? last : { isOpen: true, preset, instead })),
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
    const mayLeave = !composer.current?.hasText || (await askToDiscard());
    if (mayLeave) close();
    return mayLeave;
  }

  return (
    <QuickAdd value={controls}>
      {children}
      <Sheet
        open={visit.isOpen}
        title={t('common.quickAdd')}
        actions={visit.instead && <Instead {...visit.instead} onLeave={leave} />}
        footer={<Buttons onSave={() => composer.current.save()} onEditDetails={() => composer.current.editDetails()} />}
        onClose={leave}
      >
        <Composer ref={composer} preset={visit.preset} onDone={close} />
      </Sheet>
    </QuickAdd>
  );
}

/** The way on for someone who tapped the "+" in another tab, and meant that tab's own kind of thing. */
function Instead({ labelKey, icon, screen, onLeave }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const button = { label: t(labelKey), onPress: async () => (await onLeave()) && screens.open(screen, {}) };
  return useLook().largeText ? (
    <IconButton icon={icon} {...button} />
  ) : (
    <ActionButton variant="plain" compact style={styles.instead} {...button} />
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

/**
 * Gives `open({ day?, time?, durationMin?, projectId? }, instead?)`. What the person types wins over those.
 * `instead` is another screen to offer, as `{ labelKey, icon, screen }`.
 */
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

const styles = StyleSheet.create({ instead: { paddingHorizontal: 0 }, save: { flex: 1 } });
