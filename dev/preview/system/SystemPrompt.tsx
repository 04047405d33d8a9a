import type { ReactNode } from 'react';

import { usePhoneState, type PhoneProps } from '../usePhoneState';
import { Glyph, type GlyphName } from './Glyph';

interface PromptProps {
  glyph: GlyphName;
  title: string;
  /** Handlers by button label. */
  actions: Record<string, () => void>;
}

function Prompt({ glyph, title, actions }: PromptProps): ReactNode {
  return (
    <div className="scrim">
      <div className="prompt" role="dialog" aria-label={title}>
        <Glyph name={glyph} />
        <h2>{title}</h2>
        {Object.entries(actions).map(([label, onClick]) => (
          <button key={label} className="pill" onClick={onClick}>
            {label}
          </button>
        ))}
      </div>
    </div>
  );
}

export function SystemPrompt({ phone }: PhoneProps): ReactNode {
  const state = usePhoneState(phone);

  if (state.isUnlockRequested) {
    const actions = {
      Unlock: () => phone.update({ isLocked: false }),
      Cancel: () => phone.update({ isUnlockRequested: false }),
    };
    return <Prompt glyph="lock" title="Unlock to continue" actions={actions} />;
  }
  if (state.isLocked) {
    return null;
  }
  if (state.biometricPrompt) {
    const isFace = state.biometryKind === 'face';
    const actions = {
      [isFace ? 'Look at the phone' : 'Touch the sensor']: () =>
        phone.answerBiometricPrompt('passed'),
      [state.biometricPrompt.cancelLabel]: () => phone.answerBiometricPrompt('failed'),
    };
    const glyph = isFace ? 'line-scan' : 'fingerprint';
    return <Prompt glyph={glyph} title={state.biometricPrompt.title} actions={actions} />;
  }
  if (state.presentmentMessage) {
    const actions = { Cancel: () => phone.update({ presentmentMessage: null }) };
    return <Prompt glyph="cellphone-nfc" title={state.presentmentMessage} actions={actions} />;
  }
  if (state.dialedNumber) {
    const actions = { 'End call': () => phone.update({ dialedNumber: null }) };
    return <Prompt glyph="phone" title={`Calling ${state.dialedNumber}`} actions={actions} />;
  }
  if (state.openedSettingsPage) {
    const actions = { 'Back to Taplet': () => phone.update({ openedSettingsPage: null }) };
    return (
      <Prompt glyph="cog" title="Change this setting in the Phone controls" actions={actions} />
    );
  }
  return null;
}
