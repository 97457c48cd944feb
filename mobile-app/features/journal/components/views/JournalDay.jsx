import { View } from 'react-native';

import { AppText, Tappable } from '../../../../components/index.js';
import { withAlpha } from '../../../../constants/theme.js';
import { makeStyles, useFormats, useLook, useToday } from '../../../../hooks/index.js';
import { dayParts } from '../../../../utils/dates/index.js';
import { Thumbnail } from '../../../photos/index.js';
import { MoodFace } from '../MoodFace.jsx';

const CORNER = 12;
const MARGIN = 3;

/** A day of the journal's calendar. A written one has a `mark`: `{ label, mood, thumbnailId }`. */
export function JournalDay({ day, mark, selected, ...props }) {
  const styles = useStyles();
  const formats = useFormats();
  const { largeText } = useLook();
  const plainTone = day === useToday() || mark ? 'accent' : 'secondary';
  return (
    <Tappable
      label={[formats.day(day, 'longWithYear'), mark?.label].filter(Boolean).join(', ')}
      aria-pressed={selected}
      style={styles.cell}
      {...props}
    >
      {selected && <View style={styles.ring} />}
      <View style={[styles.tile, mark && styles.written]}>
        {mark?.thumbnailId && (
          <Thumbnail mediaId={mark.thumbnailId} style={styles.cover}>
            <View style={[styles.cover, styles.shade]} />
          </Thumbnail>
        )}
        <AppText variant={largeText ? 'badge' : 'label'} tone={mark?.thumbnailId ? 'onPrimary' : plainTone} tabular>
          {dayParts(day).dayOfMonth}
        </AppText>
      </View>
      {mark?.mood && (
        <View style={styles.mood}>
          <MoodFace mood={mark.mood} size={16} />
        </View>
      )}
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  cell: { flex: 1 },
  ring: { position: 'absolute', inset: 0, borderRadius: CORNER + MARGIN, borderWidth: 2, borderColor: colors.accent },
  tile: { height: 42, margin: MARGIN, alignItems: 'center', justifyContent: 'center', borderRadius: CORNER },
  written: { backgroundColor: colors.tint },
  cover: { position: 'absolute', inset: 0, borderRadius: CORNER },
  shade: { backgroundColor: withAlpha(colors.stage, 0.38) },
  mood: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    padding: 1.5,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
}));
