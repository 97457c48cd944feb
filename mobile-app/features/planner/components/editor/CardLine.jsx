import { StyleSheet, View } from 'react-native';

import { GrowingInput, Labelled } from '../../../../components/index.js';
import { makeStyles, useLook } from '../../../../hooks/index.js';

const PADDING = 13;

/** A line of the editor's card: a `mark`, words to type, and any `button`. Other props go to the input. */
export function CardLine({ mark, button, isFirst, label, error, variant = 'body', ...props }) {
  const styles = useStyles();
  const { type } = useLook();
  const firstLine = { height: type[variant].lineHeight + 2 * PADDING };
  return (
    <View style={[styles.line, !isFirst && styles.divided]}>
      <View style={[styles.side, firstLine]}>{mark}</View>
      <Labelled error={error} style={[styles.words, !button && styles.toEdge, error && styles.invalid]}>
        <GrowingInput
          label={label}
          placeholder={label}
          aria-invalid={Boolean(error)}
          variant={variant}
          paddingVertical={PADDING}
          {...props}
        />
      </Labelled>
      {button && <View style={[styles.side, firstLine]}>{button}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ colors, sizes, space }) => ({
  line: { flexDirection: 'row', paddingHorizontal: space.xs },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  side: { width: sizes.touch, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1, gap: 0, paddingLeft: 2 },
  toEdge: { paddingRight: 12 },
  invalid: { paddingBottom: space.sm },
}));
