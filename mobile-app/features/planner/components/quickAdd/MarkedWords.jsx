import { Fragment } from 'react';
import { Text } from 'react-native';

import { palettes, withAlpha } from '../../../../constants/theme.js';
import { makeStyles } from '../../../../hooks/index.js';
import { FIELD_LOOKS } from './fieldLooks.js';

/** A sentence with its understood phrases highlighted, to go inside a text. */
export function MarkedWords({ text, spans }) {
  const styles = useStyles();
  return (
    <>
      {spans.map(({ field, start, end }, index) => (
        <Fragment key={start}>
          {text.slice(spans[index - 1]?.end ?? 0, start)}
          <Text style={styles[field]}>{text.slice(start, end)}</Text>
        </Fragment>
      ))}
      {text.slice(spans.at(-1)?.end ?? 0)}
    </>
  );
}

const useStyles = makeStyles(() =>
  Object.fromEntries(
    Object.entries(FIELD_LOOKS).map(([field, { hue }]) => {
      // The bright hues make the cleaner highlighter in both schemes.
      const wash = withAlpha(palettes.dark.hues[hue], 0.28);
      // A shadow widens the highlight, where padding would move the letters.
      return [field, { backgroundColor: wash, borderRadius: 5, boxShadow: `0px 0px 0px 1.5px ${wash}` }];
    }),
  ),
);
