import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { ActionButton, CoverPage, Notice } from '../../../components/index.js';
import { useDialogs, useJob, useScreens } from '../../../hooks/index.js';
import { AppError } from '../../../utils/errors.js';

/** There is data here, and no key to it. Nothing is removed until the person agrees. */
export function LostKeyScreen({ onLookForKey, onStartOver }) {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const screens = useScreens();
  const job = useJob();

  async function startOver() {
    const agreed = await confirm({
      title: t('onboarding.lostKey.confirmTitle'),
      message: t('onboarding.lostKey.confirmMessage'),
      confirmLabel: t('onboarding.lostKey.confirm'),
      danger: true,
    });
    if (agreed) job.run(onStartOver);
  }

  async function lookForKey() {
    if (!(await onLookForKey())) throw new AppError('onboarding.lostKey.stillMissing');
  }

  const disabled = job.isRunning;
  return (
    <CoverPage
      icon={KeyRound}
      title={t('onboarding.lostKey.title')}
      message={t('onboarding.lostKey.message')}
      footer={
        <>
          <ActionButton label={t('backup.restore')} disabled={disabled} onPress={() => screens.open('Restore')} />
          <ActionButton variant="soft" label={t('onboarding.lostKey.fresh')} disabled={disabled} onPress={startOver} />
          <ActionButton variant="plain" label={t('onboarding.lostKey.retry')} onPress={() => job.run(lookForKey)} />
        </>
      }
    >
      <Notice message={t('onboarding.lostKey.wayBack')} />
    </CoverPage>
  );
}
