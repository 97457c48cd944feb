import Leaf from 'lucide-react-native/icons/leaf';
import { useTranslation } from 'react-i18next';

import { AppText, Column, IconDisc, Panel, Row } from '../../../components/index.js';
import { makeStyles, useDevice, usePerk, useScreens, useToday } from '../../../hooks/index.js';

/** One labelled card at the foot of a tab's list. Never put it in an editor. */
export function AdSpot({ list }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const screens = useScreens();
  const card = useDevice().ads.cardFor(list, useToday());
  if (usePerk('noAds') || !card) return null;
  return (
    <Panel onPress={() => screens.open(card.screen)} style={styles.card}>
      <Row gap="md">
        <IconDisc icon={Leaf} />
        <Column gap="none" grow>
          <AppText variant="badge" tone="faint">
            {t('premium.ad')}
          </AppText>
          <AppText variant="strong">{t(card.titleKey)}</AppText>
          <AppText variant="small" tone="secondary">
            {t(card.messageKey)}
          </AppText>
        </Column>
      </Row>
    </Panel>
  );
}

const useStyles = makeStyles(({ space }) => ({ card: { marginTop: space.md } }));
