import { useQuery } from '@tanstack/react-query';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes } from '../../constants/theme.js';
import { useDevice } from '../../context/DeviceProvider.jsx';
import { useLook } from '../../context/LookProvider.jsx';
import { createClusters } from '../../utils/map/clusters.js';
import { cameraAround, MAX_ZOOM, MIN_ZOOM, pannedBy, zoomedBy } from '../../utils/map/index.js';
import { IconButton } from '../basics/IconButton.jsx';
import { Column } from '../basics/Stack.jsx';
import { MapPin } from './MapPin.jsx';
import { OutlineMap } from './OutlineMap.jsx';
import { ScaleBar } from './ScaleBar.jsx';
import { useCamera } from './useCamera.js';

const TILE_CHECK_MS = 5000;
const LIFTED_FROM_TOP = 52;
// Outlines show nothing of a town, so without tiles a lone spot is seen from further back.
const LONE_SPOT_OUTLINE_ZOOM = 7;

const plainPin = ({ count }) => <MapPin count={count} />;

/** No pin comes to lie under the buttons on the right. */
const cameraBesideControls = (pins, { width, height }, closestZoom) =>
  pannedBy(cameraAround(pins, { width: width - sizes.touch, height }, closestZoom), { x: sizes.touch / 2, y: 0 });

function useHasTiles() {
  const { map } = useDevice();
  const options = { staleTime: 0, refetchInterval: TILE_CHECK_MS };
  return useQuery({ queryKey: ['map', 'hasTiles'], queryFn: () => map.hasTiles(), ...options }).data;
}

export default function MapCanvas({ size, pins, renderPin = plainPin, labelOf, onPressPins, still, ...props }) {
  const { t } = useTranslation();
  const { map } = useDevice();
  const { scheme } = useLook();
  const hasTiles = useHasTiles();
  const clusters = useMemo(() => createClusters(pins), [pins]);
  const closestZoom = hasTiles || clusters.spotCount > 1 ? undefined : LONE_SPOT_OUTLINE_ZOOM;
  const fit = still ? cameraAround : cameraBesideControls;
  const fitted = useMemo(() => fit(pins, size, closestZoom), [fit, pins, size, closestZoom]);
  const own = useCamera(fitted, clusters, size);
  const { camera = own.camera, onCameraChange: moveTo = own.moveTo } = props;
  if (hasTiles === undefined) return null;

  function press({ lat, lng, zoomToSplit, pins: pinsOf }) {
    if (zoomToSplit === null) {
      if (props.liftsPressed) moveTo(pannedBy({ ...camera, lat, lng }, { x: 0, y: size.height / 2 - LIFTED_FROM_TOP }));
      return onPressPins(pinsOf());
    }
    const around = cameraBesideControls(pinsOf(), size, MAX_ZOOM);
    return moveTo({ ...around, zoom: Math.max(around.zoom, zoomToSplit) });
  }

  const groups = clusters.inView(camera, size);
  const markers = groups.map((group) => ({
    key: group.key,
    lat: (props.exact ? group.lead : group).lat,
    lng: (props.exact ? group.lead : group).lng,
    element: renderPin(group),
    label: labelOf?.(group),
    onPress: onPressPins && (() => press(group)),
  }));
  const Surface = hasTiles ? map.TileSurface : OutlineMap;

  return (
    <>
      <Surface camera={camera} size={size} markers={markers} still={still} scheme={scheme} onCameraChange={moveTo} />
      {!hasTiles && <ScaleBar camera={camera} />}
      {!still && (
        <Column gap="sm" style={styles.controls}>
          <ZoomButtons camera={camera} onChange={moveTo} />
          {props.controls}
        </Column>
      )}
      {own.camera !== fitted && (
        <IconButton icon={Scan} label={t('map.showAll')} onPress={() => moveTo(null)} style={styles.showAll} />
      )}
      <View style={styles.foot}>{props.renderFoot?.(groups)}</View>
    </>
  );
}

function ZoomButtons({ camera, onChange }) {
  const { t } = useTranslation();
  const zoomBy = (steps) => () => onChange(zoomedBy(camera, steps));
  return (
    <>
      <IconButton icon={Plus} label={t('map.zoomIn')} disabled={camera.zoom >= MAX_ZOOM} onPress={zoomBy(1)} />
      <IconButton icon={Minus} label={t('map.zoomOut')} disabled={camera.zoom <= MIN_ZOOM} onPress={zoomBy(-1)} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', top: 12, right: 12 },
  showAll: { position: 'absolute', top: 12, right: 20 + sizes.touch },
  foot: { position: 'absolute', left: 12, right: sizes.plus + 12, bottom: 6, pointerEvents: 'box-none' },
});
