import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createAppRuntime, type AppRuntime } from '@/runtime/appRuntime';

import { App } from '../App';
import { createBrowserServices } from './browserServices';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import { SAMPLE_PROFILES } from './sampleProfiles';

declare global {
  /** For the browser console and the screenshot scripts. */
  var searoom: { runtime: AppRuntime; device: FakeDevice };
}

// `?empty` starts without sample sources. `?fake` also replaces sockets, storage and sound.
const query = new URLSearchParams(window.location.search);
const device = createFakeDevice();
const runtime = createAppRuntime(
  query.has('fake') ? device.services : createBrowserServices(device),
);

void runtime.start().then(() => {
  const { profiles, addProfile } = runtime.stores.profiles.getState();
  if (profiles.length === 0 && !query.has('empty') && !query.has('fake'))
    SAMPLE_PROFILES.forEach(addProfile);
  globalThis.searoom = { runtime, device };
});

registerRootComponent(() => createElement(App, { runtime }));
