import Redo from 'lucide-react-native/icons/redo-2';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { ActionButton, Column, IconButton, Row, Sheet } from '../../../../components/index.js';
import { InkCanvas, PenTools, useUndoable } from '../../../../components/ink/index.js';
import { makeStyles, useLook } from '../../../../hooks/index.js';
import { range } from '../../../../utils/collections.js';
import { DRAWING_WIDTH, FIRST_PEN, frameOf } from '../../../../utils/ink/index.js';

const DOT_SPACING = 24;

export function DrawingSheet({ open, strokes, onChange, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet full open={open} title={t('notes.drawing.title')} onClose={onClose}>
      <Pad strokes={strokes} onChange={onChange} onDone={onClose} />
    </Sheet>
  );
}

function Pad({ strokes, onChange, onDone }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const history = useUndoable(strokes, onChange);
  const [pen, setPen] = useState(FIRST_PEN);
  const [room, setRoom] = useState(null);
  return (
    <>
      <View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)} style={styles.room}>
        {room?.height > 0 && (
          <Paper room={room} firstStrokes={strokes} strokes={history.value} pen={pen} onChange={history.set} />
        )}
      </View>
      <PenTools pen={pen} onChange={setPen} />
      <Row>
        <IconButton icon={Undo} label={t('notes.drawing.undo')} disabled={!history.canUndo} onPress={history.undo} />
        <IconButton icon={Redo} label={t('notes.drawing.redo')} disabled={!history.canRedo} onPress={history.redo} />
        <IconButton
          icon={Trash}
          label={t('notes.drawing.clear')}
          disabled={history.value.length === 0}
          onPress={() => history.set([])}
        />
        <Column grow>
          <ActionButton label={t('common.done')} onPress={onDone} />
        </Column>
      </Row>
    </>
  );
}

/** As tall as its room. A drawing that was made on a taller phone shrinks to fit. */
function Paper({ room, firstStrokes, ...canvas }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useLook();
  const [inked] = useState(() => frameOf(firstStrokes));
  const scale = Math.min(room.width / DRAWING_WIDTH, room.height / (inked.top + inked.height));
  const height = room.height / scale;
  const rows = range(Math.floor(height / DOT_SPACING)).map((row) => (row + 0.5) * DOT_SPACING);
  const dots = { stroke: colors.outline, strokeWidth: 2, strokeLinecap: 'round', strokeDasharray: [0.01, DOT_SPACING] };
  return (
    <View style={styles.paper}>
      <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${DRAWING_WIDTH} ${height}`} style={styles.dots}>
        {rows.map((y) => (
          <Line key={y} x1={DOT_SPACING / 2} x2={DRAWING_WIDTH} y1={y} y2={y} {...dots} />
        ))}
      </Svg>
      <InkCanvas
        label={t('notes.drawing.canvas')}
        colors={colors}
        width={DRAWING_WIDTH}
        height={height}
        scale={scale}
        {...canvas}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  room: { flex: 1, alignItems: 'center', marginHorizontal: -space.sm },
  paper: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  dots: { position: 'absolute' },
}));
