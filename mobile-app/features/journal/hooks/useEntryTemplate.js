import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction, useFormats, useLatest, useVault } from '../../../hooks/index.js';
import { isBlankDoc } from '../../../utils/richText/index.js';
import { usePlaces } from '../../places/index.js';
import { useWeatherText } from '../../surroundings/index.js';
import { fillPlaceholders } from '../../templates/model/index.js';
import { loadPlaceholderValues } from '../../templates/services/index.js';

/**
 * `apply(template)` inserts a template, filled from the entry's `facts`. While one is all that the
 * page holds it follows those facts: a new date, or weather that arrives late.
 * @param {ReturnType<import('./useEntryDraft.js').useEntryDraft>} writing
 */
export function useEntryTemplate({ entry, draft, change }, editor, startingTemplate) {
  const { t } = useTranslation();
  const formats = useFormats();
  const vault = useVault();
  const act = useAction();
  const { day, time } = entry;
  const place = usePlaces().labelOf(entry.placeId);
  const weatherText = useWeatherText();
  const weather = entry.weather ? weatherText(entry.weather) : undefined;
  const facts = { day, time, place, weather };

  const alone = useRef(null);
  const lastStep = useRef(Promise.resolve());
  const inTurn = (step) => (lastStep.current = lastStep.current.then(() => act(step)));
  const fill = useLatest(async ({ body }) =>
    fillPlaceholders(body, await loadPlaceholderValues(vault, facts, { t, formats })),
  );

  async function insert(template) {
    const filled = await fill(template);
    const [wasBlank, wasWritten] = [isBlankDoc(draft.body()), draft.isWritten()];
    // On a blank page `swap` refuses if a keystroke got in first, so that no word passes for the template's.
    const untouched = wasBlank && (await editor.current?.swap(draft.body(), filled));
    const doc = untouched || (await editor.current?.insert(filled));
    if (!doc) return;
    if (untouched || !(wasBlank || wasWritten)) draft.noteTemplateText(doc);
    alone.current = untouched ? { template, doc } : null;
    change({ templateId: template.id });
    editor.current?.focus();
  }

  async function refill() {
    if (!alone.current || draft.isWritten()) return;
    const { template, doc: expected } = alone.current;
    const filled = await fill(template);
    const doc = await editor.current?.swap(expected, filled);
    if (doc) draft.noteTemplateText(doc);
    alone.current = doc ? { template, doc } : null;
  }

  const apply = useLatest((template) => inTurn(() => insert(template)));
  const follow = useLatest(() => inTurn(refill));
  useEffect(() => void follow(), [follow, day, time, place, weather]);
  useEffect(() => void (startingTemplate && apply(startingTemplate)), [apply, startingTemplate]);

  return { facts, apply };
}
