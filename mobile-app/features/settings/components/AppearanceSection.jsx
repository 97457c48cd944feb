import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, RowGroup, Tappable } from '../../../components/index.js';
import { useSchemeChoice } from '../../../context/LookProvider.jsx';
import { makeStyles, useAction } from '../../../hooks/index.js';
import { ThemePicture } from './ThemePicture.jsx';

const SCHEMES = ['system', 'light', 'dark'];

export function AppearanceSection() {
  const styles = useStyles();
  const { t } = useTranslation();
  const act = useAction();
  const [chosen, choose] = useSchemeChoice();

  const renderOption = (scheme) => (
    <Tappable
      key={scheme}
      role="radio"
      aria-checked={scheme === chosen}
      onPress={() => act(() => choose(scheme))}
      style={styles.option}
    >
      <View style={[styles.ring, scheme === chosen && styles.chosen]}>
        <ThemePicture scheme={scheme} />
      </View>
      <AppText variant={scheme === chosen ? 'badge' : 'caption'} tone={scheme === chosen ? 'accent' : 'secondary'}>
        {t(`settings.schemes.${scheme}`)}
      </AppText>
    </Tappable>
  );

  return (
    <RowGroup title={t('settings.theme')}>
      <View role="radiogroup" aria-label={t('settings.theme')} style={styles.options}>
        {SCHEMES.map(renderOption)}
      </View>
    </RowGroup>
  );
}

const useStyles = makeStyles(({ colors, largeText, radius, space }) => ({
  options: { flexDirection: largeText ? 'column' : 'row', rowGap: space.sm, padding: 12 },
  option: largeText
    ? { flexDirection: 'row', alignItems: 'center', gap: 12 }
    : { flex: 1, alignItems: 'center', gap: space.xs },
  ring: { padding: 2, borderWidth: 2, borderRadius: radius.md, borderColor: colors.surface },
  chosen: { borderColor: colors.accent },
}));
