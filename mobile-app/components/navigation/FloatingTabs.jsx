import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { withAlpha } from '../../constants/theme.js';
import { makeStyles, useLook } from '../../context/LookProvider.jsx';
import { AppText } from '../basics/AppText.jsx';
import { Glyph } from '../basics/Glyph.jsx';
import { Tappable } from '../basics/Tappable.jsx';
import { useTabBarMetrics } from './useTabBarMetrics.js';

const LARGEST_SCALE_WITH_LABELS = 1.1;

/** The glass pill of tabs, with the "+" above its right end. */
export function FloatingTabs({ tabs, current, onSelect, onPlus }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, scheme, textScale } = useLook();
  const { barBottom, plusBottom } = useTabBarMetrics();
  const hasLabels = textScale <= LARGEST_SCALE_WITH_LABELS;
  return (
    <>
      <LinearGradient
        colors={[withAlpha(colors.background, 0), colors.background]}
        locations={[0, 0.8]}
        style={[styles.fade, { height: plusBottom }]}
      />
      <Tappable label={t('common.quickAdd')} onPress={onPlus} style={[styles.plus, { bottom: plusBottom }]}>
        <Glyph icon={Plus} size={24} tone="onPrimary" />
      </Tappable>
      <View style={[styles.bar, { bottom: barBottom }]}>
        <BlurView intensity={60} tint={scheme} style={styles.blur} />
        <View role="tablist" style={styles.tabs}>
          {tabs.map(({ name, icon, labelKey }) => {
            const isCurrent = name === current;
            const tone = isCurrent ? 'accent' : 'secondary';
            return (
              <Tappable
                key={name}
                role="tab"
                aria-selected={isCurrent}
                label={t(labelKey)}
                onPress={() => onSelect(name)}
                style={[styles.tab, isCurrent && styles.current]}
              >
                <Glyph icon={icon} size={hasLabels ? 20 : 24} tone={tone} />
                {hasLabels && (
                  <AppText variant="tab" tone={tone} numberOfLines={1}>
                    {t(labelKey)}
                  </AppText>
                )}
              </Tappable>
            );
          })}
        </View>
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors, shadow, sizes, space }) => {
  const round = { borderRadius: sizes.tabBar / 2 };
  const centered = { alignItems: 'center', justifyContent: 'center' };
  return {
    bar: {
      position: 'absolute',
      left: sizes.tabBarMargin,
      right: sizes.tabBarMargin,
      height: sizes.tabBar,
      ...round,
      ...shadow.lg,
    },
    fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
    blur: { position: 'absolute', inset: 0, overflow: 'hidden', ...round },
    tabs: {
      flex: 1,
      flexDirection: 'row',
      padding: 3,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.glass,
      ...round,
    },
    tab: { flexGrow: 1, minWidth: sizes.touch, paddingHorizontal: space.xs, gap: 1, ...centered, ...round },
    current: { backgroundColor: colors.tint },
    plus: {
      position: 'absolute',
      right: sizes.tabBarMargin,
      width: sizes.plus,
      height: sizes.plus,
      backgroundColor: colors.primary,
      ...centered,
      ...round,
      ...shadow.lg,
    },
  };
});
