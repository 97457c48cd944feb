import { StyleSheet } from 'react-native';

import { ChipRow, Column } from '../../../../components/index.js';
import { space } from '../../../../constants/theme.js';
import { EntryPhotos } from '../../../photos/index.js';
import { MomentChips } from './MomentChips.jsx';
import { MoodPicker } from './MoodPicker.jsx';
import { PlaceChip } from './PlaceChip.jsx';

/** When, where and how it felt, then the photos. It is kept short, to leave room above a keyboard. */
export function AboveText({ entry, photoAdder, onChange }) {
  return (
    <Column gap="xs" style={styles.above}>
      <ChipRow scroll>
        <MomentChips entry={entry} onChange={onChange} />
        <PlaceChip value={entry.placeId} onChange={(placeId) => onChange({ placeId })} />
      </ChipRow>
      <Column style={styles.blocks}>
        <MoodPicker value={entry.mood} onChange={(mood) => onChange({ mood })} />
        <EntryPhotos adder={photoAdder} entry={entry} onChange={onChange} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ above: { paddingBottom: space.sm }, blocks: { gap: 10 } });
