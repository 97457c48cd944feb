export { DocPreview } from './preview/DocPreview.jsx';
export { RichTextEditor } from './RichTextEditor.jsx';
