import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Column,
  IconButton,
  Notice,
  PermissionPrompt,
  ProgressTrack,
  Row,
  Sheet,
} from '../../../components/index.js';
import { useErrorText } from '../../../hooks/index.js';
import { groupBy } from '../../../utils/collections.js';
import { PhotoMosaic } from './PhotoMosaic.jsx';
import { PhotoOffer } from './PhotoOffer.jsx';

/** An entry's photos, with whatever its `usePhotoAdder` has to say. It takes no room if there is neither. */
export function EntryPhotos({ adder, ...props }) {
  const { t } = useTranslation();
  return (
    <>
      <PhotosAndNotices adder={adder} {...props} />
      <Sheet open={adder.isCameraRefused} title={t('photos.add.camera')} onClose={adder.dismissRefusal}>
        <PermissionPrompt name="camera" />
      </Sheet>
    </>
  );
}

function PhotosAndNotices({ adder, entry, onUseMoment, onUsePlace }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { running, failures } = adder;
  const offered = entry.photos.find(({ mediaId }) => mediaId === adder.offered?.mediaId);
  if (entry.photos.length + running.length + failures.length === 0) return null;

  return (
    <Column gap="sm">
      {entry.photos.length > 0 && <PhotoMosaic entryId={entry.id} photos={entry.photos} />}
      {running.map((batch) => (
        <BatchProgress key={batch.id} {...batch} />
      ))}
      {[...groupBy(failures, ({ error }) => errorText(error))].map(([reason, files]) => (
        <Notice
          key={reason}
          tone="danger"
          title={t('photos.errors.notAdded', { names: files.map(({ name }) => name).join(', ') })}
          message={reason}
          actions={[{ label: t('photos.dismiss'), onPress: adder.dismissFailures }]}
        />
      ))}
      {offered && (
        <PhotoOffer
          key={offered.mediaId}
          photo={offered}
          entry={entry}
          onUseMoment={onUseMoment}
          onUsePlace={onUsePlace}
          onDismiss={adder.dismissOffer}
        />
      )}
    </Column>
  );
}

function BatchProgress({ done, total, cancel }) {
  const { t } = useTranslation();
  const label = t('photos.add.progress', { number: done + 1, count: total });
  return (
    <Row>
      <Column gap="xs" grow>
        <AppText variant="small" tone="secondary" tabular>
          {label}
        </AppText>
        <ProgressTrack fraction={(done + 0.5) / total} label={label} />
      </Column>
      <IconButton variant="plain" icon={X} label={t('photos.add.stop')} onPress={cancel} />
    </Row>
  );
}
