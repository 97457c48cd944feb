import { StyleSheet } from 'react-native';
import { G, Path, Svg, Text } from 'react-native-svg';

import { fonts } from '../../../constants/theme.js';
import { shownMatrix, shownSize, textTransform } from '../model/geometry.js';
import { layOutText, outlineOf, paintOfShape } from '../model/marks.js';

// In ems. Near enough to wrap text that is too small to read.
const USUAL_LETTER = 0.5;
const measure = (text) => text.length * USUAL_LETTER;

function PreviewShape({ shape, sheet }) {
  const paint = paintOfShape(shape);
  if (shape.kind !== 'text') return <Path d={outlineOf(shape)} {...paint} />;
  const type = { fontFamily: fonts.regular, fontSize: shape.size };
  return layOutText(shape, { sheet, measure }).lines.map(({ text, start }, index) => (
    <Text key={index} transform={textTransform(start, shape.angle)} {...type} {...paint}>
      {text}
    </Text>
  ));
}

/** A page's annotations, to lay over its thumbnail. */
export function MarksPreview({ marks, sheet }) {
  const { width, height } = shownSize(sheet);
  return (
    <Svg aria-hidden viewBox={`0 0 ${width} ${height}`} style={styles.layer}>
      <G transform={`matrix(${shownMatrix(sheet)})`}>
        {marks.map(({ id, shape }) => (
          <PreviewShape key={id} shape={shape} sheet={sheet} />
        ))}
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
