import { sortByName, sumBy } from '../../../utils/collections.js';
import { loadItemsWhere } from './itemReads.js';

export const loadProjects = async (vault) => sortByName(await vault.list('project'));

/** Every project with its `done` and `total` tasks, counted without opening an item. */
export async function loadProgress(vault) {
  const [projects, labels] = await Promise.all([loadProjects(vault), vault.summary('item', 'labels')]);
  return projects.map((project) => {
    const counts = [...labels.values()].map((bucket) => bucket.projects[project.id]).filter(Boolean);
    return {
      ...project,
      hasItems: counts.length > 0,
      done: sumBy(counts, ({ done }) => done),
      total: sumBy(counts, ({ total }) => total),
    };
  });
}

export const saveProject = (vault, { id, name, color }) => vault.save('project', { id, name, color });

export const setArchived = (vault, id, archived) =>
  vault.write((transaction) => transaction.update('project', id, { archived }));

/** Items that stay keep the project's id, which then stands for no project. */
export async function deleteProject(vault, id, { withItems }) {
  const nearby = withItems ? await loadItemsWhere(vault, 'labels', ({ projects }) => id in projects) : [];
  const itemIds = nearby.filter(({ projectId }) => projectId === id).map((item) => item.id);
  return vault.write(async (transaction) => {
    await transaction.getMany('item', itemIds);
    for (const itemId of itemIds) await transaction.remove('item', itemId);
    await transaction.remove('project', id);
  });
}
