import { Fragment } from 'react';
import { Text, View } from 'react-native';

import { AppText, Column, IconDisc } from '../../../../components/index.js';
import { makeStyles, useLook } from '../../../../hooks/index.js';
export const MARK_SIZE = 32;

// It clings to the fact before it, so that no line begins with it.
const DOT = '\u00A0· ';

/** A row's title, over one line of `facts`, each `{ text, color? }`. */
export function RowWords({ title, facts, isDone, isOver }) {
  const styles = useRowStyles();
  const { largeText } = useLook();
  return (
    <Column gap="none" grow>
      <AppText
        tone={isDone || isOver ? 'faint' : 'text'}
        numberOfLines={largeText ? 4 : 2}
        style={isDone && styles.done}
      >
        {title}
      </AppText>
      {facts.length > 0 && (
        <AppText variant="caption" tone="faint" tabular numberOfLines={largeText ? 3 : 1} style={styles.facts}>
          {facts.map(({ text, color }, index) => (
            <Fragment key={index}>
              {index > 0 && DOT}
              {color ? <Text style={{ color }}>{text}</Text> : text}
            </Fragment>
          ))}
        </AppText>
      )}
    </Column>
  );
}

/** A row that only tells: a holiday, or that the day is clear. */
export function StillRow({ icon, color, title, detail }) {
  const styles = useRowStyles();
  return (
    <View style={styles.row}>
      <View style={styles.mark}>
        <IconDisc icon={icon} size={MARK_SIZE} color={color} />
      </View>
      <View style={styles.body}>
        <RowWords title={title} facts={[{ text: detail }]} />
      </View>
    </View>
  );
}

export const useRowStyles = makeStyles(({ colors, largeText, radius, sizes, space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingLeft: space.sm },
  mark: { width: sizes.touch, alignItems: 'center' },
  body: {
    flex: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingRight: space.md,
  },
  done: { textDecorationLine: 'line-through' },
  facts: { marginTop: 1 },
  now: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.tint,
  },
  signs: { flexDirection: largeText ? 'column' : 'row', alignItems: 'center', gap: 6 },
}));
