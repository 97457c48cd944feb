export { MoodFace } from './components/MoodFace.jsx';
