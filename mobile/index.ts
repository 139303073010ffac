import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { expoAdapters } from '@/device/expoAdapters';

import { App } from './App';

// app.config.ts refuses to build without this value.
const apiUrl: string = Constants.expoConfig?.extra?.apiUrl;

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { adapters: expoAdapters, apiUrl }));
