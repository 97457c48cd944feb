import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '../context/DialogsProvider.jsx';
import { useLatest } from './useLatest.js';

/** Holds every way out of a screen (button, swipe, Android's back) until `mayLeave()` gives true. */
export function useLeaveGuard(mayLeave) {
  const navigation = useNavigation();
  const ask = useLatest(mayLeave);
  useEffect(() => {
    let isAsking = false;
    return navigation.addListener('beforeRemove', async (event) => {
      event.preventDefault();
      if (isAsking) return;
      isAsking = true;
      // The action remembers the screens that it has asked, so this does not ask again.
      if (await ask()) navigation.dispatch(event.data.action);
      isAsking = false;
    });
  }, [navigation, ask]);
}

/** Asks whether unsaved changes may be dropped. */
export function useDiscardQuestion() {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  return () =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      danger: true,
    });
}
