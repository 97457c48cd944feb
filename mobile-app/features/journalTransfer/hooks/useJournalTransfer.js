import { useScreens } from '../../../hooks/index.js';

export function useJournalTransfer() {
  const screens = useScreens();
  return { importFromDayOne: () => screens.open('DayOneImport'), exportJournal: () => screens.open('JournalExport') };
}
