import type { CardEmulation, PlatformAdapters } from '../../src/platform/types';

/** Accepts taps from `fallback` too, and reports its status on a device that cannot emulate a card. */
export function addFallbackRelay(
  platform: PlatformAdapters,
  fallback: CardEmulation,
): PlatformAdapters {
  const { cardEmulation, nfc } = platform;
  const relays = [cardEmulation, fallback];

  async function selectRelay(): Promise<CardEmulation> {
    const { availability } = await cardEmulation.getStatus();
    return availability === 'available' ? cardEmulation : fallback;
  }

  return {
    ...platform,
    nfc: { ...nfc, isEnabled: async () => (await selectRelay()) === fallback || nfc.isEnabled() },
    cardEmulation: {
      listen(handler) {
        const subscriptions = relays.map((relay) => relay.listen(handler));
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
      },
      getStatus: async () => (await selectRelay()).getStatus(),
      requestDefaultWallet: async () => (await selectRelay()).requestDefaultWallet(),
      startPresentment: async (message) => (await selectRelay()).startPresentment(message),
      stopPresentment: (status) => relays.forEach((relay) => relay.stopPresentment(status)),
    },
  };
}
