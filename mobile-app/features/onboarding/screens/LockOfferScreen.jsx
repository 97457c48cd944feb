import CircleCheck from 'lucide-react-native/icons/circle-check';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';

import { ActionButton, CoverPage, Notice } from '../../../components/index.js';
import { useBackButton, useJob } from '../../../hooks/index.js';
import { useTallyWords } from '../../backup/index.js';
import { useTurnLockOn } from '../../lock/index.js';

/** The last step of every way in. After a restore, `restored` holds the backup's counts. */
export function LockOfferScreen({ restored, onBack, onDone }) {
  const { t } = useTranslation();
  const tallyWords = useTallyWords();
  const turnLockOn = useTurnLockOn();
  const job = useJob();
  const finish = (withLock) => job.run(async () => (!withLock || (await turnLockOn())) && onDone());
  useBackButton(!job.isRunning, onBack);
  return (
    <CoverPage
      icon={ScanFace}
      title={t('onboarding.lock.title')}
      message={t('onboarding.lock.message')}
      footer={
        <>
          <ActionButton label={t('onboarding.lock.turnOn')} disabled={job.isRunning} onPress={() => finish(true)} />
          <ActionButton
            variant="plain"
            label={t('common.notNow')}
            disabled={job.isRunning}
            onPress={() => finish(false)}
          />
        </>
      }
    >
      {restored && (
        <Notice tone="success" icon={CircleCheck} title={t('backup.import.restored')} message={tallyWords(restored)} />
      )}
    </CoverPage>
  );
}
