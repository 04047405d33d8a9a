/** The states and faults that a run must reach for its invariants to mean anything. */
const STATE_NAMES = [
  'step',
  'cryptogram at level screen',
  'cryptogram at level unlock',
  'cryptogram at level app',
  'refund',
  'locked payment in a foreign currency',
  'tap refused at the screen total after a restart',
  'tap refused at the unlock total after a restart',
  'tap refused by a challenge after a restart',
  'payment by PreAuth',
  'tap refused after its PreAuth was used',
  'lock with a restart between the PIN failures',
  'tap on a locked wallet after a restart',
  'unlock by support',
  'key wipe',
  'tap with no key left',
  'cryptogram presented after a refill',
  'cryptogram presented after a revocation',
  'full History',
  'History entry past 30 days',
  'reconnection with queued card changes',
  'link lost before the cryptogram',
  'link lost with the cryptogram',
  'response delivered during a tap',
  'storage: reject before the call',
  'storage: reject after the call',
  'storage: kill before the call',
  'storage: kill after the call',
  'network: lostRequest',
  'network: duplicatedRequest',
  'network: lostResponse',
  'network: delayedResponse',
  'network: duplicatedResponse',
] as const;

type StateName = (typeof STATE_NAMES)[number];

export interface Coverage {
  counts: Map<StateName, number>;
  countState: (name: StateName, isReached?: boolean) => void;
}

export function createCoverage(): Coverage {
  const counts = new Map(STATE_NAMES.map((name) => [name, 0]));
  return {
    counts,
    countState(name, isReached = true) {
      counts.set(name, (counts.get(name) ?? 0) + Number(isReached));
    },
  };
}
