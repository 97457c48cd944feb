import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';

import { BlankSlate, LoadedPage } from '../../../components/index.js';
import { useScreens, useToday, useVaultSnapshot } from '../../../hooks/index.js';
import { ItemForm } from '../components/editor/ItemForm.jsx';
import { loadForEditing, prepareDraft } from '../services/itemDrafts.js';

/** Params are `{ id, occurrence? }` for an item, or `{ draft }` for a new one. */
export function ItemEditorScreen({ route }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const today = useToday();
  const { id, occurrence, draft } = route.params ?? {};
  const query = useVaultSnapshot((vault) =>
    id ? loadForEditing(vault, { id, occurrence, today }) : prepareDraft(vault, draft),
  );
  const gone = (
    <BlankSlate
      icon={CalendarX}
      title={t('planner.gone.title')}
      message={t('planner.gone.message')}
      action={{ label: t('planner.gone.action'), onPress: () => screens.showTab('Planner') }}
    />
  );
  return (
    <LoadedPage title={t('common.tabs.planner')} query={query} missing={gone}>
      {(item) => <ItemForm item={item} />}
    </LoadedPage>
  );
}
