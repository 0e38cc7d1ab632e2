import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/services/device/native';

// Inlined at bundle time. babel.config.js rejects a release bundle that has no HTTPS URL.
const apiUrl = process.env.TILLWELL_API_URL || 'http://localhost:3000';
const services = createNativeServices();

function Root() {
  return createElement(App, { services, apiUrl });
}

AppRegistry.registerComponent(appName, () => Root);
