import fc from 'fast-check';

import { CARDS } from '../../../dev/fakes/testCards';
import { startTestEngine } from '../../../dev/fakes/testEngine';
import { PREAMBLES, RECORDED_COMMANDS } from '../../../dev/terminal/recordedCommands';
import { parseTlv } from '../../../dev/terminal/tlvParser';
import { STATUS } from './apdu';
import { encodeBytes, encodeInteger } from './hex';

const PARAMETERS = { seed: 20270108, numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 300) };
const REQUESTS = {
  visa: [RECORDED_COMMANDS.visaEur, RECORDED_COMMANDS.visaZar],
  mastercard: [RECORDED_COMMANDS.mastercardEur, RECORDED_COMMANDS.mastercardZar],
};

function replaceByte(command, [position, value]) {
  const index = (position * 2) % command.length;
  return command.slice(0, index) + encodeInteger(value, 1) + command.slice(index + 2);
}

function generateMutations(commands) {
  return fc
    .tuple(
      fc.constantFrom(...commands),
      fc.array(fc.tuple(fc.nat(60), fc.nat(255)), { maxLength: 4 }),
    )
    .map(([command, replacements]) => replacements.reduce(replaceByte, command));
}

/** Mixes noise with valid preambles, since noise alone never reaches the cryptogram. */
function generateCommands(network) {
  const recordedCommands = Object.values(RECORDED_COMMANDS);
  const noise = fc.oneof(
    fc.uint8Array({ maxLength: 300, size: 'max' }).map(encodeBytes),
    generateMutations(recordedCommands),
    fc
      .tuple(fc.constantFrom(...recordedCommands), fc.nat(60))
      .map(([command, byteCount]) => command.slice(0, byteCount * 2)),
  );
  const tap = generateMutations(REQUESTS[network]).map((request) => [
    ...PREAMBLES[network],
    request,
  ]);
  return fc.array(fc.oneof(fc.array(noise), tap), { maxLength: 8 }).map((groups) => groups.flat());
}

describe.each(CARDS)('after arbitrary commands to a $network card', (card) => {
  function checkProperty(assertResult) {
    const property = fc.asyncProperty(
      generateCommands(card.network),
      fc.boolean(),
      async (commands, isPhoneUnlocked) => {
        const testEngine = await startTestEngine();
        const responses = [];
        for (const command of commands) {
          responses.push(await testEngine.sendCommands([command], { card, isPhoneUnlocked }));
        }
        await assertResult(testEngine, responses);
      },
    );
    return fc.assert(property, PARAMETERS);
  }

  it('every response ends with a defined status word', () =>
    checkProperty((_testEngine, responses) => {
      const statuses = responses.map((response) => response.slice(-4));

      expect(Object.values(STATUS)).toEqual(expect.arrayContaining(statuses));
    }));

  it('a key was consumed for each ARQC and for nothing else', () =>
    checkProperty(({ engine }, responses) => {
      const arqcs = responses.filter(
        (response) => parseTlv(response.slice(0, -4))['9F27'] === '80',
      );

      expect(engine.getSnapshot().keyCounts[card.id]).toBe(10 - arqcs.length);
    }));

  it('the stored record is valid', () =>
    checkProperty(async ({ engine, restartEngine }) => {
      const restarted = await restartEngine();

      expect(restarted.engine.getSnapshot()).toEqual(engine.getSnapshot());
    }));

  it('the next tap works', () =>
    checkProperty(async ({ engine, runTap }) => {
      engine.grantPreAuth(null);

      const { terminal } = await runTap({ amountMinor: 100 }, { card, isPhoneUnlocked: true });

      expect(terminal.outcome).toBe('online');
    }));
});
