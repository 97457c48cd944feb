import AArrowDown from 'lucide-react-native/icons/a-arrow-down';
import AArrowUp from 'lucide-react-native/icons/a-arrow-up';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Eraser from 'lucide-react-native/icons/eraser';
import Highlighter from 'lucide-react-native/icons/highlighter';
import MousePointer from 'lucide-react-native/icons/mouse-pointer-2';
import Move from 'lucide-react-native/icons/move';
import Pen from 'lucide-react-native/icons/pen';
import TextCursor from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import Type from 'lucide-react-native/icons/type';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, IconButton, Row, Tappable } from '../../../../components/index.js';
import { PenTools } from '../../../../components/ink/index.js';
import { palettes } from '../../../../constants/theme.js';
import { makeStyles } from '../../../../hooks/index.js';
import { paintOf, PEN_SIZES } from '../../../../utils/ink/index.js';
import { isMovable, nibOf } from '../../model/marks.js';
import { Tray } from '../ActionBar.jsx';

const TOOLS = { select: MousePointer, highlighter: Highlighter, pen: Pen, text: Type, eraser: Eraser };
const NUDGES = [
  { name: 'left', icon: ArrowLeft, towards: [-1, 0] },
  { name: 'up', icon: ArrowUp, towards: [0, -1] },
  { name: 'down', icon: ArrowDown, towards: [0, 1] },
  { name: 'right', icon: ArrowRight, towards: [1, 0] },
];

const ToolButton = (props) => <IconButton variant="plain" {...props} />;

/** The tools, or what can be done to the selected mark. `annotating` is from `useAnnotating`. */
export function AnnotationTools({ annotating }) {
  const { t } = useTranslation();
  const { selected, tool } = annotating;
  return (
    <>
      <AppText variant="caption" tone="secondary" centered>
        {selected ? t(`pdfs.selectedHints.${selected.shape.kind}`) : t(`pdfs.hints.${tool}`)}
      </AppText>
      <Tray>{selected ? <MarkActions key={selected.id} {...annotating} /> : <ToolChoices {...annotating} />}</Tray>
    </>
  );
}

function ToolChoices({ tool, take, pen, setPen }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const nib = tool === 'highlighter' ? 'highlighter' : 'pen';
  const hasInk = tool !== 'select' && tool !== 'eraser';
  return (
    <>
      {isOpen && hasInk && (
        <Inks pen={{ ...pen, tool: nib }} onChange={setPen} sizes={tool === 'pen' ? PEN_SIZES : []} />
      )}
      <Row spread gap="none">
        {Object.entries(TOOLS).map(([name, icon]) => (
          <ToolButton
            key={name}
            icon={icon}
            label={t(`pdfs.tools.${name}`)}
            active={name === tool}
            onPress={() => take(name)}
          />
        ))}
        <InkButton
          ink={{ tool: nib, color: pen[nib].color }}
          disabled={!hasInk}
          aria-expanded={isOpen && hasInk}
          onPress={() => setIsOpen(!isOpen)}
        />
      </Row>
    </>
  );
}

function MarkActions({ selected: { shape }, select, recolor, editText, resizeText, nudge, remove }) {
  const { t } = useTranslation();
  const [panel, setPanel] = useState(null);
  const toggle = (name) => setPanel(panel === name ? null : name);
  const nib = nibOf(shape);
  const isText = shape.kind === 'text';
  return (
    <>
      {panel === 'ink' && (
        <Inks pen={{ tool: nib, [nib]: shape }} onChange={(pen) => recolor(pen[nib].color)} sizes={[]} />
      )}
      {panel === 'move' && (
        <Row spread gap="none">
          {NUDGES.map(({ name, icon, towards }) => (
            <ToolButton key={name} icon={icon} label={t(`pdfs.marks.nudge.${name}`)} onPress={() => nudge(towards)} />
          ))}
          {isText && <ToolButton icon={AArrowDown} label={t('pdfs.marks.smaller')} onPress={() => resizeText(-1)} />}
          {isText && <ToolButton icon={AArrowUp} label={t('pdfs.marks.larger')} onPress={() => resizeText(1)} />}
        </Row>
      )}
      <Row spread gap="none">
        <ToolButton icon={X} label={t('pdfs.marks.deselect')} onPress={() => select(null)} />
        {isText && <ToolButton icon={TextCursor} label={t('pdfs.marks.editText')} onPress={editText} />}
        {isMovable(shape) && (
          <ToolButton
            icon={Move}
            label={t(isText ? 'pdfs.marks.moveOrResize' : 'pdfs.marks.move')}
            active={panel === 'move'}
            onPress={() => toggle('move')}
          />
        )}
        <ToolButton icon={Trash} tone="danger" label={t('pdfs.marks.delete')} onPress={remove} />
        <InkButton
          ink={{ tool: nib, color: shape.color }}
          aria-expanded={panel === 'ink'}
          onPress={() => toggle('ink')}
        />
      </Row>
    </>
  );
}

// Swatches show the colours as they will be on white paper.
const Inks = (props) => <PenTools tools={[]} colors={palettes.light} {...props} />;

function InkButton({ ink, ...props }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Tappable label={t('ink.color')} style={styles.target} {...props}>
      <View style={[styles.swatch, { backgroundColor: paintOf(ink, palettes.light).fill }]} />
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes }) => ({
  target: { width: sizes.touch, height: sizes.touch, alignItems: 'center', justifyContent: 'center' },
  swatch: {
    width: 28,
    height: 28,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.paper,
    boxShadow: `0px 0px 0px 1px ${colors.outline}`,
  },
}));
