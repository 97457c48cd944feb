import { registerRootComponent } from 'expo';

import { createApp } from './app/createApp.jsx';
import * as phone from './services/device/index.js';

registerRootComponent(createApp(phone));
