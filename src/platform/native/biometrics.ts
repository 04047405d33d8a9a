import ReactNativeBiometrics from 'react-native-biometrics';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { Biometrics, BiometryKind } from '../types';
import { ACCOUNT_NAME, SERVICE_PREFIX } from './keychain';

// A plain prompt would accept a finger or face that was enrolled later. So each platform unlocks
// a credential that the system invalidates when the enrolment changes. Its content is irrelevant.
const CREDENTIAL_PAYLOAD = 'biometrics';
const CREDENTIAL_SERVICE = `${SERVICE_PREFIX}biometrics`;

/** The library has no error codes. It uses this prefix when the key is invalidated or missing. */
const UNUSABLE_KEY_MESSAGE_PREFIX = 'Error generating signature';

const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: false });

async function getKind(): Promise<BiometryKind | null> {
  const { available, biometryType } = await sensor.isSensorAvailable();
  if (!available) {
    return null;
  }
  // Android does not say which kind is enrolled.
  return biometryType === 'FaceID' ? 'face' : 'fingerprint';
}

export const androidBiometrics: Biometrics = {
  getKind,
  async createCredential() {
    await sensor.createKeys();
  },
  async deleteCredential() {
    await sensor.deleteKeys();
  },
  async authenticate({ title, cancelLabel }) {
    try {
      const { success } = await sensor.createSignature({
        promptMessage: title,
        cancelButtonText: cancelLabel,
        payload: CREDENTIAL_PAYLOAD,
      });
      return success ? 'passed' : 'failed';
    } catch (error) {
      const isKeyUnusable =
        error instanceof Error && error.message.startsWith(UNUSABLE_KEY_MESSAGE_PREFIX);
      return isKeyUnusable ? 'enrolmentChanged' : 'failed';
    }
  },
};

export const iosBiometrics: Biometrics = {
  getKind,
  async createCredential() {
    await setGenericPassword(ACCOUNT_NAME, CREDENTIAL_PAYLOAD, {
      service: CREDENTIAL_SERVICE,
      accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    });
  },
  async deleteCredential() {
    await resetGenericPassword({ service: CREDENTIAL_SERVICE });
  },
  async authenticate({ title, cancelLabel }) {
    try {
      const entry = await getGenericPassword({
        service: CREDENTIAL_SERVICE,
        authenticationPrompt: { title, cancel: cancelLabel },
      });
      // iOS reports an invalidated entry as absent.
      return entry ? 'passed' : 'enrolmentChanged';
    } catch {
      return 'failed';
    }
  },
};
