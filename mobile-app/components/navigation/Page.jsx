import { DrawerActions, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../../constants/theme.js';
import { FirstPaintProvider } from '../../context/FirstPaintProvider.jsx';
import { makeStyles } from '../../context/LookProvider.jsx';
import { useScreens } from '../../hooks/useScreens.js';
import { AppText } from '../basics/AppText.jsx';
import { OpeningHeading } from '../basics/Heading.jsx';
import { IconButton } from '../basics/IconButton.jsx';
import { Row } from '../basics/Stack.jsx';
import { FootBar } from '../feedback/FootBar.jsx';
import { AboveKeyboard } from '../keyboard/AboveKeyboard.jsx';
import { useHomeBarRoom } from '../keyboard/useKeyboardCover.js';
import { useIsInTab } from './useTabBarMetrics.js';

/**
 * Every screen's frame. The header has the drawer's button in a tab and Back elsewhere, then the
 * `title` and any `actions`. A `footer` stays at the foot of a pushed screen, above the keyboard.
 * A `quiet` title is one small line, for a screen whose content needs the room.
 */
export function Page({ title, subtitle, quiet, actions, footer, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const screens = useScreens();
  const isInTab = useIsInTab();
  return (
    <AboveKeyboard style={[styles.page, { paddingTop: insets.top }]}>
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
          <OpeningHeading level={1} variant={quiet ? 'heading' : 'title'} numberOfLines={quiet ? 1 : 2}>
            {title}
          </OpeningHeading>
          {Boolean(subtitle) && (
            <AppText variant="caption" tone="faint" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </View>
        {actions && <Row style={styles.actions}>{actions}</Row>}
      </View>
      <View style={styles.content}>
        <FirstPaintProvider>{children}</FirstPaintProvider>
      </View>
      {footer && <PageFoot>{footer}</PageFoot>}
    </AboveKeyboard>
  );
}

function PageFoot({ children }) {
  const styles = useStyles();
  return <FootBar style={[styles.footer, { paddingBottom: Math.max(useHomeBarRoom(), space.md) }]}>{children}</FootBar>;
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
