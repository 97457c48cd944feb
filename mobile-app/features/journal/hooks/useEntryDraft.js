import { useEffect, useState } from 'react';

import { useAutosave, useLatest, useVault } from '../../../hooks/index.js';
import { createDraft, loadAttachments } from '../services/index.js';
import { useJournalQuery } from './useJournalQuery.js';

/**
 * The open entry, saved as it changes. `entry` has the writer's newest fields and the stored photos
 * and memos; its text is not state, so that typing renders nothing.
 * @param {{ entry: object, isNew: boolean }} opened
 */
export function useEntryDraft(opened, editor) {
  const vault = useVault();
  const [draft] = useState(() => createDraft(vault, opened));
  const [fields, setFields] = useState(opened.entry);
  const [wordCount, setWordCount] = useState(opened.entry.preview.wordCount);
  const { data: attachments } = useJournalQuery(
    ['attachments', fields.id],
    (tracked) => loadAttachments(tracked, fields.id),
    {
      structuralSharing: true,
    },
  );

  const { touch, flush, status } = useAutosave(async () => setWordCount((await draft.save())?.preview.wordCount ?? 0), {
    collect: () => editor.current?.flush(),
    onLeave: draft.close,
  });
  // The lock takes the screen down without its being left. Autosave reports any failure to store.
  useEffect(() => () => void draft.close().catch(() => {}), [draft]);

  const change = useLatest((changed) => {
    draft.setFields(changed);
    setFields((last) => ({ ...last, ...changed }));
    touch();
  });

  function changeBody(doc) {
    draft.setBody(doc);
    touch();
  }

  const isStored = !opened.isNew || Boolean(attachments);
  const hasFailed = status === 'failed';
  return { entry: { ...fields, ...attachments }, draft, change, changeBody, flush, wordCount, isStored, hasFailed };
}
