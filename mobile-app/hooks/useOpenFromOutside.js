import { useNavigation } from '@react-navigation/native';

import { usePendingQuestions } from '../context/DialogsProvider.jsx';
import { useContributions } from '../context/FeaturesProvider.jsx';
import { useDetours } from '../context/SheetStackProvider.jsx';
import { useLatest } from './useLatest.js';
import { useScreens } from './useScreens.js';

/**
 * Gives a `background` worker `open(name, params)`, for the screen or tab that a reminder or a widget leads to.
 * Sheets that are in its way wait, with whatever was typed in them, until the person comes back.
 */
export function useOpenFromOutside() {
  const container = useNavigation();
  const screens = useScreens();
  const tabs = useContributions('tab');
  const questions = usePendingQuestions();
  const detours = useDetours();
  const stackDepth = () => container.getRootState()?.routes[0].state?.index ?? 0;

  // There is no Back from a tab, so questions that hold no typing are dismissed.
  function showTab(name, params) {
    for (const { kind, open, answer } of questions) if (open && kind !== 'askText') answer();
    screens.showTab(name, params);
  }

  function push(name, params) {
    const depth = stackDepth();
    const endDetour = detours.begin();
    screens.open(name, params);
    const stopWatching = container.addListener('state', () => {
      if (stackDepth() > depth) return;
      stopWatching();
      endDetour();
    });
  }

  return useLatest((name, params) => (tabs.some((tab) => tab.name === name) ? showTab : push)(name, params));
}
