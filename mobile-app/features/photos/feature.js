import { ArrangePhotosScreen } from './screens/ArrangePhotosScreen.jsx';
import { PhotoViewerScreen } from './screens/PhotoViewerScreen.jsx';
import { PictureScreen } from './screens/PictureScreen.jsx';

export default {
  screens: {
    PhotoViewer: () => PhotoViewerScreen,
    ArrangePhotos: () => ArrangePhotosScreen,
    Picture: () => PictureScreen,
  },
};
