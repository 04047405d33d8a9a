import { MASTERCARD_CARD, VISA_CARD } from '../fakes/testCards';
import { startTestEngine } from '../fakes/testEngine';
import { parseTlv } from './tlvParser';

const COMMON_TAGS = '9F02 9F03 9F1A 95 5F2A 9A 9C 9F37 82 9F36 9F10 9F26 9F27 84 5F34'.split(' ');

it('sends the sale and the token number to the bank', async () => {
  const { runTap } = await startTestEngine();

  const { terminal } = await runTap({ amountMinor: 900, currency: 'CZK', merchantName: 'Večerka' });

  expect(terminal.request).toMatchObject({
    tokenNumber: '4111111111111111',
    amountMinor: 900,
    currency: 'CZK',
    type: 'purchase',
    merchantName: 'Večerka',
  });
});

it.each([
  { card: VISA_CARD, verificationTag: '9F6C' },
  { card: MASTERCARD_CARD, verificationTag: '9F34' },
])('puts the tags that the server reads in the chip data for $card.network', async (testCase) => {
  const { runTap } = await startTestEngine();

  const { terminal } = await runTap({ amountMinor: 1200 }, { card: testCase.card });

  const tags = Object.keys(parseTlv(terminal.request.chipData));
  expect(new Set(tags)).toEqual(new Set([...COMMON_TAGS, testCase.verificationTag]));
});

it.each([
  { sale: { amountMinor: 12.5 }, message: 'amountMinor is 12.5' },
  { sale: { amountMinor: 1e12 }, message: 'amountMinor is 1000000000000' },
  { sale: { amountMinor: 1200, currency: 'EURO' }, message: 'currency is EURO' },
])('rejects a sale in which $message', async ({ sale, message }) => {
  const { runTap } = await startTestEngine();

  await expect(runTap(sale)).rejects.toThrow(message);
});
