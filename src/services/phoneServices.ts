import Clipboard from '@react-native-clipboard/clipboard';
import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { Settings } from '../config/settings';
import { createNativeIdentity } from './identity';
import { DatePicker, Gradient } from './nativeViews';
import { createNotifeeDisplay } from './notificationDisplay';
import { nativePickers } from './pickers';
import { createFeedPush } from './push';
import { cameraScanner } from './scanner';
import type { Services } from './services';
import { encryptedTokenStore } from './tokenStore';

const READ_FEED_EVERY_MS = 30_000;

export function createPhoneServices(settings: Settings): Services {
  return {
    serverUrl: settings.serverUrl,
    tokenStore: encryptedTokenStore,
    identity: createNativeIdentity(settings),
    scanner: cameraScanner,
    pickers: nativePickers,
    notifications: createNotifeeDisplay(),
    createPush: readFeed => createFeedPush(readFeed, READ_FEED_EVERY_MS),
    billing: null,
    Gradient,
    DatePicker,
    applyTheme: theme =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    copyText: text => Clipboard.setString(text),
    hideSplash: () => BootSplash.hide({ fade: true }),
  };
}
