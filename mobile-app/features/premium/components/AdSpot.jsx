import Gem from 'lucide-react-native/icons/gem';
import { useTranslation } from 'react-i18next';

import { AppText, Column, IconDisc, Panel, Row } from '../../../components/index.js';
import { makeStyles, useDevice, useLook, usePerk, useScreens, useToday } from '../../../hooks/index.js';

/** One labelled card at the foot of a tab's list. Never put it in an editor. */
export function AdSpot({ list }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { largeText } = useLook();
  const screens = useScreens();
  const card = useDevice().ads.cardFor(list, useToday());
  if (usePerk('noAds') || !card) return null;
  return (
    <Panel onPress={() => screens.open(card.screen)} style={styles.card}>
      <Row gap="md">
        {!largeText && <IconDisc icon={Gem} size={40} />}
        <Column gap="none" grow>
          <AppText variant="badge" tone="accent">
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

const useStyles = makeStyles(({ colors, space }) => ({
  card: { marginTop: space.md, borderColor: colors.tint, backgroundColor: colors.tint },
}));
