import List from 'lucide-react-native/icons/list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, Notice } from '../../../components/index.js';
import { MapPin, PinMap } from '../../../components/map/index.js';
import { useTabBarMetrics } from '../../../components/navigation/useTabBarMetrics.js';
import { space } from '../../../constants/theme.js';
import { makeStyles } from '../../../hooks/index.js';
import { sumBy } from '../../../utils/collections.js';
import { Thumbnail } from '../../photos/index.js';
import { isPinned, usePlaces } from '../../places/index.js';
import { pinsOfEntries, withinYears, yearsOf } from '../model/index.js';
import { SpotEntries } from './SpotEntries.jsx';
import { YearRange } from './YearRange.jsx';

/**
 * Where entries were written. It fills the rest of the Journal tab.
 * @param {object} props
 * @param {{ id, day, placeId, thumbnailId }[]} props.entries All that pass the list's filters, newest first.
 * @param {(entry) => JSX.Element} props.renderEntry
 */
export function EntriesMap({ entries, renderEntry }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const places = usePlaces();
  const { plusBottom } = useTabBarMetrics();
  const [range, setRange] = useState({ from: null, to: null });
  // `{ title, placeIds }`. Without `placeIds` it lists the entries that have no pin.
  const [listing, setListing] = useState(null);

  const years = useMemo(() => yearsOf(entries), [entries]);
  const inRange = useMemo(() => withinYears(entries, range), [entries, range]);
  const pins = useMemo(() => pinsOfEntries(inRange, places.get), [inRange, places]);
  const listed = useMemo(
    () =>
      listing ? inRange.filter(({ placeId }) => listing.placeIds?.has(placeId) ?? !isPinned(places.get(placeId))) : [],
    [inRange, listing, places],
  );
  const unplaced = inRange.length - pins.length;

  const list = (title, chosen) => setListing({ title, placeIds: new Set(chosen.map(({ placeId }) => placeId)) });

  const labelOf = ({ lead, count, zoomToSplit }) =>
    t(zoomToSplit === null ? 'journalMap.pin' : 'journalMap.cluster', { count, place: places.labelOf(lead.placeId) });

  const renderPin = ({ lead, count, zoomToSplit }) => (
    <MapPin
      caption={zoomToSplit === null && places.get(lead.placeId).name}
      count={count}
      picture={lead.thumbnailId && <Thumbnail mediaId={lead.thumbnailId} style={StyleSheet.absoluteFill} />}
    />
  );

  return (
    <View style={[styles.page, { paddingBottom: plusBottom - space.xs }]}>
      <ChipRow scroll>
        <YearRange years={years} value={range} onChange={setRange} />
        {unplaced > 0 && (
          <Chip
            label={t('journalMap.unplaced', { count: unplaced })}
            onPress={() => setListing({ title: t('places.notPinned') })}
          />
        )}
      </ChipRow>
      <PinMap
        liftsPressed
        style={styles.map}
        pins={pins}
        labelOf={labelOf}
        renderPin={renderPin}
        renderFoot={(groups) => listed.length === 0 && groups.length > 0 && <InView groups={groups} onList={list} />}
        onPressPins={(pressed) => list(places.labelOf(pressed[0].placeId), pressed)}
      >
        {pins.length + listed.length === 0 && (
          <View style={styles.hint}>
            <Notice message={t(unplaced > 0 ? 'journalMap.empty' : 'journalMap.noMatches')} />
          </View>
        )}
        {listed.length > 0 && (
          <SpotEntries
            key={listing.title}
            title={listing.title}
            entries={listed}
            renderEntry={renderEntry}
            onClose={() => setListing(null)}
          />
        )}
      </PinMap>
    </View>
  );
}

/** Lists a whole trip or town at once, however many pins it has. */
function InView({ groups, onList }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.inView}>
      <Chip
        icon={List}
        label={t('journalMap.inView', { count: sumBy(groups, ({ count }) => count) })}
        onPress={() =>
          onList(
            t('journalMap.area'),
            groups.flatMap((group) => group.pins()),
          )
        }
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes }) => ({
  page: { flex: 1, gap: space.xs, paddingTop: space.xs, paddingHorizontal: space.md },
  map: { flex: 1, borderWidth: 1, borderColor: colors.border },
  inView: { alignSelf: 'flex-start', maxWidth: '100%' },
  hint: {
    margin: space.md,
    marginTop: 'auto',
    marginBottom: sizes.plus + space.md,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
}));
