import { registerRootComponent } from 'expo';

import { createApp } from './app/createApp.jsx';
import * as phone from './services/device/index.js';
import { watchForTravel } from './services/device/travel.js';

watchForTravel();
registerRootComponent(createApp(phone));
