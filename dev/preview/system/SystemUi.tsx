import { useSyncExternalStore, type ReactNode } from 'react';

import logoUrl from '../../../assets/brand/logo.svg';
import type { Unsubscribe } from '../../../src/platform/types';
import { usePhoneState, type PhoneProps } from '../usePhoneState';
import { Glyph } from './Glyph';
import { SystemPrompt } from './SystemPrompt';

function subscribeToSeconds(listener: () => void): Unsubscribe {
  const timer = setInterval(listener, 1000);
  return () => clearInterval(timer);
}

function formatCurrentTime(): string {
  return new Date().toLocaleTimeString('en-GB', { timeStyle: 'short' });
}

/** What the operating system draws around and over the app. */
export function SystemUi({ phone }: PhoneProps): ReactNode {
  const { isLocked, isAppOpen, isOnline, isNfcOn, notices } = usePhoneState(phone);
  const time = useSyncExternalStore(subscribeToSeconds, formatCurrentTime);
  const openApp = (): void => phone.platform.systemUi.openApp();

  return (
    <>
      {(isLocked || !isAppOpen) && (
        <section className="wallpaper" aria-label={isLocked ? 'Lock screen' : 'Home screen'}>
          <Glyph name={isLocked ? 'lock' : 'lock-open-variant'} />
          <time>{time}</time>
          <ul aria-label="Notices">
            {notices.map((notice) => (
              <li key={notice.id}>
                <button className="notice" onClick={openApp}>
                  <img src={logoUrl} alt="" />
                  <span>
                    <strong>{notice.title}</strong> {notice.body}
                  </span>
                </button>
              </li>
            ))}
          </ul>
          {isLocked ? (
            <button className="pill" onClick={() => phone.update({ isLocked: false })}>
              Unlock
            </button>
          ) : (
            <button className="pill" onClick={openApp}>
              Open Taplet
            </button>
          )}
        </section>
      )}
      <SystemPrompt phone={phone} />
      <div className="status-bar">
        <time>{time}</time>
        <button popoverTarget="panel">Controls</button>
        <span>
          {isNfcOn && <Glyph name="nfc" />}
          <Glyph name={isOnline ? 'wifi' : 'airplane'} />
          <Glyph name="battery" />
        </span>
      </div>
    </>
  );
}
