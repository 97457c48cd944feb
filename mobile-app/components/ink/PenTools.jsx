import Eraser from 'lucide-react-native/icons/eraser';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Pen from 'lucide-react-native/icons/pen';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { makeStyles, useLook } from '../../context/LookProvider.jsx';
import { paintOf, PEN_COLORS, PEN_SIZES } from '../../utils/ink/index.js';
import { Glyph } from '../basics/Glyph.jsx';
import { Row } from '../basics/Stack.jsx';
import { Tappable } from '../basics/Tappable.jsx';

const TOOL_ICONS = { pen: Pen, highlighter: Highlighter, eraser: Eraser };
const SAMPLE_HEIGHTS = { fine: 2, medium: 5, broad: 9 };

/**
 * Picks the tool, its size and its colour. `pen` starts as FIRST_PEN, `colors` are those that the
 * canvas draws in, and `tools` and `sizes` may name fewer, or none.
 */
export function PenTools({ pen, onChange, colors, tools = Object.keys(TOOL_ICONS), sizes = PEN_SIZES }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const look = useLook();
  const isErasing = pen.tool === 'eraser';
  const tool = isErasing ? 'pen' : pen.tool;
  const setNib = (change) => onChange({ ...pen, tool, [tool]: { ...pen[tool], ...change } });

  return (
    <Row wrap spread gap="xs" style={tools.length === 0 && styles.centered}>
      <Choices
        label={t('ink.tool')}
        options={tools}
        value={pen.tool}
        labelOf={(name) => t(`ink.tools.${name}`)}
        onChange={(name) => onChange({ ...pen, tool: name })}
        draw={(name, isChosen) => <Glyph icon={TOOL_ICONS[name]} tone={isChosen ? 'accent' : 'secondary'} />}
      />
      <Choices
        label={t('ink.size')}
        options={sizes}
        value={isErasing ? null : pen[tool].size}
        labelOf={(size) => t(`ink.sizes.${size}`)}
        onChange={(size) => setNib({ size })}
        draw={(size) => <View style={[styles.sample, { height: SAMPLE_HEIGHTS[size] }]} />}
      />
      <Choices
        label={t('ink.color')}
        options={PEN_COLORS[tool]}
        value={isErasing ? null : pen[tool].color}
        labelOf={(color) => t(color === 'ink' ? 'ink.plain' : `common.hues.${color}`)}
        onChange={(color) => setNib({ color })}
        draw={(color) => (
          <View
            style={[
              styles.swatch,
              color === 'ink' && styles.ringed,
              { backgroundColor: paintOf({ tool, color }, colors ?? look.colors).fill },
            ]}
          />
        )}
        style={styles.colors}
      />
    </Row>
  );
}

function Choices({ label, options, value, labelOf, onChange, draw, style }) {
  const styles = useStyles();
  if (options.length === 0) return null;
  return (
    <Row role="radiogroup" aria-label={label} gap="none" spread style={style}>
      {options.map((option) => (
        <Tappable
          key={option}
          role="radio"
          aria-checked={option === value}
          label={labelOf(option)}
          onPress={() => onChange(option)}
          style={[styles.choice, option === value && styles.chosen]}
        >
          {draw(option, option === value)}
        </Tappable>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes }) => ({
  choice: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  chosen: { backgroundColor: colors.tint, borderWidth: 1, borderColor: colors.brand },
  centered: { justifyContent: 'center' },
  colors: { flexGrow: 1 },
  // On white paper the plain ink stays black in the dark theme too.
  ringed: { borderColor: colors.secondary },
  sample: { width: 22, borderRadius: radius.full, backgroundColor: colors.secondary },
  swatch: { width: 26, height: 26, borderRadius: radius.full, borderWidth: 1.5, borderColor: colors.outline },
}));
