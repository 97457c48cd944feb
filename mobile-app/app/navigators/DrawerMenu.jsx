import { useDrawerStatus } from '@react-navigation/drawer';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Column, Dormant, LeafMark, ListRow, OpeningHeading, Row } from '../../components/index.js';
import { makeStyles, useContributions, useLook, useScreens } from '../../hooks/index.js';

export function DrawerMenu({ onLeave }) {
  return (
    <Dormant asleep={useDrawerStatus() !== 'open'}>
      <MenuContent onLeave={onLeave} />
    </Dormant>
  );
}

// The drawer renders with every move between screens.
const MenuContent = memo(function MenuContent({ onLeave }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useLook();
  const { top, bottom } = useSafeAreaInsets();
  const screens = useScreens();
  const items = useContributions('drawerItems');

  function open(screen) {
    onLeave();
    screens.open(screen);
  }

  return (
    <ScrollView role="navigation" style={{ marginTop: top }} contentContainerStyle={{ paddingBottom: bottom }}>
      <Row wrap style={styles.brand}>
        <View style={styles.mark}>
          <LeafMark size={34} color={colors.onPrimary} />
        </View>
        <Column gap="none" style={styles.name}>
          <OpeningHeading variant="title">{t('common.appName')}</OpeningHeading>
          <AppText variant="caption" tone="faint">
            {t('common.tagline')}
          </AppText>
        </Column>
      </Row>
      {items.map(({ screen, icon, labelKey }) => (
        <ListRow
          key={screen}
          icon={icon}
          title={t(labelKey)}
          trailing={null}
          onPress={() => open(screen)}
          style={styles.item}
        />
      ))}
    </ScrollView>
  );
});

const useStyles = makeStyles(({ colors, radius, sizes, space }) => ({
  brand: { gap: 12, padding: space.lg },
  name: { maxWidth: '100%' },
  mark: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.primary,
  },
  item: { paddingHorizontal: space.lg },
}));
