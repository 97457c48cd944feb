import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice, useDialogs, useVault } from '../../../hooks/index.js';
import { FIRST_PEN } from '../../../utils/ink/index.js';
import { resizedText, textShape } from '../model/marks.js';
import { sheetOf } from '../model/pages.js';
import { editMarks } from '../services/marks.js';
import { useHistory } from './useHistory.js';
import { useMarks } from './usePdfs.js';

/** The tool in hand (null while reading), the selected mark, and all that can be done to marks. */
export function useAnnotating(pdf) {
  const { t } = useTranslation();
  const vault = useVault();
  const { clock } = useDevice();
  const dialogs = useDialogs();
  const { record, undo, redo } = useHistory();
  const marks = useMarks(pdf.id);
  const [tool, setTool] = useState(null);
  const [pen, setPen] = useState(FIRST_PEN);
  const [selectedId, setSelectedId] = useState(null);
  const [nudge, setNudge] = useState({ count: 0, towards: [0, 0] });
  const selected = marks.find(({ id }) => id === selectedId);

  const write = (page, edit) => editMarks(vault, { pdfId: pdf.id, page }, edit, clock.now());
  const edit = (page, change) => record(() => write(page, change));
  const reshaped = (shape) => ({ change: { ...selected, shape } });

  // The sheet stays open, with what was typed, if the write fails.
  const askText = (words, page, editOf) =>
    dialogs.askText({
      ...words,
      label: t('pdfs.marks.textLabel'),
      multiline: true,
      returnKeyType: 'default',
      onSubmitEditing: undefined,
      async submit(text) {
        const written = await write(page, editOf(text));
        setSelectedId((await record(() => written))?.id);
      },
    });

  function select(id) {
    setSelectedId(id);
    if (id) setTool((held) => (held === 'text' ? held : 'select'));
  }

  return {
    marks,
    tool,
    pen,
    setPen,
    selected,
    select,
    edit,
    undo,
    redo,
    selection: { id: selected?.id ?? null, nudge },

    take(next) {
      setTool(next);
      setSelectedId(null);
    },
    addText: (sheet, point) =>
      askText({ title: t('pdfs.marks.addText'), confirmLabel: t('pdfs.marks.add') }, sheet.page, (text) => ({
        add: textShape({ text, color: pen.pen.color }, point, sheet),
      })),
    editText: () =>
      askText({ title: t('pdfs.marks.editText'), value: selected.shape.text }, selected.page, (text) =>
        reshaped({ ...selected.shape, text }),
      ),
    resizeText: (steps) =>
      edit(selected.page, reshaped(resizedText(selected.shape, steps, sheetOf(pdf, selected.page)))),
    recolor: (color) => edit(selected.page, reshaped({ ...selected.shape, color })),
    nudge: (towards) => setNudge(({ count }) => ({ count: count + 1, towards })),
    remove: () => edit(selected.page, { remove: [selected.id] }),
  };
}
