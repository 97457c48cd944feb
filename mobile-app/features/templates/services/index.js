export {
  deleteTemplate,
  duplicateTemplate,
  hasChangedBuiltIns,
  loadDefaultTemplate,
  loadTemplates,
  orderTemplates,
  restoreBuiltIns,
  saveTemplate,
  startEveryDayWith,
  weekdayTemplatesSetting,
} from './library.js';
export { loadPlaceholderValues } from './values.js';
