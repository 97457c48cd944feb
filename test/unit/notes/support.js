import { createNote, createNoteSession } from '../../../mobile-app/features/notes/services/index.js';
import { docFromMarkdown, markdownOf } from '../../../mobile-app/utils/richText/index.js';
import { createMediaDevice } from '../../support/mediaDevice.js';

/** A real vault, with notes written and read as Markdown. */
export async function createNotebook(overrides) {
  const context = await createMediaDevice(overrides);
  const { vault, clock } = context;
  const ids = new Map();
  const docOf = (markdown) => docFromMarkdown(markdown, { linkedId: (title) => ids.get(title) });
  const wait = (minutes) => clock.advance(minutes * 60_000);
  const open = async (id) => createNoteSession(context, id ? await vault.get('note', id) : {});

  return {
    ...context,
    docOf,
    wait,
    open,
    textOf: async (id, type = 'note') => markdownOf((await vault.get(type, id)).body),

    async add(title, markdown = '', fields = {}) {
      wait(1);
      const { id } = await createNote(vault, { title, body: docOf(markdown), ...fields }, clock.now());
      ids.set(title, id);
      return id;
    },

    /** One whole edit session, of a new note if there is no id. */
    async write(id, markdown) {
      const session = await open(id);
      session.edit({ body: docOf(markdown) });
      await session.save();
      await session.pause();
      return session.id;
    },
  };
}
