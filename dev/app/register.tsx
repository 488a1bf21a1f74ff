import type { ReactNode } from 'react';
import { AppRegistry } from 'react-native';
import { name } from '../../app.json';
import { App } from '../../src/App';
import type { Services } from '../../src/services/services';
import { Overlay } from './Overlay';

export function DevApp({ services }: { services: Services }): ReactNode {
  return (
    <>
      <App services={services} />
      <Overlay />
    </>
  );
}

export function registerDevApp(services: Services): string {
  return AppRegistry.registerComponent(name, () => () => (
    <DevApp services={services} />
  ));
}
