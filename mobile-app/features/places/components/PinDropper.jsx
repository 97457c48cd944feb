import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useImperativeHandle, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton, AppText, IconButton, PermissionPrompt, TextField } from '../../../components/index.js';
import { PinMap } from '../../../components/map/index.js';
import { makeStyles, useAction, useVault } from '../../../hooks/index.js';
import { metresBetween, STREET_ZOOM, WORLD_CAMERA } from '../../../utils/map/index.js';
import { useLocate } from '../hooks/useLocate.js';
import { usePlaces } from '../hooks/usePlaces.js';
import { isPinned, mostCentral } from '../model/index.js';
import { savePlace } from '../services/index.js';

const DISTRICT_ZOOM = 11;
// About one point of the whole world's map.
const UNMOVED_M = 80_000;

const cameraOn = ({ lat, lng }, zoom = STREET_ZOOM) => ({ lat, lng, zoom });

function firstCamera(place, landmarks) {
  if (isPinned(place)) return cameraOn(place, place.id ? STREET_ZOOM : DISTRICT_ZOOM);
  return landmarks.length > 0 ? cameraOn(mostCentral(landmarks), DISTRICT_ZOOM) : WORLD_CAMERA;
}

/** Moves the map under a fixed pin, and names the spot. With a `place.id` it changes that place. */
export function PinDropper({ ref, place, needsName, onSaved }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const vault = useVault();
  const act = useAction();
  const places = usePlaces();
  const { locate, isLocating } = useLocate();
  const landmarks = useMemo(
    () => places.named().filter((other) => isPinned(other) && other.id !== place.id),
    [places, place.id],
  );
  const [camera, setCamera] = useState(() => firstCamera(place, landmarks));
  const [name, setName] = useState(place.name ?? '');
  useImperativeHandle(ref, () => ({ isRenamed: name !== (place.name ?? '') }));
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  // A map that opened on the whole world points at the Sahara until it is moved.
  const spot =
    metresBetween(camera, WORLD_CAMERA) > UNMOVED_M || camera.zoom >= DISTRICT_ZOOM
      ? { lat: camera.lat, lng: camera.lng }
      : null;
  const lacksName = (needsName || !spot) && !name.trim();
  const [hasAskedWhere, setHasAskedWhere] = useState(false);

  async function centreOnPhone() {
    setHasAskedWhere(true);
    const here = await locate();
    if (here) setCamera(cameraOn(here));
  }

  async function save() {
    setHasTriedToSave(true);
    if (lacksName) return;
    const { ok, value } = await act(
      () => savePlace(vault, { id: place.id, name, ...spot }),
      place.id && t('places.changed'),
    );
    if (ok) onSaved(value.result);
  }

  return (
    <>
      <PinMap
        exact
        style={styles.map}
        pins={landmarks}
        camera={camera}
        onCameraChange={setCamera}
        labelOf={({ lead }) => lead.name}
        renderPin={({ lead }) => <Landmark name={lead.name} />}
        onPressPins={([landmark]) => setCamera(cameraOn(landmark))}
        controls={
          <IconButton icon={LocateFixed} label={t('places.current')} disabled={isLocating} onPress={centreOnPhone} />
        }
      >
        <View style={styles.sights}>
          <View style={styles.pin}>
            <View style={styles.head} />
            <View style={styles.needle} />
          </View>
          <AppText variant="caption" tone="secondary" tabular centered style={styles.readout}>
            {spot ? places.coordinatesOf(spot, 4) : t('places.notPinned')}
          </AppText>
        </View>
      </PinMap>
      {hasAskedWhere && <PermissionPrompt name="location" />}
      <TextField
        label={t('places.name')}
        placeholder={t('places.namePlaceholder')}
        error={hasTriedToSave && lacksName && t('common.errors.required')}
        value={name}
        onChange={setName}
        returnKeyType="done"
        onSubmitEditing={save}
      />
      <ActionButton label={t('places.save')} onPress={save} />
    </>
  );
}

function Landmark({ name }) {
  const styles = useStyles();
  return (
    <View style={styles.landmark}>
      <View style={styles.dot} />
      <AppText variant="badge" tone="secondary" numberOfLines={1}>
        {name}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, sizes, space, textScale, type }) => ({
  map: { flex: 1, borderWidth: 1, borderColor: colors.border },
  sights: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  // As much room below as the pin is tall, which puts its point in the very middle.
  pin: { alignItems: 'center', paddingBottom: 44 },
  head: {
    width: 28,
    height: 28,
    borderRadius: radius.full,
    borderWidth: 9,
    borderColor: colors.primary,
    backgroundColor: colors.onPrimary,
    ...shadow.lg,
  },
  needle: { width: 3, height: 16, borderRadius: radius.full, backgroundColor: colors.accent },
  readout: {
    position: 'absolute',
    bottom: space.sm,
    paddingHorizontal: 12,
    paddingVertical: space.xs,
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.tint,
  },
  landmark: {
    minWidth: sizes.touch,
    maxWidth: 88 * textScale,
    alignItems: 'center',
    paddingTop: type.badge.lineHeight,
  },
  dot: {
    width: 12,
    height: 12,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.onPrimary,
    backgroundColor: colors.brand,
  },
}));
