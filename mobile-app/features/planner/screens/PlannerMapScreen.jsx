import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BlankSlate, Chip, ChipRow, Ghosts, Loaded, Page, PageScroll } from '../../../components/index.js';
import { MapPin, PinMap } from '../../../components/map/index.js';
import { makeStyles, useScreens } from '../../../hooks/index.js';
import { isPinned, usePlaces } from '../../places/index.js';
import { EntryList } from '../components/list/EntryList.jsx';
import { useItemLabels, useListedQuery } from '../hooks/usePlannerData.js';
import { onceEach } from '../model/agenda.js';
import { itemSection } from '../model/listEntries.js';

export function PlannerMapScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('planner.map.title')}>
      <Loaded query={useListedQuery()} ghost={<Ghosts count={2} cardHeight={280} />}>
        {(listed) => <PlacedItems listed={listed} />}
      </Loaded>
    </Page>
  );
}

/** A pin for each open item that has a place, with a repeat at its next date. A place may have no spot yet. */
function usePlacedItems(listed) {
  const places = usePlaces();
  return useMemo(() => {
    const placed = onceEach(listed)
      .filter((item) => places.get(item.placeId))
      .map((item) => ({ ...places.get(item.placeId), item }));
    return { pins: placed.filter(isPinned), unpinned: placed.filter((pin) => !isPinned(pin)) };
  }, [listed, places]);
}

function PlacedItems({ listed }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const screens = useScreens();
  const labels = useItemLabels();
  const { pins, unpinned } = usePlacedItems(listed);
  const [placeIds, setPlaceIds] = useState([]);
  const chosen = pins.filter(({ id }) => placeIds.includes(id));
  const sections = chosen.length > 0 ? { here: chosen } : { pinned: pins, unpinned };
  const itemOf = ({ item }) => item;

  if (pins.length + unpinned.length === 0) {
    return (
      <PageScroll>
        <BlankSlate
          icon={MapPinned}
          title={t('planner.map.empty.title')}
          message={t('planner.map.empty.message')}
          action={{ label: t('planner.map.empty.action'), onPress: () => screens.open('ItemEditor') }}
        />
      </PageScroll>
    );
  }
  return (
    <>
      <PinMap
        pins={pins}
        labelOf={({ lead, count }) => t('planner.map.pin', { count, place: labels.placeOf(lead.item) })}
        renderPin={({ lead, count, zoomToSplit }) => (
          <MapPin count={count} caption={zoomToSplit === null && lead.name} />
        )}
        onPressPins={(pressed) => setPlaceIds(pressed.map(({ id }) => id))}
        style={styles.map}
      />
      <View style={styles.list}>
        <EntryList
          entries={Object.entries(sections).flatMap(([name, placed]) => itemSection(name, placed.map(itemOf)))}
          labels={labels}
          ListHeaderComponent={
            <ChipRow>
              {chosen.length > 0 && (
                <Chip selected label={labels.placeOf(chosen[0].item)} onRemove={() => setPlaceIds([])} />
              )}
            </ChipRow>
          }
        />
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  map: { flex: 1, marginHorizontal: space.md, marginVertical: space.sm, borderWidth: 1, borderColor: colors.border },
  list: { flex: 1 },
}));
