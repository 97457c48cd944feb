export { EntryPhotos } from './components/EntryPhotos.jsx';
export { PhotoAdding } from './components/PhotoAdding.jsx';
export { PhotoBadge } from './components/PhotoBadge.jsx';
export { PhotoGrid } from './components/PhotoGrid.jsx';
export { PhotoShelf } from './components/PhotoShelf.jsx';
export { Bitmap, Thumbnail } from './components/Thumbnail.jsx';
export { usePhotoAdder } from './hooks/usePhotoAdder.js';
export { usePhotos } from './hooks/usePhotos.js';
