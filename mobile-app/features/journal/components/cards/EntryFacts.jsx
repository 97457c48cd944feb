import Hash from 'lucide-react-native/icons/hash';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import Star from 'lucide-react-native/icons/star';

import { AppText, Glyph, Row } from '../../../../components/index.js';
import { makeStyles, useFormats, useLook } from '../../../../hooks/index.js';
import { clockText, totalSeconds } from '../../../memos/model/index.js';
import { weatherIcon } from '../../../surroundings/index.js';
import { useTags } from '../../../tags/index.js';

/** The quiet line at the foot of a card. */
export function EntryFacts({ entry, place, showsYear }) {
  const styles = useStyles();
  const formats = useFormats();
  const { colors } = useLook();
  const tags = useTags().of(entry.tagIds);
  return (
    <Row wrap style={styles.facts}>
      {showsYear && <Fact text={formats.day(entry.day, 'shortWithYear')} />}
      <Fact text={formats.time(entry.time)} />
      {entry.starred && <Glyph icon={Star} size={13} color={colors.moods[3]} filled />}
      {Boolean(place) && <Fact icon={MapPin} text={place} />}
      {entry.weather?.tempC != null && (
        <Fact icon={weatherIcon(entry.weather.condition)} text={formats.temperature(entry.weather.tempC)} />
      )}
      {entry.memos.length > 0 && <Fact icon={Mic} text={clockText(totalSeconds(entry.memos))} />}
      {tags.length > 0 && <Fact icon={Hash} text={tags.map(({ name }) => name).join(', ')} />}
    </Row>
  );
}

function Fact({ icon, text }) {
  const styles = useStyles();
  return (
    <Row style={styles.fact}>
      {icon && <Glyph icon={icon} size={12} tone="faint" />}
      <AppText variant="caption" tone="faint" numberOfLines={1}>
        {text}
      </AppText>
    </Row>
  );
}

const useStyles = makeStyles(() => ({
  facts: { columnGap: 10, rowGap: 2 },
  fact: { maxWidth: '100%', gap: 3 },
}));
