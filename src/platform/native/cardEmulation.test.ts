import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFakeWalletModule } from '../../../dev/phone/fakeWalletModule';
import { createCardEmulation } from './cardEmulation';

function setUp() {
  const walletModule = createFakeWalletModule();
  const crashReporter = { reportError: jest.fn() };
  const handler = {
    handleCommand: jest.fn(async (command) => Uint8Array.of(...command, 0x90, 0x00)),
    handleDeactivation: jest.fn(),
  };
  const cardEmulation = createCardEmulation(walletModule, crashReporter);
  return { walletModule, crashReporter, handler, cardEmulation };
}

it('answers a command that was held before JavaScript was ready', async () => {
  const { walletModule, handler, cardEmulation } = setUp();
  walletModule.receiveCommand('00a4');

  cardEmulation.listen(handler);
  await flushPromises();

  expect(walletModule.output).toEqual([{ commandId: 1, apduHex: '00a49000' }]);
});

it('passes the phone state of a command to the handler', async () => {
  const { walletModule, handler, cardEmulation } = setUp();
  const phoneState = { isUnlocked: true, hasScreenLock: false, isDeveloperModeOn: true };
  cardEmulation.listen(handler);

  walletModule.receiveCommand('01', phoneState);
  await flushPromises();

  expect(handler.handleCommand).toHaveBeenCalledWith(Uint8Array.of(1), phoneState);
});

it('sends a late response under the id of its own command', async () => {
  const { walletModule, handler, cardEmulation } = setUp();
  cardEmulation.listen(handler);

  walletModule.receiveCommand('01');
  walletModule.receiveCommand('02');
  await flushPromises();

  expect(walletModule.output).toEqual([
    { commandId: 1, apduHex: '019000' },
    { commandId: 2, apduHex: '029000' },
  ]);
});

it('answers a second tap on the same service instance with no new handshake', async () => {
  const { walletModule, handler, cardEmulation } = setUp();
  cardEmulation.listen(handler);
  walletModule.receiveCommand('01');
  await flushPromises();
  walletModule.endTap();

  walletModule.receiveCommand('02');
  await flushPromises();

  expect(handler.handleDeactivation).toHaveBeenCalledTimes(1);
  expect(walletModule.output.at(-1)).toEqual({ commandId: 2, apduHex: '029000' });
});

it('delays the end of a tap while a command is in progress', async () => {
  const { walletModule, handler, cardEmulation } = setUp();
  handler.handleCommand.mockReturnValueOnce(new Promise(() => {}));
  cardEmulation.listen(handler);

  walletModule.receiveCommand('01');
  walletModule.endTap();
  await flushPromises();

  expect(handler.handleDeactivation).not.toHaveBeenCalled();
});

it('closes the payment sheet after the pending response', async () => {
  const { walletModule, handler, cardEmulation } = setUp();
  cardEmulation.listen(handler);

  walletModule.receiveCommand('01');
  cardEmulation.stopPresentment('success');
  await flushPromises();

  expect(walletModule.output).toEqual([{ commandId: 1, apduHex: '019000' }, { isSuccess: true }]);
});

it('answers 6F00 and reports the error if the handler rejects', async () => {
  const { walletModule, crashReporter, handler, cardEmulation } = setUp();
  const error = new Error('Storage is full');
  handler.handleCommand.mockRejectedValueOnce(error);
  cardEmulation.listen(handler);

  walletModule.receiveCommand('01');
  await flushPromises();

  expect(walletModule.output).toEqual([{ commandId: 1, apduHex: '6f00' }]);
  expect(crashReporter.reportError).toHaveBeenCalledWith(error);
});

it('leaves a command to the next handler after unsubscribing', async () => {
  const { walletModule, handler, cardEmulation } = setUp();
  const unsubscribe = cardEmulation.listen({ handleCommand: async () => Uint8Array.of(0xff) });
  unsubscribe();

  walletModule.receiveCommand('01');
  cardEmulation.listen(handler);
  await flushPromises();

  expect(walletModule.output).toEqual([{ commandId: 1, apduHex: '019000' }]);
});
