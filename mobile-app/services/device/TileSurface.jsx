import { useEffect, useRef, useState } from 'react';
import MapView, { Marker } from 'react-native-maps';

import { boundsOf, worldWidth, wrapLongitude } from '../../utils/map/index.js';

const CENTRE = { x: 0.5, y: 0.5 };
const GLIDE_MS = 300;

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

/** @type {import('./map.js').MapSurface} */
export default function TileSurface({ camera, size, markers, still, scheme, onCameraChange }) {
  const view = useRef(null);
  const shown = useRef(camera);
  const [initialRegion] = useState(() => regionOf(camera, size));

  useEffect(() => {
    if (camera !== shown.current) view.current.animateToRegion(regionOf(camera, size), GLIDE_MS);
  }, [camera, size]);

  function noteRegion(region) {
    shown.current = cameraOf(region, size);
    if (!still) onCameraChange(shown.current);
  }

  return (
    <MapView
      ref={view}
      style={size}
      initialRegion={initialRegion}
      onRegionChangeComplete={noteRegion}
      userInterfaceStyle={scheme}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
    >
      {markers.map(({ key, lat, lng, element, label, onPress }) => (
        <Marker
          key={key}
          coordinate={{ latitude: lat, longitude: lng }}
          anchor={CENTRE}
          accessibilityLabel={label}
          onPress={onPress}
        >
          {element}
        </Marker>
      ))}
    </MapView>
  );
}
