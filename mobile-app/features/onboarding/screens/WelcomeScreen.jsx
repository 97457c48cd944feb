import Archive from 'lucide-react-native/icons/archive';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton, CoverPage, Points, Row } from '../../../components/index.js';
import { useScreens } from '../../../hooks/index.js';
import { TabsHalo } from '../components/TabsHalo.jsx';

const PROMISES = { local: Smartphone, encrypted: KeyRound, backups: Archive };

/** The first launch. `onStart({ firstScreen? })` goes on with an empty vault. */
export function WelcomeScreen({ onStart }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const points = Object.entries(PROMISES).map(([name, icon]) => ({
    icon,
    title: t(`onboarding.promises.${name}.title`),
    message: t(`onboarding.promises.${name}.message`),
  }));
  return (
    <CoverPage
      halo={<TabsHalo />}
      title={t('onboarding.title')}
      message={t('onboarding.message')}
      footer={
        <>
          <ActionButton label={t('onboarding.start')} onPress={() => onStart({})} />
          <Row wrap gap="none" style={styles.waysBack}>
            <ActionButton variant="plain" compact label={t('backup.restore')} onPress={() => screens.open('Restore')} />
            <ActionButton
              variant="plain"
              compact
              label={t('onboarding.signIn')}
              onPress={() => onStart({ firstScreen: 'Sync' })}
            />
          </Row>
        </>
      }
    >
      <Points points={points} />
    </CoverPage>
  );
}

const styles = StyleSheet.create({ waysBack: { justifyContent: 'center' } });
