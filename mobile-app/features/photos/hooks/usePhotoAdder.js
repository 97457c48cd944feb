import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction, useDevice, useDialogs, usePermission, useSnackbar, useVault } from '../../../hooks/index.js';
import { addPhotos } from '../services/index.js';

const MOST_AT_ONCE = 30;

/**
 * Adds photos to an entry while its writer types on, or even leaves. `add()` asks where from,
 * and `<EntryPhotos adder>` shows the rest.
 */
export function usePhotoAdder(entry) {
  const { t } = useTranslation();
  const { imagePicker } = useDevice();
  const dialogs = useDialogs();
  const act = useAction();
  const camera = usePermission('camera');
  const [wasCameraRefused, setWasCameraRefused] = useState(false);
  const { store, ...batches } = useBatches(entry);

  async function takePhoto() {
    const isAllowed = await camera.ensure();
    setWasCameraRefused(!isAllowed);
    return isAllowed ? imagePicker.fromCamera() : [];
  }

  const addFrom = (pick) => () => act(async () => store(await pick()));
  const add = () =>
    dialogs.menu({
      title: t('photos.add.title'),
      actions: [
        {
          label: t('photos.add.library'),
          detail: t('photos.add.limit', { limit: MOST_AT_ONCE }),
          icon: Images,
          onPress: addFrom(() => imagePicker.fromLibrary({ limit: MOST_AT_ONCE })),
        },
        { label: t('photos.add.camera'), icon: Camera, onPress: addFrom(takePhoto) },
      ],
    });

  return {
    add,
    isCameraRefused: wasCameraRefused && camera.isDenied,
    dismissRefusal: () => setWasCameraRefused(false),
    ...batches,
  };
}

/** The picks that are being stored, and what came of them. Unlike a `useJob`, they outlive the screen. */
function useBatches(entry) {
  const { t } = useTranslation();
  const vault = useVault();
  const device = useDevice();
  const show = useSnackbar();
  const [running, setRunning] = useState([]);
  const [failures, setFailures] = useState([]);
  const [offered, setOffered] = useState(null);

  // The mosaic may be scrolled out of sight, or its screen closed.
  function announce({ added, failures: failed }) {
    const names = failed.map(({ name }) => name).join(', ');
    if (names) show({ message: t('photos.errors.notAdded', { names }), isError: true });
    else if (added.length > 0) show({ message: t('photos.add.done', { count: added.length }) });
  }

  async function store(files) {
    if (files.length === 0) return;
    const controller = new AbortController();
    const batch = { id: vault.newId(), done: 0, total: files.length, cancel: () => controller.abort() };
    setRunning((all) => [...all, batch]);
    const outcome = await addPhotos({ ...device, vault }, entry, files, {
      signal: controller.signal,
      onProgress: (done) => setRunning((all) => all.map((each) => (each.id === batch.id ? { ...batch, done } : each))),
    }).finally(() => setRunning((all) => all.filter(({ id }) => id !== batch.id)));

    setOffered(outcome.added.find(({ position }) => position) ?? outcome.added.find(({ takenAt }) => takenAt));
    setFailures((earlier) => [...earlier, ...outcome.failures]);
    announce(outcome);
  }

  return {
    store,
    running,
    failures,
    offered,
    dismissFailures: () => setFailures([]),
    dismissOffer: () => setOffered(null),
  };
}
