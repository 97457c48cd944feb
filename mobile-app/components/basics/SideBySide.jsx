import { Children } from 'react';
import { View } from 'react-native';

import { makeStyles } from '../../context/LookProvider.jsx';

/** Inputs, buttons or cards in equal columns, which stack when the phone is narrow or text is large. */
export function SideBySide({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ textScale }) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: 150 * textScale },
}));
