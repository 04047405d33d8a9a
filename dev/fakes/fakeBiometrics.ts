import type { Biometrics } from '../../src/platform/types';
import type { PhoneStateStore } from './phoneState';

type BiometricAnswer = 'passed' | 'failed';

export interface FakeBiometrics {
  biometrics: Biometrics;
  answerBiometricPrompt: (answer: BiometricAnswer) => void;
}

export function createFakeBiometrics(phone: PhoneStateStore): FakeBiometrics {
  let resolvePrompt: ((answer: BiometricAnswer) => void) | undefined;

  return {
    biometrics: {
      getKind: async () => phone.getState().biometryKind,
      createCredential: async () => phone.update({ hasBiometricEnrolmentChanged: false }),
      deleteCredential: () => Promise.resolve(),
      async authenticate(prompt) {
        const { hasBiometricEnrolmentChanged, biometricResponse } = phone.getState();
        if (hasBiometricEnrolmentChanged) {
          return 'enrolmentChanged';
        }
        if (biometricResponse !== 'prompt') {
          return biometricResponse;
        }
        phone.update({ biometricPrompt: prompt });
        return new Promise((resolve) => {
          resolvePrompt = resolve;
        });
      },
    },
    answerBiometricPrompt(answer) {
      phone.update({ biometricPrompt: null });
      resolvePrompt?.(answer);
    },
  };
}
