import { readFileSync } from 'node:fs';
import { AppRegistry, AppState } from 'react-native';

import { createFakeWalletModule } from '../../../dev/phone/fakeWalletModule';
import { createLifecycle } from './lifecycle';

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

function setUp() {
  const walletModule = createFakeWalletModule();
  return { walletModule, lifecycle: createLifecycle(walletModule) };
}

describe('runBackgroundTask', () => {
  it('registers the headless task that Android starts', () => {
    const path = 'android/app/src/main/java/com/taplet/bridge/BackgroundTasks.kt';
    const [, taskKey] = readFileSync(path, 'utf8').match(/TASK_KEY = "(\w+)"/);

    setUp();

    expect(registerHeadlessTask).toHaveBeenCalledWith(taskKey, expect.any(Function));
  });

  it('keeps a native task active only while the callback runs', async () => {
    const { walletModule, lifecycle } = setUp();

    const taskCount = await lifecycle.runBackgroundTask(
      async () => walletModule.activeTaskIds.size,
    );

    expect(taskCount).toBe(1);
    expect(walletModule.activeTaskIds.size).toBe(0);
  });

  it('finishes the native task if the callback rejects', async () => {
    const { walletModule, lifecycle } = setUp();

    const result = lifecycle.runBackgroundTask(() => Promise.reject(new Error('Sync failed')));

    await expect(result).rejects.toThrow('Sync failed');
    expect(walletModule.activeTaskIds.size).toBe(0);
  });

  it('keeps the outer task active after a nested one', async () => {
    const { walletModule, lifecycle } = setUp();

    const activeTaskIds = await lifecycle.runBackgroundTask(async () => {
      await lifecycle.runBackgroundTask(async () => {});
      return [...walletModule.activeTaskIds];
    });

    expect(activeTaskIds).toEqual([1]);
  });
});

describe('subscribe', () => {
  function recordEvents(lifecycle) {
    const events = [];
    lifecycle.subscribe((event) => events.push(event));
    return events;
  }

  function emitAppStates(...states) {
    const [, listener] = AppState.addEventListener.mock.lastCall;
    states.forEach((state) => listener(state));
  }

  it('reports leaving the app and returning to it', () => {
    const events = recordEvents(setUp().lifecycle);

    emitAppStates('inactive', 'background', 'active');

    expect(events).toEqual(['background', 'foreground']);
  });

  it('ignores the inactive state of a system prompt', () => {
    const events = recordEvents(setUp().lifecycle);

    emitAppStates('inactive', 'active');

    expect(events).toEqual([]);
  });

  it('reports only the system events of the screen lock', () => {
    const { walletModule, lifecycle } = setUp();
    const events = recordEvents(lifecycle);

    ['screenLocked', 'nfcDisabled', 'phoneUnlocked'].forEach(walletModule.emitSystemEvent);

    expect(events).toEqual(['screenLocked', 'phoneUnlocked']);
  });
});
