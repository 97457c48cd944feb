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
export function HueField({ label, value, onChange }) {
  const styles = useStyles();
  const { colors } = useLook();
  const { t } = useTranslation();
  return (
    <Labelled label={label}>
      <Row role="radiogroup" aria-label={label} wrap gap="none" style={styles.swatches}>
        {HUES.map((hue) => (
          <Tappable
            key={hue}
            role="radio"
            aria-checked={hue === value}
            label={t(`common.hues.${hue}`)}
            onPress={() => onChange(hue)}
            style={[styles.target, hue === value && { borderColor: colors.hues[hue] }]}
          >
            <View style={[styles.swatch, { backgroundColor: colors.fills[hue] }]}>
              {hue === value && <Glyph icon={Check} size={18} tone="onPrimary" />}
            </View>
          </Tappable>
        ))}
      </Row>
    </Labelled>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  swatches: { marginHorizontal: -6 },
  target: { padding: 4, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.full },
  swatch: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
}));
