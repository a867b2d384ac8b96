import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { createNativeServices } from '@services/native/createNativeServices';
import { App } from './App';
import { name as appName } from './app.json';

// Created at module scope because this registers the background notification handler, which
// Android calls without mounting a component.
const services = createNativeServices();

function Root() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => Root);
