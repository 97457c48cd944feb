export { EntryPhotos } from './components/EntryPhotos.jsx';
export { PhotoGrid } from './components/PhotoGrid.jsx';
export { Bitmap, Thumbnail } from './components/Thumbnail.jsx';
export { usePhotoAdder } from './hooks/usePhotoAdder.js';
