import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { Workbench } from './workbench/Workbench.jsx';

registerRootComponent(Workbench);
