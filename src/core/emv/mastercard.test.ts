import { MASTERCARD_CARD } from '../../../dev/fakes/testCards';
import { startTestEngine } from '../../../dev/fakes/testEngine';
import { PREAMBLES, RECORDED_COMMANDS } from '../../../dev/terminal/recordedCommands';
import { parseTlv } from '../../../dev/terminal/tlvParser';
import { MASTERCARD_APPLICATION } from './mastercard';

const { selectPpse, selectMastercard, mastercardProcessingOptions, mastercardEur, mastercardZar } =
  RECORDED_COMMANDS;
const card = MASTERCARD_CARD;

async function getLastResponseValues(commands, context = {}) {
  const { sendCommands } = await startTestEngine();
  const response = await sendCommands(commands, { card, ...context });
  expect(response.slice(-4)).toBe('9000');
  return parseTlv(response.slice(0, -4));
}

function readTerminalProfile({ terminalType = '22', cvmResults = '000000' }) {
  const values = new Map(Object.entries({ '9F35': terminalType, '9F34': cvmResults }));
  return MASTERCARD_APPLICATION.readTerminalProfile(values);
}

it('lists only the Mastercard application in the PPSE', async () => {
  const values = await getLastResponseValues([selectPpse]);

  expect(values).toMatchObject({ '4F': 'A0000000041010', '87': '01', '9F2A': '02' });
});

it('announces no PDOL', async () => {
  const values = await getLastResponseValues([selectMastercard]);

  expect(Object.keys(values).sort()).toEqual(['50', '84', '87']);
});

it("returns the token's AIP and the location of its record", async () => {
  const values = await getLastResponseValues([selectMastercard, mastercardProcessingOptions]);

  expect(values).toEqual({ '82': '1A80', '94': '10010100' });
});

it('returns the record, without a cardholder name', async () => {
  const values = await getLastResponseValues(PREAMBLES.mastercard);

  expect(values).toEqual({
    '57': '5555555555554444D320220100000F',
    '5A': '5555555555554444',
    '5F24': '320229',
    '5F34': '01',
    '5F28': '0528',
    '8C': '9F02069F03069F1A0295055F2A029A039C019F37049F35019F34039F15029F4E14',
    '8E': '000000000000000002031F03',
    '9F07': 'FF00',
    '9F08': '0002',
    '9F0D': 'FFFFFFFFFF',
    '9F0E': '0000000000',
    '9F0F': 'FFFFFFFFFF',
  });
});

it('answers the recorded 12 EUR command with an ARQC', async () => {
  const values = await getLastResponseValues([...PREAMBLES.mastercard, mastercardEur]);

  expect(values).toEqual({
    '9F27': '80',
    '9F36': '0001',
    '9F26': expect.stringMatching(/^[0-9A-F]{16}$/),
    '9F10': '06010201200000',
  });
});

it.each([
  { command: mastercardEur, amountMinor: 1200, currency: 'EUR', merchantName: 'ACME Peanuts' },
  { command: mastercardZar, amountMinor: 15000, currency: 'ZAR', merchantName: null },
])('reads the payment from the recorded $currency command', async ({ command, ...payment }) => {
  const { engine, sendCommands } = await startTestEngine();
  engine.grantPreAuth(null);

  await sendCommands([...PREAMBLES.mastercard, command], { card, isPhoneUnlocked: true });

  expect(engine.getSnapshot().history).toMatchObject([payment]);
});

it('asks for the phone with an AAC and DF4B 000100', async () => {
  const values = await getLastResponseValues([...PREAMBLES.mastercard, mastercardZar]);

  expect(values).toMatchObject({ '9F27': '00', DF4B: '000100' });
});

it('reports on-device verification on an unlocked phone', async () => {
  const commands = [...PREAMBLES.mastercard, mastercardEur];

  const values = await getLastResponseValues(commands, { isPhoneUnlocked: true });

  expect(values).toMatchObject({ '9F27': '80', DF4B: '001000' });
});

it('reports on-device verification at level app', async () => {
  const { engine, runTap } = await startTestEngine();
  engine.grantPreAuth(null);

  const { responseValues } = await runTap({ amountMinor: 15000 }, { card, isPhoneUnlocked: true });

  expect(responseValues.DF4B).toBe('001000');
});

it('answers a TC request with an ARQC', async () => {
  const tcRequest = mastercardEur.replace('80AE80', '80AE40');

  const values = await getLastResponseValues([...PREAMBLES.mastercard, tcRequest]);

  expect(values['9F27']).toBe('80');
});

it('answers an AAC request with an AAC and no DF4B', async () => {
  const aacRequest = mastercardEur.replace('80AE80', '80AE00');

  const values = await getLastResponseValues([...PREAMBLES.mastercard, aacRequest]);

  expect(values['9F27']).toBe('00');
  expect(values).not.toHaveProperty('DF4B');
});

it.each([
  ['000000', 'unspecified'],
  ['010002', 'required'],
  ['020300', 'required'],
  ['420300', 'required'],
  ['1E0300', 'required'],
  ['1F0302', 'notRequired'],
  ['3F0002', 'notRequired'],
])('reads CVM results %s as %s', (cvmResults, verification) => {
  expect(readTerminalProfile({ cvmResults })).toMatchObject({ verification });
});

it.each([
  ['13', true],
  ['16', true],
  ['22', false],
  ['23', true],
  ['25', false],
  ['26', true],
  ['36', true],
])('reads terminal type %s as isOfflineOnly %s', (terminalType, isOfflineOnly) => {
  expect(readTerminalProfile({ terminalType })).toMatchObject({ isOfflineOnly });
});
