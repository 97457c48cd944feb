import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { makeStyles } from '../../context/LookProvider.jsx';
import { Glyph } from '../basics/Glyph.jsx';

/** Shows whether a row is picked. The row itself is the checkbox. */
export function SelectionMark({ isSelected }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isSelected && styles.selected]}>
      {isSelected && <Glyph icon={Check} size={14} tone="onPrimary" />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.faint,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
