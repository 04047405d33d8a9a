import JailMonkey from 'jail-monkey';

import { createIntegrity } from './integrity';

jest.mock('jail-monkey', () => ({ isJailBroken: jest.fn(), hookDetected: () => false }));
jest.mock('react-native-device-info', () => ({ isEmulator: async () => false }));

let elapsedMs;
let integrity;

beforeEach(() => {
  elapsedMs = 0;
  integrity = createIntegrity({ getElapsedMs: () => elapsedMs });
  JailMonkey.isJailBroken.mockReset().mockReturnValue(false);
});

it('does not repeat root detection within a minute of a pass', async () => {
  await integrity.isCompromised();

  elapsedMs = 59_999;
  await integrity.isCompromised();

  expect(JailMonkey.isJailBroken).toHaveBeenCalledTimes(1);
});

it('detects root a minute after a pass, even with a check in between', async () => {
  await integrity.isCompromised();
  JailMonkey.isJailBroken.mockReturnValue(true);
  elapsedMs = 30_000;
  await integrity.isCompromised();

  elapsedMs = 60_000;

  expect(await integrity.isCompromised()).toBe(true);
});

it('reports root at each check', async () => {
  JailMonkey.isJailBroken.mockReturnValue(true);
  await integrity.isCompromised();

  expect(await integrity.isCompromised()).toBe(true);
});
