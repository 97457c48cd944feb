export { addPhotos } from './addPhotos.js';
export { captionPhoto, chooseCover, orderPhotos, removePhoto } from './editPhotos.js';
export { loadAllPhotos, loadEntryPhotos } from './loadPhotos.js';
export { sharePicture } from './sharePicture.js';
export { storePhoto } from './storePhoto.js';
