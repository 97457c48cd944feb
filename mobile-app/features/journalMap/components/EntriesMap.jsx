import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Notice, Row } from '../../../components/index.js';
import { MapPin, PinMap } from '../../../components/map/index.js';
import { useTabBarMetrics } from '../../../components/navigation/useTabBarMetrics.js';
import { makeStyles, useFormats } from '../../../hooks/index.js';
import { Thumbnail } from '../../photos/index.js';
import { usePlaces } from '../../places/index.js';
import { pinsOfEntries, withinYears, yearsOf } from '../model/index.js';
import { SpotEntries } from './SpotEntries.jsx';
import { YearRange } from './YearRange.jsx';

/**
 * Where entries were written. It fills the rest of the Journal tab.
 * @param {object} props
 * @param {{ id, day, time, placeId, thumbnailId }[]} props.entries All that pass the list's filters.
 * @param {(entry) => JSX.Element} props.renderEntry
 */
export function EntriesMap({ entries, renderEntry }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const places = usePlaces();
  const { plusBottom } = useTabBarMetrics();
  const [range, setRange] = useState({ from: null, to: null });
  const [openPlaceIds, setOpenPlaceIds] = useState(new Set());

  const years = useMemo(() => yearsOf(entries), [entries]);
  const inRange = useMemo(() => withinYears(entries, range), [entries, range]);
  const pins = useMemo(() => pinsOfEntries(inRange, places.get), [inRange, places]);
  const opened = useMemo(() => inRange.filter(({ placeId }) => openPlaceIds.has(placeId)), [inRange, openPlaceIds]);
  const unplaced = inRange.length - pins.length;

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
    <View style={[styles.page, { paddingBottom: plusBottom }]}>
      <Row spread wrap gap="none">
        <YearRange years={years} value={range} onChange={setRange} />
        {unplaced > 0 && (
          <AppText variant="caption" tone="faint" style={styles.unplaced}>
            {t('journalMap.unplaced', { figure: formats.number(unplaced) })}
          </AppText>
        )}
      </Row>
      <PinMap
        liftsPressed
        style={styles.map}
        pins={pins}
        labelOf={labelOf}
        renderPin={renderPin}
        onPressPins={(pressed) => setOpenPlaceIds(new Set(pressed.map(({ placeId }) => placeId)))}
      >
        {pins.length === 0 && (
          <View style={styles.hint}>
            <Notice message={t('journalMap.empty')} />
          </View>
        )}
        {opened.length > 0 && (
          <SpotEntries
            title={places.labelOf(opened[0].placeId)}
            entries={opened}
            renderEntry={renderEntry}
            onClose={() => setOpenPlaceIds(new Set())}
          />
        )}
      </PinMap>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes, space }) => ({
  page: { flex: 1, paddingHorizontal: space.md },
  unplaced: { padding: space.xs },
  map: { flex: 1, borderWidth: 1, borderColor: colors.border },
  hint: {
    margin: space.md,
    marginTop: 'auto',
    marginBottom: sizes.plus + space.md,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
}));
