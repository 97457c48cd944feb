import Captions from 'lucide-react-native/icons/captions';
import Share from 'lucide-react-native/icons/share';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useAction, useDevice, useDialogs, useFormats, useVault } from '../../../hooks/index.js';
import { dayOf, timeOf } from '../../../utils/dates/index.js';
import { captionPhoto, chooseCover, removePhoto, sharePicture } from '../services/index.js';

const LONGEST_CAPTION = 500;

export function usePhotoActions() {
  const { t } = useTranslation();
  const vault = useVault();
  const device = useDevice();
  const dialogs = useDialogs();
  const formats = useFormats();
  const act = useAction();

  const share = ({ mediaId }) => act(() => sharePicture({ ...device, vault }, mediaId));

  const caption = (photo) =>
    dialogs.askText({
      title: t(photo.caption ? 'photos.caption.edit' : 'photos.caption.add'),
      label: t('photos.caption.label'),
      value: photo.caption,
      optional: true,
      multiline: true,
      maxLength: LONGEST_CAPTION,
      submit: (text) => captionPhoto(vault, photo, text),
    });

  const takenText = (moment) =>
    t('photos.offer.takenOn', {
      day: formats.day(dayOf(moment), 'mediumWithYear'),
      time: formats.time(timeOf(moment)),
    });

  const openMenu = (photo, moreActions = []) =>
    dialogs.menu({
      title: photo.caption || t('photos.photo'),
      message: photo.takenAt && takenText(photo.takenAt),
      actions: [
        {
          label: t(photo.caption ? 'photos.caption.edit' : 'photos.caption.add'),
          icon: Captions,
          onPress: () => caption(photo),
        },
        {
          label: t('photos.cover.choose'),
          icon: Star,
          onPress: () => act(() => chooseCover(vault, photo), t('photos.cover.chosen')),
        },
        ...moreActions,
        { label: t('photos.share'), detail: t('photos.shareDetail'), icon: Share, onPress: () => share(photo) },
        {
          label: t('photos.remove'),
          icon: Trash,
          danger: true,
          onPress: () => act(() => removePhoto(vault, photo), t('photos.removed')),
        },
      ],
    });

  return { share, caption, takenText, openMenu };
}
