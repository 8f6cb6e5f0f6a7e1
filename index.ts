import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createDeviceServices } from '@/adapters/createDeviceServices';
import { AppRoot } from '@/components/AppRoot';

registerRootComponent(() => createElement(AppRoot, { createServices: createDeviceServices }));
