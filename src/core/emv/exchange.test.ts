import { buildCardKeys, MASTERCARD_CARD, VISA_CARD } from '../../../dev/fakes/testCards';
import { startTestEngine } from '../../../dev/fakes/testEngine';
import { PREAMBLES, RECORDED_COMMANDS } from '../../../dev/terminal/recordedCommands';

const { selectPpse, selectMastercard, visaEur, mastercardReadRecord, mastercardEur } =
  RECORDED_COMMANDS;
const SELECT_CONTACT_PSE = '00A404000E315041592E5359532E444446303100';
const READ_UNKNOWN_RECORD = '00B2021400';

const IDLE = { card: VISA_CARD, preamble: [] };
const VISA = { card: VISA_CARD, preamble: PREAMBLES.visa };
const MASTERCARD = { card: MASTERCARD_CARD, preamble: PREAMBLES.mastercard };
const MASTERCARD_SELECTED = { card: MASTERCARD_CARD, preamble: PREAMBLES.mastercard.slice(0, 2) };
const MASTERCARD_INITIATED = { card: MASTERCARD_CARD, preamble: PREAMBLES.mastercard.slice(0, 3) };

describe.each([
  ['an empty command', IDLE, '', '6700'],
  ['a truncated header', IDLE, '00A404', '6700'],
  ['SELECT without a name', IDLE, '00A404000E', '6700'],
  ['an Lc larger than the data', VISA, visaEur.slice(0, -10), '6700'],
  ['an Lc smaller than the data', VISA, `${visaEur}0000`, '6700'],
  ['an extended length', IDLE, '00A40400000007A0000000031010', '6700'],
  ['a command of 64 KiB', IDLE, `00A40400FF${'00'.repeat(65531)}`, '6700'],
  ['short PDOL data', VISA, '80A8000002830000', '6700'],
  ['a wrong length in the command template', VISA, visaEur.replace('8335', '8334'), '6700'],
  ['PDOL data that was not requested', MASTERCARD_SELECTED, visaEur, '6700'],
  ['no command template', VISA, '80A8000000', '6700'],
  ['short CDOL data', MASTERCARD, '80AE80000600000000120000', '6700'],
  ['READ RECORD with data', MASTERCARD, '00B2011401FF', '6700'],
  ['SELECT with a wrong P1', IDLE, selectPpse.replace('00A404', '00A400'), '6A86'],
  ['SELECT with a wrong P2', IDLE, selectPpse.replace('00A40400', '00A40402'), '6A86'],
  ['GET PROCESSING OPTIONS with a wrong P1', VISA, visaEur.replace('80A800', '80A801'), '6A86'],
  ['GET PROCESSING OPTIONS with a wrong P2', VISA, visaEur.replace('80A80000', '80A80001'), '6A86'],
  ['READ RECORD for record 0', MASTERCARD, '00B2001400', '6A86'],
  ['READ RECORD with a wrong P2', MASTERCARD, '00B2011000', '6A86'],
  ['GENERATE AC with a wrong P2', MASTERCARD, mastercardEur.replace('AE8000', 'AE8001'), '6A86'],
  ['a reserved cryptogram type', MASTERCARD, mastercardEur.replace('80AE80', '80AEC0'), '6A86'],
  ['GET PROCESSING OPTIONS before SELECT', IDLE, visaEur, '6985'],
  ['READ RECORD before SELECT', IDLE, mastercardReadRecord, '6985'],
  ['READ RECORD before GET PROCESSING OPTIONS', MASTERCARD_SELECTED, mastercardReadRecord, '6985'],
  ['GENERATE AC before READ RECORD', MASTERCARD_INITIATED, mastercardEur, '6985'],
  ['GENERATE AC for Visa', VISA, mastercardEur, '6985'],
  ['an unknown record', MASTERCARD, READ_UNKNOWN_RECORD, '6A83'],
  ['a record of an unknown file', MASTERCARD, '00B2010C00', '6A83'],
  ['READ RECORD for Visa', VISA, mastercardReadRecord, '6A83'],
  ['the contact PSE', IDLE, SELECT_CONTACT_PSE, '6A82'],
  ['the AID of a card that is not paying', IDLE, selectMastercard, '6A82'],
  ['an unknown instruction', VISA, '80CA9F1700', '6D00'],
  ['an unknown class', IDLE, 'FFA4040000', '6E00'],
  ['an instruction of another class', VISA, visaEur.replace('80A8', '00A8'), '6E00'],
  ['a wrong tag for the command template', VISA, visaEur.replace('8335', '8435'), '6A80'],
  ['an amount that is not BCD', VISA, visaEur.replace('00001200', '000001E2'), '6A80'],
  ['a currency that is not BCD', VISA, visaEur.replace('0978', '097A'), '6A80'],
  ['a country that is not BCD', MASTERCARD, mastercardEur.replace('0528', '052F'), '6A80'],
])('%s', (_name, { card, preamble }, command, status) => {
  it(`gets status ${status}`, async () => {
    const { sendCommands } = await startTestEngine();

    expect(await sendCommands([...preamble, command], { card })).toBe(status);
  });

  it('consumes no key', async () => {
    const { engine, sendCommands } = await startTestEngine();

    await sendCommands([...preamble, command], { card });

    expect(engine.getSnapshot().keyCounts[card.id]).toBe(10);
  });

  it('leaves the next tap working', async () => {
    const { sendCommands, runTap } = await startTestEngine();
    await sendCommands([...preamble, command], { card });

    const { terminal } = await runTap({ amountMinor: 1200 }, { card });

    expect(terminal.outcome).toBe('online');
  });
});

describe.each([
  { ...VISA, request: visaEur },
  { ...MASTERCARD, request: mastercardEur },
])('a $card.network exchange', ({ card, preamble, request }) => {
  it('accepts commands without Le', async () => {
    const { sendCommands } = await startTestEngine();
    const commands = [...preamble, request].map((command) => command.slice(0, -2));

    expect(await sendCommands(commands, { card })).toContain('9F270180');
  });

  it('continues after READ RECORD for a record that was never announced', async () => {
    const { sendCommands } = await startTestEngine();

    const response = await sendCommands([...preamble, READ_UNKNOWN_RECORD, request], { card });

    expect(response).toContain('9F270180');
  });

  it('refuses a second cryptogram request', async () => {
    const { engine, sendCommands } = await startTestEngine();

    expect(await sendCommands([...preamble, request, request], { card })).toBe('6985');
    expect(engine.getSnapshot().keyCounts[card.id]).toBe(9);
  });

  it('refuses a second cryptogram request while the first is being stored', async () => {
    const { sendCommands, storage } = await startTestEngine();
    const writeStart = storage.suspendNextWrite();
    void sendCommands([...preamble, request], { card });
    await writeStart;

    expect(await sendCommands([request], { card })).toBe('6985');
  });

  it('ends when the link is lost', async () => {
    const { engine, sendCommands } = await startTestEngine();
    await sendCommands(preamble, { card });

    engine.endTap();

    expect(await sendCommands([request], { card })).toBe('6985');
  });

  it('ends when another card of the same network becomes the paying card', async () => {
    const { engine, sendCommands } = await startTestEngine();
    const otherCard = { ...card, id: 'other' };
    await engine.storeKeys([buildCardKeys(otherCard)]);
    await sendCommands(preamble, { card });

    expect(await sendCommands([request], { card: otherCard })).toBe('6985');
  });

  it('ends when the paying card is removed', async () => {
    const { sendCommands } = await startTestEngine();
    await sendCommands(preamble, { card });

    expect(await sendCommands([request], null)).toBe('6985');
  });
});
