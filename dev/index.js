// The entry point of debug builds.
import '../global.css';

import { Config } from 'react-native-config';

import { createNativePlatform } from '../src/platform/native/createNativePlatform';
import { getNativeViews } from '../src/platform/native/views/nativeViews';
import { registerApp } from '../src/registerApp';
import { createFakeRelay } from './fakes/fakeRelay';
import { createPhoneStateStore } from './fakes/phoneState';
import { addFakeIntegrity } from './phone/fakeIntegrity';
import { addFallbackRelay } from './phone/fallbackRelay';
import { addTapMenuItems } from './phone/tapMenu';
import { DEV_PORTS, getLocalUrl } from './services/ports';

const platform = createNativePlatform({
  apiBaseUrl: Config.API_BASE_URL ?? getLocalUrl(DEV_PORTS.api),
  sentryDsn: null,
});
const fakeRelay = createFakeRelay(createPhoneStateStore(), platform.os);

addTapMenuItems(fakeRelay);
registerApp(
  {
    ...addFakeIntegrity(addFallbackRelay(platform, fakeRelay.cardEmulation)),
    crashReporter: { setDeviceId() {}, reportError: (error) => console.error(error) },
  },
  getNativeViews,
);
