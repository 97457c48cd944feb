import { useQuery } from '@tanstack/react-query';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDevice } from '../../context/DeviceProvider.jsx';
import { useLook } from '../../context/LookProvider.jsx';
import { createClusters } from '../../utils/map/clusters.js';
import { cameraAround, MAX_ZOOM, MIN_ZOOM, spotAt, zoomedBy } from '../../utils/map/index.js';
import { IconButton } from '../basics/IconButton.jsx';
import { Column } from '../basics/Stack.jsx';
import { MapPin } from './MapPin.jsx';
import { OutlineMap } from './OutlineMap.jsx';
import { ScaleBar } from './ScaleBar.jsx';

const TILE_CHECK_MS = 5000;
const LIFTED_FROM_TOP = 52;

// Outlines show nothing of a town, so without tiles a lone pin is seen from further back.
const LONE_PIN_OUTLINE_ZOOM = 7;

const plainPin = ({ count }) => <MapPin count={count} />;

export default function MapCanvas({
  size,
  pins,
  renderPin = plainPin,
  labelOf,
  onPressPins,
  still,
  controls,
  ...props
}) {
  const { t } = useTranslation();
  const { map } = useDevice();
  const { scheme } = useLook();
  const { data: hasTiles } = useQuery({
    queryKey: ['map', 'hasTiles'],
    queryFn: () => map.hasTiles(),
    staleTime: 0,
    refetchInterval: TILE_CHECK_MS,
  });
  const clusters = useMemo(() => createClusters(pins), [pins]);
  const closestZoom = hasTiles || pins.length > 1 ? undefined : LONE_PIN_OUTLINE_ZOOM;
  const fitted = useMemo(() => cameraAround(pins, size, closestZoom), [pins, size, closestZoom]);
  const [moved, setMoved] = useState(null);
  const camera = props.camera ?? moved ?? fitted;
  const moveTo = props.onCameraChange ?? setMoved;
  if (hasTiles === undefined) return null;

  function press(group) {
    if (group.zoomToSplit === null) {
      if (props.liftsPressed)
        moveTo({
          ...camera,
          ...spotAt({ x: 0, y: size.height / 2 - LIFTED_FROM_TOP }, { ...camera, lat: group.lat, lng: group.lng }),
        });
      return onPressPins(group.pins());
    }
    const around = cameraAround(group.pins(), size, MAX_ZOOM);
    return moveTo({ ...around, zoom: Math.max(around.zoom, group.zoomToSplit) });
  }

  const markers = clusters.inView(camera, size).map((group) => ({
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
          <IconButton
            icon={Plus}
            label={t('map.zoomIn')}
            disabled={camera.zoom >= MAX_ZOOM}
            onPress={() => moveTo(zoomedBy(camera, 1))}
          />
          <IconButton
            icon={Minus}
            label={t('map.zoomOut')}
            disabled={camera.zoom <= MIN_ZOOM}
            onPress={() => moveTo(zoomedBy(camera, -1))}
          />
          {controls}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({ controls: { position: 'absolute', top: 12, right: 12 } });
