import { useMemo, useState } from 'react';

import { useDevice, useNow } from '../../../../hooks/index.js';
import { instantOf } from '../../../../utils/dates/index.js';
import { usePlaces } from '../../../places/index.js';
import { useTags } from '../../../tags/index.js';
import { startDraft, titleOf } from '../../model/quickAdd/draft/draft.js';
import { suggestionsFor } from '../../model/quickAdd/draft/suggestions.js';
import { parseQuickAdd } from '../../model/quickAdd/index.js';

const namesOf = (records) => records.map(({ name }) => name);

/** The draft and what is understood of it. `edit((draft, read) => draft)` changes it. */
export function useDraft({ day, ...preset }) {
  const { locale } = useDevice();
  const now = useNow();
  const tags = useTags();
  const { named } = usePlaces();
  const known = useMemo(() => ({ tags: namesOf(tags.all), places: namesOf(named()) }), [tags, named]);
  const [draft, setDraft] = useState(() => startDraft({ date: day, ...preset }));

  function read(written) {
    const { text, dismissed, assumed } = written;
    const parsed = parseQuickAdd(text, { now: instantOf(now), locale: locale.tag, known, dismissed, assumed });
    return { ...parsed, title: titleOf(written, parsed) };
  }

  return {
    draft,
    understood: { ...read(draft), projectId: draft.assumed.projectId ?? null },
    suggestions: suggestionsFor(draft, known),
    edit: (change, ...details) => setDraft((last) => change(last, read, ...details)),
    setDraft,
  };
}
