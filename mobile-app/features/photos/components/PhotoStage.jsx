import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Column, FootBar, OpeningHeading } from '../../../components/index.js';
import { withAlpha } from '../../../constants/theme.js';
import { makeStyles, useFrame, useIsOnScreen, useLook, useScreens } from '../../../hooks/index.js';
import { useStageGestures } from '../hooks/useStageGestures.js';
import { StageButton } from './StageButton.jsx';
import { StagePage } from './StagePage.jsx';

/** A whole screen of photos on black. A tap hides the `title`, `actions` and `footer` that lie over them. */
export function PhotoStage({ photos, index = 0, onTurn, title, subtitle, actions, footer }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, space } = useLook();
  const { width, height } = useFrame();
  const insets = useSafeAreaInsets();
  const { close } = useScreens();
  const [isBare, setIsBare] = useState(false);
  const [measuredAspect, setMeasuredAspect] = useState(1);
  const { gesture, page, view } = useStageGestures({
    index,
    count: photos.length,
    aspect: photos[index].aspect ?? measuredAspect,
    frame: { width, height },
    onTurn,
    onTap: () => setIsBare((was) => !was),
    onClose: close,
  });
  const shade = [withAlpha(colors.stage, 0.8), withAlpha(colors.stage, 0.6), withAlpha(colors.stage, 0)];

  return (
    <View style={styles.stage}>
      {useIsOnScreen() && <StatusBar style="light" />}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.pages}>
          {[index - 1, index, index + 1]
            .filter((place) => photos[place])
            .map((place) => (
              <StagePage
                key={place}
                photo={photos[place]}
                place={place}
                page={page}
                view={place === index ? view : null}
                onAspect={setMeasuredAspect}
              />
            ))}
        </View>
      </GestureDetector>
      {!isBare && (
        <LinearGradient colors={shade} style={[styles.bar, styles.header, { paddingTop: insets.top + space.sm }]}>
          <StageButton icon={ArrowLeft} label={t('common.back')} onPress={close} />
          <Column gap="none" grow>
            <OpeningHeading level={1} variant="strong" tone="onPrimary" numberOfLines={2}>
              {title}
            </OpeningHeading>
            {Boolean(subtitle) && (
              <AppText variant="caption" tone="onPrimary" tabular>
                {subtitle}
              </AppText>
            )}
          </Column>
          {actions}
        </LinearGradient>
      )}
      {!isBare && footer && (
        <LinearGradient colors={[...shade].reverse()} style={[styles.bar, styles.footer]}>
          <FootBar style={[styles.foot, { paddingBottom: insets.bottom + space.md }]}>{footer}</FootBar>
        </LinearGradient>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  stage: { flex: 1, backgroundColor: colors.stage },
  pages: { flex: 1, overflow: 'hidden' },
  bar: { position: 'absolute', left: 0, right: 0, gap: 10, paddingHorizontal: space.md, pointerEvents: 'box-none' },
  header: { top: 0, flexDirection: 'row', alignItems: 'center', paddingBottom: space.xl },
  footer: { bottom: 0, paddingTop: space.xl },
  foot: { gap: 10, pointerEvents: 'box-none' },
}));
