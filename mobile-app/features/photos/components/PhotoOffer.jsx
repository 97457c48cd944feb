import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/index.js';
import { useAction, useToday, useVault } from '../../../hooks/index.js';
import { dayOf, minutesBetween, timeOf, wallClock } from '../../../utils/dates/index.js';
import { savePlace } from '../../places/services/index.js';
import { usePhotoActions } from '../hooks/usePhotoActions.js';

const SAME_MOMENT_MINUTES = 30;

/** Offers a new photo's date and place for its entry. Nothing changes until one is chosen. */
export function PhotoOffer({ photo: { takenAt, position }, entry, onChange, onDismiss }) {
  const { t } = useTranslation();
  const { takenText } = usePhotoActions();
  const vault = useVault();
  const act = useAction();
  const today = useToday();
  const [isPlaceUsed, setIsPlaceUsed] = useState(false);

  const isOtherMoment =
    takenAt && Math.abs(minutesBetween(takenAt, wallClock(entry.day, entry.time))) > SAME_MOMENT_MINUTES;
  // A camera whose clock is wrong must not date an entry ahead.
  const moment = isOtherMoment && dayOf(takenAt) <= today && { day: dayOf(takenAt), time: timeOf(takenAt) };
  const hasPlace = position && !isPlaceUsed;
  if (!moment && !hasPlace) return null;

  async function takePlace() {
    onChange({ placeId: (await savePlace(vault, position)).result });
    setIsPlaceUsed(true);
  }

  return (
    <Notice
      icon={CalendarClock}
      message={moment ? takenText(takenAt) : t('photos.offer.hasPlace')}
      actions={[
        moment && { label: t('photos.offer.useDate'), onPress: () => onChange(moment) },
        hasPlace && { label: t('photos.offer.usePlace'), onPress: () => act(takePlace) },
        { label: t('photos.offer.decline'), onPress: onDismiss },
      ].filter(Boolean)}
    />
  );
}
