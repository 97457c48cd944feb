import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { ActionButton, CoverPage, Notice } from '../../../components/index.js';
import { useDialogs, useJob } from '../../../hooks/index.js';

/** There is data here, and no key to it. Nothing is removed until the person agrees. */
export function LostKeyScreen({ onRetry, onStartOver }) {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const job = useJob();

  async function startOver(restoring) {
    const agreed = await confirm({
      title: t('onboarding.lostKey.confirmTitle'),
      message: t('onboarding.lostKey.confirmMessage'),
      confirmLabel: t('onboarding.lostKey.confirm'),
      danger: true,
    });
    if (agreed) job.run(() => onStartOver({ restoring }));
  }

  return (
    <CoverPage
      icon={KeyRound}
      title={t('onboarding.lostKey.title')}
      message={t('onboarding.lostKey.message')}
      footer={
        <>
          <ActionButton label={t('onboarding.restore')} busy={job.isRunning} onPress={() => startOver(true)} />
          <ActionButton variant="soft" label={t('onboarding.lostKey.fresh')} onPress={() => startOver(false)} />
          <ActionButton variant="plain" label={t('onboarding.lostKey.retry')} onPress={onRetry} />
        </>
      }
    >
      <Notice message={t('onboarding.lostKey.wayBack')} />
    </CoverPage>
  );
}
