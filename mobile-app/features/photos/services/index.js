export { addPhotos } from './addPhotos.js';
export { captionPhoto, chooseCover, orderPhotos, removePhoto } from './editPhotos.js';
export { loadJournalPhotos, loadPhotosOf } from './loadPhotos.js';
export { sharePicture } from './sharePicture.js';
export { storePhoto } from './storePhoto.js';
export { isUnreadableFile } from './unreadable.js';
