import { useEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { boundsOf, offsetOf, worldWidth, wrapLongitude } from '../../utils/map/index.js';

const CENTRE = { x: 0.5, y: 0.5 };
const GLIDE_MS = 300;
const SAME_VIEW = { points: 2, zoom: 0.1 };
const REDRAW_AFTER_MS = [100, 600, 2500];
const isGoogle = Platform.OS === 'android';

function regionOf(camera, size) {
  const [west, south, east, north] = boundsOf(camera, size);
  // The map fits whichever span needs more room, and a span past a pole is an error, so the width decides.
  const latitudeDelta = Math.min(north - camera.lat, camera.lat - south);
  return { latitude: camera.lat, longitude: camera.lng, latitudeDelta, longitudeDelta: Math.min(east - west, 359) };
}

const cameraOf = ({ latitude, longitude, longitudeDelta }, { width }) => ({
  lat: latitude,
  lng: wrapLongitude(longitude),
  // Across the date line, Android reports the span as negative.
  zoom: Math.log2((360 * width) / (worldWidth(0) * ((longitudeDelta + 360) % 360 || 360))),
});

function isSameView(one, other) {
  const { x, y } = offsetOf(one, other);
  return Math.hypot(x, y) < SAME_VIEW.points && Math.abs(one.zoom - other.zoom) < SAME_VIEW.zoom;
}

/** @type {import('./map.js').MapSurface} */
export default function TileSurface(props) {
  // Google's map takes its colours only as it is made.
  return <Tiles key={isGoogle ? props.scheme : undefined} {...props} />;
}

function Tiles({ camera, size, markers, still, scheme, onCameraChange }) {
  const view = useRef(null);
  const shown = useRef(camera);
  const [initialRegion] = useState(() => regionOf(camera, size));
  // Google's map drops a move that comes before it is ready.
  const [isReady, setIsReady] = useState(!isGoogle);

  useEffect(() => {
    if (!isReady || camera === shown.current) return;
    shown.current = camera;
    view.current.animateToRegion(regionOf(camera, size), GLIDE_MS);
  }, [camera, size, isReady]);

  // The maps also report where they opened and the moves that we asked for, which are not the person's doing.
  function noteRegion(region) {
    const reached = cameraOf(region, size);
    if (still || isSameView(reached, shown.current)) return;
    shown.current = reached;
    onCameraChange(reached);
  }

  return (
    <MapView
      ref={view}
      style={size}
      initialRegion={initialRegion}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={noteRegion}
      userInterfaceStyle={scheme}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
    >
      {markers.map(({ key, ...marker }) => (
        <TileMarker key={key} {...marker} />
      ))}
    </MapView>
  );
}

function TileMarker({ lat, lng, element, label, onPress }) {
  const marker = useRef(null);

  // Google's marker is a bitmap of its first native view, and does not notice a photo that loads later.
  useEffect(() => {
    const timers = isGoogle ? REDRAW_AFTER_MS.map((delay) => setTimeout(() => marker.current?.redraw(), delay)) : [];
    return () => timers.forEach(clearTimeout);
  }, [element]);

  return (
    <Marker
      ref={marker}
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={CENTRE}
      accessibilityLabel={label}
      onPress={onPress}
    >
      <View collapsable={false}>{element}</View>
    </Marker>
  );
}
