export { default as ReadingEngine } from '../engine/ReadingEngine.jsx';
export { default as PageScroller } from '../viewer/PageScroller.jsx';
