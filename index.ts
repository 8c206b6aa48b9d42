import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { createAppRuntime } from '@/runtime/appRuntime';
import { waitUntilForeground } from '@/services/device/lifecycle';
import { createNativeServices } from '@/services/nativeServices';

import { App } from './App';

void preventAutoHideAsync();

const runtime = createAppRuntime(createNativeServices());
// After killing the app, Android can run this file briefly without a view, for a location event.
// Starting then would postpone the notification that says the watch has stopped.
void waitUntilForeground().then(runtime.start);

registerRootComponent(() => createElement(App, { runtime }));
