import { Fragment } from 'react';
import { Text } from 'react-native';

import { fonts, withAlpha } from '../../constants/theme.js';
import { makeStyles } from '../../context/LookProvider.jsx';
import { AppText } from './AppText.jsx';

/** A search's snippet, `{ text, ranges }`, with its matches marked. Other props are AppText's. */
export function MatchedText({ text, ranges, ...props }) {
  const styles = useStyles();
  return (
    <AppText {...props}>
      {ranges.map(([start, end], index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.[1] ?? 0, start)}
          <Text style={styles.match}>{text.slice(start, end)}</Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.[1] ?? 0)}
    </AppText>
  );
}

const useStyles = makeStyles(({ colors, scheme }) => ({
  match: {
    fontFamily: fonts.semibold,
    color: colors.text,
    borderRadius: 3,
    backgroundColor: withAlpha(colors.brand, scheme === 'dark' ? 0.45 : 0.2),
  },
}));
