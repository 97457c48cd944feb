export {
  deleteTemplate,
  duplicateTemplate,
  loadDefaultTemplate,
  loadTemplates,
  orderTemplates,
  restoreBuiltIns,
  saveTemplate,
  weekdayTemplatesSetting,
} from './library.js';
export { loadPlaceholderValues } from './values.js';
