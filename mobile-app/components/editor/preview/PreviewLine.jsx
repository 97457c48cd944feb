import { createContext, useContext } from 'react';
import { Platform, Text } from 'react-native';

import { fonts, palettes, withAlpha } from '../../../constants/theme.js';
import { makeStyles } from '../../../context/LookProvider.jsx';
import { AppText } from '../../basics/AppText.jsx';

export const PlaceholderLabels = createContext(undefined);

function wordsOf({ type, text, attrs }, labels) {
  if (type === 'hardBreak') return '\n';
  if (type === 'placeholder') return `\u00a0${labels?.[attrs.name] ?? attrs.name}\u00a0`;
  return text ?? attrs?.title;
}

/** The words of one paragraph, heading or code block, with their marks. */
export function PreviewLine({ node, variant, isCode, style }) {
  const styles = useStyles();
  const labels = useContext(PlaceholderLabels);
  return (
    <AppText variant={variant} style={[isCode && styles.code, style]}>
      {node.content?.map((piece, index) => (
        <Text key={index} style={[styles[piece.type], piece.marks?.map(({ type }) => styles[type])]}>
          {wordsOf(piece, labels)}
        </Text>
      ))}
    </AppText>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bold: { fontFamily: fonts.bold },
  italic: { fontStyle: 'italic' },
  strike: { textDecorationLine: 'line-through' },
  highlight: { backgroundColor: withAlpha(palettes.dark.hues.amber, 0.32) },
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
  link: { color: colors.accent, textDecorationLine: 'underline' },
  wikilink: { color: colors.accent, fontFamily: fonts.semibold },
  placeholder: { color: colors.accent, fontFamily: fonts.semibold, backgroundColor: colors.tint },
}));
