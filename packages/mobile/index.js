// The phone entry: builds the real device and hands it to the app.

// First, because the pairing code captures globalThis.crypto when it loads.
import 'react-native-get-random-values';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName } from './app.json';
import { createNativeDevice } from './src/device/native';
import { showError } from './src/store/notices/noticesSlice';
import { createRuntime } from './src/store/runtime';

const { device, failureMessage } = createNativeDevice();
const runtime = createRuntime(device);
if (failureMessage !== null) {
  runtime.ready.then(() => runtime.store.dispatch(showError(failureMessage)));
}

const Root = () => createElement(App, { runtime });

AppRegistry.registerComponent(appName, () => Root);
