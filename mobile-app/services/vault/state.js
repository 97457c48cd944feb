import { FORMAT_VERSION, upserts } from './tables.js';

const context = (id) => [FORMAT_VERSION, 'state', id];

/** Sealed bookkeeping that belongs to this phone alone, such as its id in version vectors. */
export function createState({ tables, sealer }) {
  const statements = async (id, value) => upserts('state', [{ id, sealed: await sealer.sealJson(value, context(id)) }]);
  return {
    statements,
    write: async (id, value) => tables.commit(await statements(id, value)),
    /** Null when it is absent or cannot be opened: all of it can be made again. */
    async read(id) {
      const [row] = await tables.all('SELECT sealed FROM state WHERE id = ?', [id]);
      return row ? sealer.openJson(row.sealed, context(id)).catch(() => null) : null;
    },
  };
}
