import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/index.js';
import { useAction, useDialogs, useScreens, useVault } from '../../../hooks/index.js';
import { useDamageWords } from '../hooks/useDamageWords.js';

/** What would not open, and the ways to be rid of the trouble. `incompleteFiles` comes from a check. */
export function DamageNotice({ incompleteFiles }) {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const vault = useVault();
  const screens = useScreens();
  const act = useAction();
  const damageWords = useDamageWords();
  const restore = { label: t('backup.import.title'), onPress: () => screens.replace('ImportBackup') };

  async function discard() {
    const isSure = await confirm({
      title: t('settings.damage.discardTitle'),
      message: t('settings.damage.discardMessage'),
      confirmLabel: t('settings.damage.discard'),
      danger: true,
    });
    if (isSure) await act(vault.damage.discard, t('settings.damage.discarded'));
  }

  return (
    <>
      {damageWords && (
        <Notice
          tone="warning"
          title={damageWords}
          message={t('settings.damage.message')}
          actions={[restore, { label: t('settings.damage.discard'), variant: 'plainDanger', onPress: discard }]}
        />
      )}
      {incompleteFiles > 0 && (
        <Notice
          tone="warning"
          title={t('settings.damage.files', { count: incompleteFiles })}
          message={t('settings.damage.filesMessage')}
          actions={[restore]}
        />
      )}
    </>
  );
}
