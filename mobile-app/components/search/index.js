export { MatchedText } from './MatchedText.jsx';
