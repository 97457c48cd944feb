import { createContext, useContext, useMemo, useState } from 'react';

const Pending = createContext([]);
const Dialogs = createContext(null);

/** Answered questions stay a moment, so that their sheets can slide away. */
const KEPT_ANSWERED = 2;

export function DialogsProvider({ children }) {
  const [questions, setQuestions] = useState([]);

  const dialogs = useMemo(() => {
    const ask = (kind) => (details) =>
      new Promise((resolve) => {
        function answer(value) {
          setQuestions((all) => all.map((each) => (each.answer === answer ? { ...each, open: false } : each)));
          resolve(value);
        }
        setQuestions((all) => [
          ...all.filter(({ open }, index) => open || index >= all.length - KEPT_ANSWERED),
          { key: (all.at(-1)?.key ?? 0) + 1, kind, details, answer, open: true },
        ]);
      });

    const choose = ask('choose');
    return {
      confirm: async (details) => Boolean(await ask('confirm')(details)),
      askText: ask('askText'),
      choose,
      async menu({ actions, ...details }) {
        const options = actions.filter(Boolean).map((action, value) => ({ ...action, value }));
        return options[await choose({ ...details, options })]?.onPress();
      },
    };
  }, []);

  return (
    <Dialogs value={dialogs}>
      <Pending value={questions}>{children}</Pending>
    </Dialogs>
  );
}

/**
 * Questions in a sheet. Each returns a promise of the answer, or of undefined when dismissed.
 * - `confirm({ title, message?, confirmLabel, cancelLabel?, danger? })` gives true or false.
 * - `choose({ title, message?, options: [{ value, label, detail?, icon?, color?, danger? }], value? })`
 * - `menu({ title, actions: [{ label, icon, onPress, detail?, danger?, disabled? }] })`
 * - `askText({ title, label, value?, confirmLabel?, validate?(text), submit?(text) })`: `validate`
 *   returns an error's words, and the sheet stays open, with the text, if `submit` throws.
 */
export const useDialogs = () => useContext(Dialogs);

export const usePendingQuestions = () => useContext(Pending);
