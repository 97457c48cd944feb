import { useDrawerStatus } from '@react-navigation/drawer';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AppText,
  Column,
  Dormant,
  Glyph,
  LeafMark,
  ListRow,
  OpeningHeading,
  Row,
  Tappable,
  useInputStyles,
} from '../../components/index.js';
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
  const inputStyles = useInputStyles();
  const { colors } = useLook();
  const { top, bottom } = useSafeAreaInsets();
  const screens = useScreens();
  const [search, ...items] = useContributions('drawerItems');

  function open(screen) {
    onLeave();
    screens.open(screen);
  }

  const renderItem = ({ screen, icon, labelKey }) => (
    <ListRow
      key={screen}
      icon={icon}
      title={t(labelKey)}
      trailing={null}
      onPress={() => open(screen)}
      style={styles.item}
    />
  );

  return (
    <ScrollView
      role="navigation"
      style={{ marginTop: top }}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}
    >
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
      <Tappable wide onPress={() => open(search.screen)} style={[inputStyles.box, styles.search]}>
        <Glyph icon={search.icon} size={18} tone="faint" />
        <AppText tone="faint">{t(search.labelKey)}</AppText>
      </Tappable>
      {items.filter(({ atFoot }) => !atFoot).map(renderItem)}
      <View style={styles.gap} />
      <View style={styles.foot}>{items.filter(({ atFoot }) => atFoot).map(renderItem)}</View>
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
  search: { marginHorizontal: space.lg, marginBottom: space.md },
  item: { paddingHorizontal: space.lg },
  gap: { flexGrow: 1, minHeight: space.sm },
  foot: { paddingVertical: space.sm, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
}));
