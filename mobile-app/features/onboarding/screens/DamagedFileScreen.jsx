import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';

import { ActionButton, CoverPage, Notice } from '../../../components/index.js';
import { useDevice, useDialogs, useJob } from '../../../hooks/index.js';

/** SQLite cannot read its own file, so nothing can be restored into it. It stays until the person agrees. */
export function DamagedFileScreen({ onRestart }) {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const { database } = useDevice();
  const job = useJob();

  async function remove() {
    const agreed = await confirm({
      title: t('onboarding.damaged.confirmTitle'),
      message: t('onboarding.damaged.confirmMessage'),
      confirmLabel: t('onboarding.lostKey.confirm'),
      danger: true,
    });
    if (agreed) job.run(() => database.remove().then(() => onRestart()));
  }

  const disabled = job.isRunning;
  return (
    <CoverPage
      icon={FileX}
      title={t('onboarding.damaged.title')}
      message={t('onboarding.damaged.message')}
      footer={
        <>
          <ActionButton label={t('onboarding.damaged.remove')} disabled={disabled} onPress={remove} />
          <ActionButton variant="plain" label={t('common.tryAgain')} disabled={disabled} onPress={onRestart} />
        </>
      }
    >
      <Notice message={t('onboarding.damaged.wayBack')} />
    </CoverPage>
  );
}
