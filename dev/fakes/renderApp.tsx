/// <reference types="jest" />

import { act, fireEvent, render, screen, userEvent, within } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  Dimensions,
  InteractionManager,
  Modal,
  RefreshControl,
  View,
} from 'react-native';

import { App } from '../../src/App';
import type { Haptics, PlatformViews } from '../../src/platform/types';
import type { Sale } from '../terminal/terminal';
import type { PhoneSwitches } from './phoneState';
import {
  flushPendingWork,
  startEnrolledWallet,
  type EnrolmentOptions,
  type TestWallet,
} from './testWallet';

/** RTK Query notifies components on the next animation frame. */
const FRAME_DURATION_MS = 16;

/** A test raises their events with `fireEvent`: `pageChange`, `load` and `error`. */
const FAKE_VIEWS: PlatformViews = {
  Pager: ({ children }) => <View>{children}</View>,
  WebPage: ({ url }) => <View accessible role="document" aria-label={url} />,
};

export interface RenderedApp extends Pick<TestWallet, 'phone' | 'server' | 'sendBankResult'> {
  hapticEffects: Parameters<Haptics['play']>[0][];
  /** The messages sent to the screen reader. */
  announcements: string[];
  tap: (sale: Sale) => Promise<void>;
  updatePhone: (switches: Partial<PhoneSwitches>) => Promise<void>;
  /** Advances the timers and the phone's clocks. */
  advanceTime: (durationMs: number) => Promise<void>;
}

/** Runs `action`, then renders the results of all work that needs no timeout. */
export async function runAndRender(action?: () => unknown): Promise<void> {
  await act(async () => {
    await action?.();
    await flushPendingWork();
  });
  await act(() => jest.advanceTimersByTimeAsync(FRAME_DURATION_MS));
}

/** react-native-modal uses InteractionManager, whose first use logs that it is deprecated. */
function discardDeprecationWarning(): void {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
  InteractionManager.setDeadline(0);
  warnSpy.mockRestore();
}

export function setFontScale(fontScale: number): void {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
}

/** Renders the app on `testWallet`. The test file must call `jest.useFakeTimers()`. */
export async function renderApp(
  testWallet: TestWallet,
  views: Partial<PlatformViews> = {},
): Promise<RenderedApp> {
  const { wallet, phone, server, clock } = testWallet;
  const app: RenderedApp = {
    phone,
    server,
    hapticEffects: [],
    announcements: [],
    tap: (sale) => runAndRender(() => testWallet.tap(sale)),
    sendBankResult: (result) => runAndRender(() => testWallet.sendBankResult(result)),
    updatePhone: (switches) => runAndRender(() => phone.update(switches)),
    advanceTime: (durationMs) =>
      runAndRender(() => {
        clock.advanceTime(durationMs);
        jest.advanceTimersByTime(durationMs);
      }),
  };
  const announce = (message: string): number => app.announcements.push(message);
  jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockImplementation(announce);
  jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockImplementation(announce);
  phone.platform.haptics.play = (effect) => app.hapticEffects.push(effect);
  discardDeprecationWarning();
  setFontScale(1);

  render(<App wallet={wallet} views={{ ...FAKE_VIEWS, ...views }} />);
  await runAndRender();
  return app;
}

/** Renders the Dashboard of a wallet that is signed in and unlocked. */
export async function renderEnrolledApp(options?: EnrolmentOptions): Promise<RenderedApp> {
  return renderApp(await startEnrolledWallet(options));
}

/** An open sheet covers the controls of the screen. */
function getControl(role: string, name: string | RegExp): ReturnType<typeof screen.getByRole> {
  const sheet = screen.UNSAFE_queryAllByType(Modal).find((modal) => modal.props.visible);
  return (sheet ? within(sheet) : screen).getByRole(role, { name });
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  await userEvent.press(getControl(role, name));
  await runAndRender();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** The second press arrives before the first has rendered. */
export function pressButtonTwice(name: string): Promise<void> {
  const button = getControl('button', name);
  return runAndRender(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function enterPin(pin: string): Promise<void> {
  for (const digit of pin) {
    // `userEvent` would also run each key's press animation, which is several times slower.
    fireEvent.press(screen.getByLabelText(digit));
  }
  await runAndRender();
}

export function pullToRefresh(): Promise<void> {
  // A refresh control has no role. The last one belongs to the screen opened last.
  const refreshControl = screen.UNSAFE_getAllByType(RefreshControl).at(-1);
  return runAndRender(() => refreshControl && fireEvent(refreshControl, 'refresh'));
}
