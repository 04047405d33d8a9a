import { selectDeviceFailures } from './device/selectors';
import type { RootState } from './types';

export type AppPhase =
  'launch' | 'startFailed' | 'deviceCheck' | 'signIn' | 'locked' | 'setPin' | 'unlock' | 'wallet';

/** Decides which flow the app shows. */
export function selectAppPhase(state: RootState): AppPhase {
  const { runState } = state.device;
  const { credentials, isPinSetupAllowed, lastCheck } = state.auth;

  if (runState !== 'running') {
    return runState === 'failed' ? 'startFailed' : 'launch';
  }
  if (selectDeviceFailures(state).length > 0) {
    return 'deviceCheck';
  }
  if (!credentials?.hasSession) {
    return 'signIn';
  }
  if (credentials.isLocked) {
    return 'locked';
  }
  if (isPinSetupAllowed) {
    return 'setPin';
  }
  if (!credentials.hasPin) {
    // Whoever holds the phone now may not be the person who signed in.
    return 'signIn';
  }
  return lastCheck === null ? 'unlock' : 'wallet';
}
