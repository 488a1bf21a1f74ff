import timers from 'node:timers';
import { afterAll, beforeAll, beforeEach, jest } from '@jest/globals';
import type {
  Credentials,
  Notification,
  NotificationTarget,
} from '@margenfox/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, timeoutManager } from '@tanstack/react-query';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { View } from 'react-native';
import { createFeedPush } from '../../../src/services/push';
import type { Services } from '../../../src/services/services';
import { createFakes } from '../../app/fakes';
import { createFakeScanner } from '../../app/fakeScanner';
import { DevApp } from '../../app/register';
import {
  startServerProcess,
  type ServerFlag,
  type ServerProcess,
} from '../serverProcess';
import { startNetwork, type Network } from './network';

// The native component tree on a phone that each test gets new, against the real server.

configure({ asyncUtilTimeout: 40_000 });

// The cache's clean-up timers run for minutes, and would keep Jest from ending.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delay) => timers.setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => timers.setInterval(callback, delay),
  clearTimeout: timers.clearTimeout,
  clearInterval: timers.clearInterval,
});

export let server: ServerProcess;
export let network: Network;

/** What the phone's system holds and has shown. */
export const device: {
  tokens: string | null;
  clipboard: string;
  notifications: Notification[];
  tapNotification?: (target: NotificationTarget) => void;
} = { tokens: null, clipboard: '', notifications: [] };

export function setUpPhone(...serverFlags: ServerFlag[]): void {
  beforeAll(async () => {
    server = await startServerProcess(...serverFlags);
    network = await startNetwork(server.url);
  });
  beforeEach(async () => {
    Object.assign(device, { tokens: null, clipboard: '', notifications: [] });
    Object.assign(network, { fateOf: () => 'arrives', requests: [] });
    // The app changes by itself as the server answers, which is no cause for React's warning.
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
    onlineManager.setOnline(true);
    jest.clearAllMocks();
    await AsyncStorage.clear();
  });
  afterAll(async () => {
    network.stop();
    await server.stop();
  });
}

function createTestServices(): Services {
  const cancelled = async () => null;
  return {
    ...createFakes(server.url),
    serverUrl: network.url,
    createPush: readFeed => createFeedPush(readFeed, 1000),
    scanner: createFakeScanner(),
    pickers: { file: cancelled, camera: cancelled, library: cancelled },
    tokenStore: {
      read: async () => device.tokens,
      async write(tokens) {
        device.tokens = tokens;
      },
      async clear() {
        device.tokens = null;
      },
    },
    notifications: {
      requestPermission: async () => true,
      async show(notification) {
        device.notifications.push(notification);
      },
      onTap(handler) {
        device.tapNotification = handler;
        return () => delete device.tapNotification;
      },
      async clearAll() {
        device.notifications = [];
      },
    },
    copyText(text) {
      device.clipboard = text;
    },
    Gradient: ({ style }) => <View style={style} />,
    DatePicker: () => null,
    applyTheme() {},
    hideSplash() {},
  };
}

export function launch(services: Partial<Services> = {}): void {
  render(<DevApp services={{ ...createTestServices(), ...services }} />);
}

/** Ends the app once it has saved this answer, and starts it again. */
export async function restart(savedUrl = '/overview'): Promise<void> {
  await waitFor(async () => {
    if (!(await AsyncStorage.getItem('saved-data'))?.includes(savedUrl)) {
      throw new Error(`${savedUrl} is not saved`);
    }
  });
  screen.unmount();
  launch();
}

export function setAirplaneMode(isOn: boolean): void {
  network.fateOf = () => (isOn ? 'requestLost' : 'arrives');
  act(() => onlineManager.setOnline(!isOn));
}

export async function tap(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  const [control] = await screen.findAllByRole(role, { name, disabled: false });
  if (control) {
    fireEvent.press(control);
  }
}

export async function type(
  label: string | RegExp,
  text: string,
): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function signIn({ email, password }: Credentials): Promise<void> {
  await type('E-mail address', email);
  await type('Password', password);
  await tap('Sign in');
}

/** Launches the app and signs in, which ends on Overview. */
export async function launchAs(
  login: Credentials,
  services?: Partial<Services>,
): Promise<void> {
  launch(services);
  await signIn(login);
  await screen.findByText('Revenue (gross)');
}
