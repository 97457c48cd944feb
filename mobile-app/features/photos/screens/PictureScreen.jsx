import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { PhotoStage } from '../components/PhotoStage.jsx';
import { StageButton } from '../components/StageButton.jsx';
import { usePhotoActions } from '../hooks/usePhotoActions.js';

/** One picture that is not an entry's, such as a receipt. Params: `title`, and `media` as for `Thumbnail`. */
export function PictureScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { share } = usePhotoActions();
  const picture = { mediaId: params.media, caption: params.title };
  return (
    <PhotoStage
      photos={[picture]}
      title={params.title}
      actions={<StageButton icon={Share} label={t('photos.share')} onPress={() => share(picture)} />}
    />
  );
}
