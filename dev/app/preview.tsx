import { AppRegistry } from 'react-native';
import { createBrowserServices } from './browserServices';
import { registerDevApp } from './register';

const services = createBrowserServices(
  document.documentElement.dataset.serverUrl ?? '',
);

AppRegistry.runApplication(registerDevApp(services), {
  rootTag: document.getElementById('root'),
});
