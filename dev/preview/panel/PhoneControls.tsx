import type { ReactNode } from 'react';

import type { PhoneSwitches } from '../../fakes/phoneState';
import { readPhoneSettings, updatePhoneSettings } from '../browserStorage';
import { usePhoneState, type PhoneProps } from '../usePhoneState';
import { InputField, Section, SelectField, SwitchField } from './fields';

type SwitchName = {
  [Name in keyof PhoneSwitches]: PhoneSwitches[Name] extends boolean ? Name : never;
}[keyof PhoneSwitches];

function restartApp(): void {
  parent.location.reload();
}

function resetPhone(): void {
  localStorage.clear();
  restartApp();
}

export function PhoneControls({ phone }: PhoneProps): ReactNode {
  const state = usePhoneState(phone);

  /** A user leaves the app to change a system setting, and the app notices on its return. */
  function changeSetting(changes: Partial<PhoneSwitches>): void {
    phone.update({ isAppOpen: false });
    phone.update({ ...changes, isAppOpen: state.isAppOpen });
  }

  function renderSwitch(label: string, name: SwitchName, applyChanges = changeSetting): ReactNode {
    return (
      <SwitchField
        label={label}
        checked={state[name]}
        onChange={(event) => applyChanges({ [name]: event.target.checked })}
      />
    );
  }

  return (
    <Section title="Phone">
      {renderSwitch('Locked', 'isLocked', phone.update)}
      {renderSwitch('App open', 'isAppOpen', phone.update)}
      {renderSwitch('Network', 'isOnline', phone.update)}
      {renderSwitch('NFC', 'isNfcOn', phone.update)}
      <hr />
      {renderSwitch('Default wallet', 'isDefaultWallet')}
      {renderSwitch('Secure NFC', 'isSecureNfcOn')}
      {renderSwitch('Notices allowed', 'areNoticesAllowed')}
      {renderSwitch('Screen lock', 'hasScreenLock')}
      {renderSwitch('Developer mode', 'isDeveloperModeOn')}
      {renderSwitch('Rooted', 'isRooted')}
      {renderSwitch('New finger or face', 'hasBiometricEnrolmentChanged')}
      <hr />
      <SelectField
        label="System"
        options={{ android: 'Android', ios: 'iOS' }}
        defaultValue={phone.platform.os}
        onChange={(os) => {
          updatePhoneSettings({ os });
          restartApp();
        }}
      />
      <SelectField
        label="NFC hardware"
        options={{ available: 'Present', noHardware: 'Missing', notEligible: 'Not eligible' }}
        defaultValue={state.nfcAvailability}
        onChange={(nfcAvailability) => changeSetting({ nfcAvailability })}
      />
      <SelectField
        label="Biometrics"
        options={{ fingerprint: 'Fingerprint', face: 'Face', none: 'None' }}
        defaultValue={state.biometryKind ?? 'none'}
        onChange={(kind) => changeSetting({ biometryKind: kind === 'none' ? null : kind })}
      />
      <SelectField
        label="Random challenge"
        options={{ never: 'Never', always: 'Always', random: 'Random' }}
        defaultValue={state.randomChallenge}
        onChange={(randomChallenge) => phone.update({ randomChallenge })}
      />
      <InputField
        label="Date offset (days)"
        type="number"
        defaultValue={readPhoneSettings().dateOffsetDays}
        onChange={(event) => updatePhoneSettings({ dateOffsetDays: Number(event.target.value) })}
      />
      <div className="actions">
        <button className="pill" onClick={restartApp}>
          Restart app
        </button>
        <button className="pill" onClick={resetPhone}>
          Reset phone
        </button>
      </div>
    </Section>
  );
}
