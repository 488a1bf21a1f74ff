import { NativeModules } from 'react-native';
import { settings } from '../../src/config/settings';
import { createPhoneServices } from '../../src/services/phoneServices';
import { createFakes } from './fakes';
import { registerDevApp } from './register';

// The dev server runs on the machine that Metro served this bundle from.
const metroHost = new URL(NativeModules.SourceCode.getConstants().scriptURL)
  .hostname;
const serverUrl = `http://${metroHost}:3000`;

registerDevApp({
  ...createPhoneServices({ ...settings, serverUrl }),
  ...createFakes(serverUrl),
});
