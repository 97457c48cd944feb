import { StyleSheet, View } from 'react-native';

import { RowGroup, SectionTitle } from '../../../components/index.js';

/** A heading over a card of rows. Other props go to SectionTitle. */
export function Section({ note, children, ...heading }) {
  return (
    <View style={styles.section}>
      <SectionTitle {...heading} />
      <RowGroup note={note}>{children}</RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 10, marginTop: 6 } });
