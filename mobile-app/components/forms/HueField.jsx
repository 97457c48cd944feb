import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HUES } from '../../constants/theme.js';
import { makeStyles, useLook } from '../../context/LookProvider.jsx';
import { Glyph } from '../basics/Glyph.jsx';
import { Row } from '../basics/Stack.jsx';
import { Tappable } from '../basics/Tappable.jsx';
import { Labelled } from './Labelled.jsx';

/** Picks the name of one of the theme's hues. */
export function HueField({ label, hideLabel, value, onChange, hues = HUES }) {
  const styles = useStyles();
  const { colors } = useLook();
  const { t } = useTranslation();
  return (
    <Labelled label={!hideLabel && label}>
      <Row role="radiogroup" aria-label={label} wrap gap="none" style={styles.swatches}>
        {hues.map((hue) => (
          <Tappable
            key={hue}
            role="radio"
            aria-checked={hue === value}
            label={t(`common.hues.${hue}`)}
            onPress={() => onChange(hue)}
            style={styles.target}
          >
            <View style={[styles.swatch, { backgroundColor: colors.hues[hue] }]}>
              {hue === value && <Glyph icon={Check} size={18} tone="surface" />}
            </View>
          </Tappable>
        ))}
      </Row>
    </Labelled>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  swatches: { marginHorizontal: -6 },
  target: { padding: 6 },
  swatch: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
}));
