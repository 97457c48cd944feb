export { TemplateSheet } from './components/TemplateSheet.jsx';
export { useSaveAsTemplate } from './hooks/useSaveAsTemplate.js';
