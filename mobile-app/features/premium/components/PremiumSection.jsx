import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Gem from 'lucide-react-native/icons/gem';
import { useTranslation } from 'react-i18next';

import { AppText, Column, Glyph, HeroPanel, IconDisc, Row, Tappable } from '../../../components/index.js';
import { makeStyles, useLook, useScreens, useSetting } from '../../../hooks/index.js';
import { premiumSetting } from '../../../services/premium/index.js';

export function PremiumSection() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, largeText } = useLook();
  const screens = useScreens();
  const [isPremium] = useSetting(premiumSetting);
  return (
    <Tappable wide onPress={() => screens.open('Premium')}>
      <HeroPanel style={styles.banner}>
        <Row style={styles.line}>
          {!largeText && <IconDisc icon={isPremium ? BadgeCheck : Gem} color={colors.onPrimary} size={44} />}
          <Column gap="none" grow>
            <AppText variant="heading" tone="onPrimary">
              {t('premium.fullName')}
            </AppText>
            <AppText variant="small" tone="onPrimary">
              {t(isPremium ? 'premium.ownedTitle' : 'premium.buyOrRestore')}
            </AppText>
          </Column>
          <Glyph icon={ChevronRight} size={18} tone="onPrimary" />
        </Row>
      </HeroPanel>
    </Tappable>
  );
}

const useStyles = makeStyles(({ space }) => ({
  banner: { paddingHorizontal: space.md, paddingVertical: 20 },
  line: { gap: 12 },
}));
