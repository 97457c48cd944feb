import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate, NoMatches } from '../../../../components/index.js';
import { useVaultQuery } from '../../../../hooks/index.js';
import { AdSpot } from '../../../premium/index.js';
import { useItemLabels } from '../../hooks/usePlannerData.js';
import { isFiltering, NO_FILTER } from '../../model/filters.js';
import { QuickAddTarget, useQuickAdd } from '../quickAdd/QuickAddProvider.jsx';
import { ItemList } from './ItemList.jsx';
import { ListTools } from './ListTools.jsx';

const hasAnyItem = async (vault) => (await vault.summary('item', 'outline')).size > 0;

export function PlannerList() {
  const labels = useItemLabels();
  const [filter, setFilter] = useState(NO_FILTER);
  const [showsCompleted, setShowsCompleted] = useState(false);
  const { data: hasItems } = useVaultQuery(['planner', 'hasItems'], hasAnyItem);
  const shownFilter = useDeferredValue(filter);
  const { text, ...choices } = shownFilter;
  const blank = isFiltering(shownFilter) ? (
    <NoMatches filtered={Object.values(choices).some(Boolean)} onClear={() => setFilter(NO_FILTER)} />
  ) : (
    <NothingListed hasItems={hasItems} showsCompleted={showsCompleted} />
  );
  return (
    <>
      <QuickAddTarget projectId={filter.projectId} />
      {(hasItems !== false || showsCompleted) && (
        <ListTools
          filter={filter}
          onFilter={setFilter}
          showsCompleted={showsCompleted}
          onShowCompleted={setShowsCompleted}
        />
      )}
      <ItemList
        // Another choice is another list, which starts at its top.
        key={JSON.stringify([showsCompleted, choices, text !== ''])}
        filter={shownFilter}
        labels={labels}
        showsOpen={!showsCompleted}
        showsHistory={showsCompleted || text.trim() !== ''}
        ListEmptyComponent={blank}
        ListFooterComponent={hasItems ? <AdSpot list="planner" /> : null}
      />
    </>
  );
}

function NothingListed({ hasItems, showsCompleted }) {
  const { t } = useTranslation();
  const openQuickAdd = useQuickAdd();
  const slate = (name, icon, onPress) => (
    <BlankSlate
      icon={icon}
      title={t(`planner.empty.${name}.title`)}
      message={t(`planner.empty.${name}.message`)}
      action={onPress && { label: t(`planner.empty.${name}.action`), onPress }}
    />
  );
  if (showsCompleted) return slate('completed', CheckCheck);
  return slate(hasItems ? 'allDone' : 'first', CalendarCheck, () => openQuickAdd());
}
