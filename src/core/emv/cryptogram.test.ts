import { buildSessionKey, CARDS, MASTERCARD_CARD } from '../../../dev/fakes/testCards';
import { startTestEngine } from '../../../dev/fakes/testEngine';
import { parseTlv } from '../../../dev/terminal/tlvParser';
import { computeArqc } from './cryptogram';

const MAC_TAGS = ['9F02', '9F03', '9F1A', '95', '5F2A', '9A', '9C', '9F37', '82', '9F36', '9F10'];

it('reproduces the reference vector', () => {
  const input =
    '000000001200 000000000000 0528 0000000000 0978 270108 00 11223344 0040 0001 06011203A00000';

  const arqc = computeArqc('6092D7A700121309DE17AFF232F6CEC9', input.replaceAll(' ', ''));

  expect(arqc).toBe('B3F1270366C32C4A');
});

it.each(CARDS)('authenticates the chip data of a $network payment', async (card) => {
  const { runTap } = await startTestEngine();

  const { terminal } = await runTap({ amountMinor: 1200 }, { card });

  const chipData = parseTlv(terminal.request.chipData);
  const input = MAC_TAGS.map((tag) => chipData[tag]).join('');
  expect(chipData['9F26']).toBe(computeArqc(buildSessionKey(1), input));
});

it.each(CARDS)('fills a $network AAC with random bytes', async (card) => {
  const { runTap, random } = await startTestEngine();
  jest.spyOn(random, 'getBytes').mockImplementation((length) => new Uint8Array(length).fill(0xab));

  const tap = await runTap({ amountMinor: 1200 }, { card, blockReason: 'cardSuspended' });

  expect(tap.responseValues).toMatchObject({ '9F27': '00', '9F26': 'ABABABABABABABAB' });
});

describe('the IAD', () => {
  it.each([
    { name: 'Visa at level screen', iad: '06010101200000' },
    { name: 'Mastercard', context: { card: MASTERCARD_CARD }, iad: '06010201200000' },
    { name: 'level unlock', context: { isPhoneUnlocked: true }, iad: '06010102200000' },
    { name: 'an AAC', context: { blockReason: 'cardSuspended' }, iad: '06010101000000' },
    {
      name: 'required verification',
      sale: { verificationLimitMinor: 0 },
      context: { isPhoneUnlocked: true },
      iad: '06010102200100',
    },
  ])('encodes $name', async ({ sale, context, iad }) => {
    const { runTap } = await startTestEngine();

    const { responseValues } = await runTap({ amountMinor: 1200, ...sale }, context);

    expect(responseValues['9F10']).toBe(iad);
  });

  it('encodes level app', async () => {
    const { engine, runTap } = await startTestEngine();
    engine.grantPreAuth(null);

    const { responseValues } = await runTap({ amountMinor: 1200 }, { isPhoneUnlocked: true });

    expect(responseValues['9F10']).toBe('06010103200000');
  });
});
