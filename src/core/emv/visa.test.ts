import { startTestEngine } from '../../../dev/fakes/testEngine';
import { PREAMBLES, RECORDED_COMMANDS } from '../../../dev/terminal/recordedCommands';
import { parseTlv } from '../../../dev/terminal/tlvParser';
import { VISA_APPLICATION } from './visa';

const { selectPpse, visaEur, visaZar } = RECORDED_COMMANDS;

it('lists only the Visa application in the PPSE', async () => {
  const { sendCommands } = await startTestEngine();

  const response = await sendCommands([selectPpse]);

  const expected =
    '6F2D 840E325041592E5359532E4444463031 A51B BF0C18 6116 4F07A0000000031010 500456495341 870101 9F2A0103 9000';
  expect(response).toBe(expected.replaceAll(' ', ''));
});

it('announces the PDOL when the application is selected', async () => {
  const { sendCommands } = await startTestEngine();

  const response = await sendCommands(PREAMBLES.visa);

  const expected =
    '6F32 8407A0000000031010 A527 500456495341 870101 9F381B 9F6604 9F0206 9F0306 9F1A02 9505 5F2A02 9A03 9C01 9F3704 9F4E14 9000';
  expect(response).toBe(expected.replaceAll(' ', ''));
});

it('answers the recorded 12 EUR command with an ARQC', async () => {
  const { sendCommands } = await startTestEngine();

  const response = await sendCommands([...PREAMBLES.visa, visaEur]);

  expect(response).toMatch(/^77.*9000$/);
  expect(parseTlv(response.slice(0, -4))).toEqual({
    '82': '0040',
    '57': '4111111111111111D320220100000F',
    '5F34': '01',
    '9F27': '80',
    '9F36': '0001',
    '9F26': expect.stringMatching(/^[0-9A-F]{16}$/),
    '9F10': '06010101200000',
    '9F6C': '0000',
  });
});

it.each([
  { command: visaEur, amountMinor: 1200, currency: 'EUR', merchantName: 'ACME Peanuts' },
  { command: visaZar, amountMinor: 15000, currency: 'ZAR', merchantName: null },
])('reads the payment from the recorded $currency command', async ({ command, ...payment }) => {
  const { engine, sendCommands } = await startTestEngine();
  engine.grantPreAuth(null);

  await sendCommands([...PREAMBLES.visa, command], { isPhoneUnlocked: true });

  expect(engine.getSnapshot().history).toMatchObject([payment]);
});

it('asks for the phone with status 6986 and no data', async () => {
  const { sendCommands } = await startTestEngine();

  expect(await sendCommands([...PREAMBLES.visa, visaZar])).toBe('6986');
});

it('reports on-device verification on an unlocked phone', async () => {
  const { runTap } = await startTestEngine();

  const { responseValues } = await runTap({ amountMinor: 1200 }, { isPhoneUnlocked: true });

  expect(responseValues['9F6C']).toBe('0080');
});

it('reports on-device verification at level app', async () => {
  const { engine, runTap } = await startTestEngine();
  engine.grantPreAuth(null);

  const { responseValues } = await runTap({ amountMinor: 15000 }, { isPhoneUnlocked: true });

  expect(responseValues['9F6C']).toBe('0080');
});

it('answers an offline-only terminal with an AAC that claims no verification', async () => {
  const { runTap } = await startTestEngine();

  const tap = await runTap({ amountMinor: 1200, isOfflineOnly: true }, { isPhoneUnlocked: true });

  expect(tap.responseValues).toMatchObject({ '9F27': '00', '9F6C': '0000' });
});

it.each([
  ['00', 'purchase'],
  ['09', 'purchase'],
  ['20', 'refund'],
])('reads transaction type %s as a %s', async (typeCode, type) => {
  const { engine, sendCommands } = await startTestEngine();
  const command = visaEur.replace('27010800', `270108${typeCode}`);

  await sendCommands([...PREAMBLES.visa, command], { isPhoneUnlocked: true });

  expect(engine.getSnapshot().history).toMatchObject([{ type }]);
});

it.each([
  { ttq: '00000000', verification: 'unspecified', isOfflineOnly: false },
  { ttq: '37004000', verification: 'notRequired', isOfflineOnly: false },
  { ttq: '27C04000', verification: 'required', isOfflineOnly: false },
  { ttq: '28004000', verification: 'notRequired', isOfflineOnly: true },
])('reads TTQ $ttq', ({ ttq, ...profile }) => {
  expect(VISA_APPLICATION.readTerminalProfile(new Map([['9F66', ttq]]))).toEqual(profile);
});
