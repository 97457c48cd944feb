import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { AppText, Column, IconButton, Notice, ProgressTrack, Row } from '../../../components/index.js';
import { useErrorText } from '../../../hooks/index.js';
import { groupBy } from '../../../utils/collections.js';

/** Whatever a `usePhotoAdder` has to say: its progress, and the files that failed. Put it in a Column. */
export function PhotoAdding({ adder }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  return (
    <>
      {adder.running.map((batch) => (
        <BatchProgress key={batch.id} {...batch} />
      ))}
      {[...groupBy(adder.failures, ({ error }) => errorText(error))].map(([reason, files]) => (
        <Notice
          key={reason}
          tone="danger"
          title={t('photos.errors.notAdded', { names: files.map(({ name }) => name).join(', ') })}
          message={reason}
          actions={[{ label: t('photos.dismiss'), onPress: adder.dismissFailures }]}
        />
      ))}
    </>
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
