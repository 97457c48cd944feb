import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction, useDevice, useDialogs, usePermission, useSnackbar, useVault } from '../../../hooks/index.js';
import { addPhotos } from '../services/index.js';

const MOST_AT_ONCE = 30;

/**
 * Adds photos while the writer types on, or even leaves. `add()` asks where from, and `<PhotoAdding adder>` shows the rest.
 * @param {import('../model/photo.js').PhotoOwner} owner
 * @param {object} seed The fields that the owner begins with, if it is not stored yet.
 * @param {(adding: () => Promise) => Promise} [around] Runs the adding of each pick.
 */
export function usePhotoAdder(owner, seed, around = (adding) => adding()) {
  const { t } = useTranslation();
  const { imagePicker } = useDevice();
  const dialogs = useDialogs();
  const act = useAction();
  const camera = usePermission('camera');
  const { store, ...batches } = useBatches({ ...owner, seed });

  const takePhoto = async () => ((await camera.ensureOrExplain()) ? imagePicker.fromCamera() : []);

  async function addPicked(files) {
    try {
      if (files.length > 0) await around(() => store(files));
    } catch (error) {
      // They are in the clear, and `store` may never have had them.
      await Promise.all(files.map((file) => file.release()));
      throw error;
    }
  }

  const addFrom = (pick) => () => act(async () => addPicked(await pick()));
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

  return { add, ...batches };
}

/** The picks that are being stored, and what came of them. Unlike a `useJob`, they outlive the screen. */
function useBatches(owner) {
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
    const controller = new AbortController();
    const batch = { id: vault.newId(), done: 0, total: files.length, cancel: () => controller.abort() };
    setRunning((all) => [...all, batch]);
    const outcome = await addPhotos({ ...device, vault }, owner, files, {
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
