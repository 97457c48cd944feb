import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDevice } from '../../context/DeviceProvider.jsx';
import { makeStyles } from '../../context/LookProvider.jsx';
import { useFormats } from '../../hooks/useFormats.js';
import { metresPerPoint } from '../../utils/map/index.js';
import { AppText } from '../basics/AppText.jsx';

const LONGEST = 90;
const METRIC = [
  [1000, 'map.kilometres'],
  [1, 'map.metres'],
];
const IMPERIAL = [
  [1609.344, 'map.miles'],
  [0.3048, 'map.feet'],
];
const MILE_REGIONS = ['US', 'GB'];

function roundFigureUnder(limit) {
  const power = 10 ** Math.floor(Math.log10(limit));
  return [5, 2, 1].map((step) => step * power).find((figure) => figure <= limit);
}

export function ScaleBar({ camera }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const units = MILE_REGIONS.includes(useDevice().locale.region) ? IMPERIAL : METRIC;
  const metres = metresPerPoint(camera) * LONGEST;
  const [unit, key] = units.find(([length]) => metres >= length);
  const distance = roundFigureUnder(metres / unit);
  return (
    <View style={styles.scale}>
      <AppText variant="caption" tone="secondary">
        {t(key, { distance: formats.number(distance) })}
      </AppText>
      <View style={[styles.bar, { width: (LONGEST * distance * unit) / metres }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scale: { position: 'absolute', top: 12, left: 16, pointerEvents: 'none' },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.secondary },
}));
