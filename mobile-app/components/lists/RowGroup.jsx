import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { makeStyles } from '../../context/LookProvider.jsx';
import { AppText } from '../basics/AppText.jsx';
import { Heading } from '../basics/Heading.jsx';
import { Panel } from '../basics/Panel.jsx';
import { Column } from '../basics/Stack.jsx';

/** A few rows on one card, with an optional `title` above and `note` below. */
export function RowGroup({ title, note, children }) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {Boolean(title) && (
        <Heading variant="label" tone="secondary" style={styles.aside}>
          {title}
        </Heading>
      )}
      <Panel flush>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Panel>
      {Boolean(note) && (
        <AppText variant="caption" tone="faint" style={styles.aside}>
          {note}
        </AppText>
      )}
    </Column>
  );
}

/** One row's share of such a card, for a long list that renders its rows one by one. */
export function GroupedRow({ first, last, children }) {
  const styles = useStyles();
  return <View style={[styles.slice, first ? styles.first : styles.divided, last && styles.last]}>{children}</View>;
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  aside: { paddingHorizontal: space.sm },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  slice: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
}));
