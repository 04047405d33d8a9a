import { useSyncExternalStore } from 'react';

import type { FakePhone } from '../fakes/fakePhone';
import type { FakePhoneState } from '../fakes/phoneState';

export interface PhoneProps {
  phone: FakePhone;
}

export function usePhoneState(phone: FakePhone): FakePhoneState {
  return useSyncExternalStore(phone.subscribe, phone.getState);
}
