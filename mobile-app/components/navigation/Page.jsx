import { DrawerActions, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../../constants/theme.js';
import { makeStyles } from '../../context/LookProvider.jsx';
import { useScreens } from '../../hooks/useScreens.js';
import { AppText } from '../basics/AppText.jsx';
import { IconButton } from '../basics/IconButton.jsx';
import { Row } from '../basics/Stack.jsx';
import { useIsInTab } from './useTabBarMetrics.js';

/**
 * Every screen's frame. The header has the drawer's button in a tab and Back elsewhere, then the
 * `title` and any `actions`. A `footer` stays at the foot of a pushed screen, above the keyboard.
 */
export function Page({ title, subtitle, actions, footer, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const screens = useScreens();
  const isInTab = useIsInTab();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        {isInTab ? (
          <IconButton
            icon={Menu}
            label={t('common.openMenu')}
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          />
        ) : (
          <IconButton icon={ArrowLeft} label={t('common.back')} onPress={screens.close} />
        )}
        <View style={styles.titles}>
          <AppText role="heading" aria-level={1} variant="title" numberOfLines={2}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" tone="faint" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </View>
        {actions && <Row style={styles.actions}>{actions}</Row>}
      </View>
      <View style={styles.content}>{children}</View>
      {footer && <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, space.md) }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors, largeText }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    flexWrap: largeText ? 'wrap' : 'nowrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  // Large titles need most of the line, so the actions move beneath them.
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: largeText ? 190 : 0 },
  actions: { marginLeft: 'auto' },
  content: { flex: 1 },
  footer: { gap: space.sm, paddingHorizontal: space.md, paddingTop: space.sm },
}));
