import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction, useFormats, useLatest, useVault } from '../../../hooks/index.js';
import { usePlaces } from '../../places/index.js';
import { useWeatherText } from '../../surroundings/index.js';
import { fillPlaceholders } from '../../templates/model/index.js';
import { loadPlaceholderValues } from '../../templates/services/index.js';
import { createTemplater } from '../services/templater.js';

/**
 * `apply(template)` inserts a template, filled from the entry's `facts`. While one is all that the
 * page holds it follows those facts: a new date, or weather that arrives late.
 * @param {ReturnType<import('./useEntryDraft.js').useEntryDraft>} writing
 */
export function useEntryTemplate({ entry, draft, change }, editor, { startingTemplate, awaitedSpot }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const weatherText = useWeatherText();
  const vault = useVault();
  const act = useAction();
  const { day, time } = entry;
  const places = usePlaces();
  const place = places.labelOf(entry.placeId) ?? (awaitedSpot && places.coordinatesOf(awaitedSpot));
  const weather = entry.weather ? weatherText(entry.weather) : undefined;
  const facts = { day, time, place, weather };

  const getEditor = useLatest(() => editor.current);
  const fill = useLatest(async ({ body }) =>
    fillPlaceholders(body, await loadPlaceholderValues(vault, facts, { t, formats })),
  );
  const [templater] = useState(() => createTemplater({ draft, getEditor, fill }));

  const apply = useLatest((template, { hasCursor } = {}) => {
    change({ templateId: template.id });
    // The cursor of a page that has a template is among its questions, which a second must not split.
    return act(() => templater.insert(template, { atEnd: !hasCursor || entry.templateId !== null }));
  });
  useEffect(() => void act(templater.refill), [act, templater, day, time, place, weather]);
  useEffect(() => void (startingTemplate && apply(startingTemplate)), [apply, startingTemplate]);

  return { facts, apply };
}
