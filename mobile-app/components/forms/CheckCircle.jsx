import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { makeStyles, useLook } from '../../context/LookProvider.jsx';
import { Glyph } from '../basics/Glyph.jsx';
import { Tappable } from '../basics/Tappable.jsx';

/** A round checkbox. `label` is only spoken. */
export function CheckCircle({ label, value, onChange, color }) {
  const styles = useStyles();
  const { colors } = useLook();
  const ink = color ?? (value ? colors.accent : colors.faint);
  return (
    <Tappable role="checkbox" aria-checked={value} label={label} onPress={() => onChange(!value)} style={styles.target}>
      <View style={[styles.ring, { borderColor: ink }, value && { backgroundColor: ink }]}>
        {value && <Glyph icon={Check} size={16} tone="surface" />}
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles(({ radius, sizes }) => ({
  target: { width: sizes.touch, height: sizes.touch, alignItems: 'center', justifyContent: 'center' },
  ring: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 2,
  },
}));
