import { derivedId } from '../../../utils/ids.js';
import { docFromMarkdown, mapNodes } from '../../../utils/richText/index.js';
import { PLACEHOLDERS } from './placeholders.js';

const ICONS_BY_KEY = {
  gratitude: 'heart',
  morning: 'sunrise',
  evening: 'moon',
  travel: 'plane',
  dream: 'cloud',
  week: 'calendar',
  worry: 'breeze',
  reading: 'book',
};

// Markdown has no way to write an empty line, so the strings mark each one for the writer with this.
const BLANK = '…';

const emptyIfBlank = (node) =>
  node.content?.length === 1 && node.content[0].text === BLANK ? { type: node.type } : node;

const idOf = (key) => derivedId('template', key);

export const builtInIds = () => Object.keys(ICONS_BY_KEY).map(idOf);

/** The templates that come with the app. None is stored until it is changed, and every phone derives the same ids. */
export const builtInTemplates = (t) =>
  Object.entries(ICONS_BY_KEY).map(([key, icon]) => {
    const markdown = t(`templates.builtIn.${key}.body`, { joinArrays: '\n\n', skipInterpolation: true });
    return {
      id: idOf(key),
      name: t(`templates.builtIn.${key}.name`),
      icon,
      body: mapNodes(docFromMarkdown(markdown, { placeholders: PLACEHOLDERS }), emptyIfBlank),
    };
  });
