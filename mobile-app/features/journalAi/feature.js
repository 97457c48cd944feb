import { ChatsScreen } from './screens/ChatsScreen.jsx';
import { DailyChatScreen } from './screens/DailyChatScreen.jsx';

export default { screens: { DailyChat: () => DailyChatScreen, Chats: () => ChatsScreen } };
