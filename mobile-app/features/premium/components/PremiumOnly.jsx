import Gem from 'lucide-react-native/icons/gem';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton, AppText, Glyph, Heading, HeroPanel, PageScroll, Rise, Row } from '../../../components/index.js';
import { makeStyles, usePerk, useScreens } from '../../../hooks/index.js';

/** A page's content for those who have the perk. Others see what it offers, over a still `preview` of it. */
export function PremiumOnly({ perk, preview, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const screens = useScreens();
  if (usePerk(perk)) return children;
  return (
    <PageScroll>
      <Rise>
        <HeroPanel>
          <Row>
            <Glyph icon={Gem} size={16} tone="onPrimary" />
            <AppText variant="label" tone="onPrimary">
              {t('premium.title')}
            </AppText>
          </Row>
          <Heading variant="title" tone="onPrimary">
            {t(`premium.perks.${perk}.title`)}
          </Heading>
          <AppText tone="onPrimary">{t(`premium.perks.${perk}.message`)}</AppText>
          <ActionButton
            variant="outline"
            label={t('premium.see')}
            onPress={() => screens.open('Premium')}
            style={styles.action}
          />
        </HeroPanel>
      </Rise>
      <Rise order={1}>
        <View aria-hidden inert style={styles.preview}>
          {preview}
        </View>
      </Rise>
    </PageScroll>
  );
}

const useStyles = makeStyles(({ space }) => ({
  action: { marginTop: space.sm },
  preview: { pointerEvents: 'none' },
}));
