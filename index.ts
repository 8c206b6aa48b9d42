import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { createAppRuntime } from '@/runtime/appRuntime';
import { createNativeServices } from '@/services/nativeServices';

import { App } from './App';

void preventAutoHideAsync();

const runtime = createAppRuntime(createNativeServices());
void runtime.start();

registerRootComponent(() => createElement(App, { runtime }));
