// Lets a connected Android phone or a running emulator reach the development services as localhost.
import { spawnSync } from 'node:child_process';

import { DEV_PORTS } from './ports';

for (const port of [DEV_PORTS.api, DEV_PORTS.bank, DEV_PORTS.metro]) {
  const { error, status } = spawnSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  if (status !== 0) {
    console.error(
      error
        ? "adb was not found. Add the Android SDK's platform-tools directory to PATH."
        : `adb could not reverse port ${port}. Connect one phone or start one emulator, or set ANDROID_SERIAL.`,
    );
    process.exit(1);
  }
}
