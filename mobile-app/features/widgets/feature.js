import { WidgetFeed } from './components/WidgetFeed.jsx';
import { WidgetLinks } from './components/WidgetLinks.jsx';

export default { background: [WidgetFeed, WidgetLinks] };
