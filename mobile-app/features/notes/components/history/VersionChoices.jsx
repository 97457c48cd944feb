import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import { ActionButton, Row } from '../../../../components/index.js';
import { useDevice, useJob, useScreens, useVault } from '../../../../hooks/index.js';
import { discardVersion, keepAsNewNote, restoreVersion } from '../../services/index.js';

export function VersionChoices({ version, note }) {
  const { t } = useTranslation();
  const vault = useVault();
  const job = useJob();
  const screens = useScreens();
  const { clock } = useDevice();

  const choosing = (service, doneKey) => async () => {
    const { ok } = await job.run(() => service(vault, version.id, clock.now()), t(doneKey));
    if (ok) screens.close();
  };
  const restore = choosing(restoreVersion, 'notes.history.restored');

  if (version.reason !== 'conflict') {
    return <ActionButton icon={RotateCcw} label={t('notes.history.restore')} onPress={restore} />;
  }
  return (
    <>
      {note && <ActionButton label={t('notes.conflict.use')} onPress={restore} />}
      <Row wrap spread gap="none">
        <ActionButton
          compact
          variant="plain"
          label={t('notes.conflict.keep')}
          onPress={choosing(keepAsNewNote, 'notes.conflict.kept')}
        />
        <ActionButton
          compact
          variant="plainDanger"
          label={t('notes.conflict.discard')}
          onPress={choosing(discardVersion, 'notes.conflict.discarded')}
        />
      </Row>
    </>
  );
}
