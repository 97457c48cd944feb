export { Thumbnail } from './components/Thumbnail.jsx';
