// Hermes has neither crypto.getRandomValues nor Intl.PluralRules.
import 'react-native-get-random-values';
import 'intl-pluralrules';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/services/native/createNativeServices';

// Created outside the component: Android delivers notification events without rendering the app,
// and the services register the background handler for them.
const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
