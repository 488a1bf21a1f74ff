import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { settings } from './src/config/settings';
import { createPhoneServices } from './src/services/phoneServices';

const services = createPhoneServices(settings);

function Margenfox() {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => Margenfox);
