import {
  addCard,
  removeCard,
  resumeCard,
  setDefaultCard,
  suspendCard,
} from '../../../src/store/account/cardThunks';
import { selectWalletCards } from '../../../src/store/account/selectors';
import { selectAppPhase, type AppPhase } from '../../../src/store/appPhase';
import { verifyBiometrics, verifyPin } from '../../../src/store/auth/pinThunks';
import { selectTapFlow } from '../../../src/store/payment/selectors';
import {
  chooseNextPaymentCard,
  confirmNextPayment,
  confirmTap,
} from '../../../src/store/payment/thunks';
import { setPaymentMode } from '../../../src/store/preferences/thunks';
import { TERMS } from '../../fakes/api/sampleData';
import { flushPendingWork, TEST_PIN, WRONG_PIN } from '../../fakes/testWallet';
import type { Simulation } from '../simulation';
import type { Authentication, CardChange } from '../steps';
import { failDeviceCheck, lockPhone, unlockPhone } from './phone';

const BIOMETRIC_PROMPT = { title: 'Confirm', cancelLabel: 'Use PIN' };
const QUEUED_CHANGES = { setDefault: setDefaultCard, suspend: suspendCard, remove: removeCard };

/** Resolves to the flow that the app shows. An action that it does not offer is skipped. */
async function openApp(simulation: Simulation): Promise<AppPhase> {
  await unlockPhone(simulation, true);
  return simulation.select(selectAppPhase);
}

async function runInterruption(
  simulation: Simulation,
  interruption: NonNullable<Authentication['interruption']>,
): Promise<void> {
  await flushPendingWork();
  return interruption.kind === 'lockPhone'
    ? lockPhone(simulation)
    : failDeviceCheck(simulation, interruption);
}

/** Dispatches what the prompt's screen dispatches after a passed check. */
async function completePurpose(simulation: Simulation, action: Authentication): Promise<void> {
  const { purpose, method, interruption } = action;
  const isTapPrompt = simulation.select(selectTapFlow)?.step === 'enterPin';
  if (purpose === 'confirmPayment' || (purpose === 'confirmTap' && isTapPrompt)) {
    const sale = purpose === 'confirmTap' ? simulation.requestedSale : null;
    await simulation.dispatch(
      sale ? confirmTap({ type: 'purchase', currency: 'EUR', ...sale }) : confirmNextPayment(),
    );
    // Either interruption voids a PreAuth, including one that is about to be granted.
    if (interruption === null) {
      simulation.report({ kind: 'preAuthGranted', sale });
    }
  } else if (purpose === 'enableQuickMode' && method === 'pin') {
    simulation.report({ kind: 'quickModeRequested' });
    await simulation.dispatch(setPaymentMode('quick'));
  }
}

export async function authenticate(simulation: Simulation, action: Authentication): Promise<void> {
  const { method, isCorrect, interruption } = action;
  if (!['unlock', 'wallet'].includes(await openApp(simulation))) {
    return;
  }
  simulation.environment.phone.update({ biometricResponse: isCorrect ? 'passed' : 'failed' });
  if (interruption) {
    simulation.authenticationDelay = runInterruption(simulation, interruption);
  }
  const pin = isCorrect ? TEST_PIN : WRONG_PIN;
  const result = await simulation.dispatch<string>(
    method === 'pin' ? verifyPin(pin) : verifyBiometrics(BIOMETRIC_PROMPT),
  );
  simulation.report({ kind: 'authenticationEnded', method, isCorrect, result });
  if (result === 'passed' && simulation.isRunning()) {
    await completePurpose(simulation, action);
  }
}

export async function enableSecureMode(simulation: Simulation): Promise<void> {
  if ((await openApp(simulation)) !== 'wallet') {
    return;
  }
  if ((await simulation.dispatch(setPaymentMode('secure'))) !== null) {
    simulation.report({ kind: 'secureModeEnabled' });
  }
}

export async function addMissingCard(simulation: Simulation): Promise<void> {
  const { eligibleCards, walletCards } = simulation.environment.bank.state;
  const card = eligibleCards.find(({ id }) => !walletCards.some(({ cardId }) => cardId === id));
  if (card && (await openApp(simulation)) === 'wallet') {
    await simulation.dispatch(addCard(card.id, TERMS.version));
  }
}

export async function changeCard(
  simulation: Simulation,
  { change, cardIndex }: CardChange,
): Promise<void> {
  const phase = await openApp(simulation);
  const cards = simulation
    .select(selectWalletCards)
    .filter((card) => change === 'remove' || card.isSuspendedByUser === (change === 'resume'));
  const card = cards[cardIndex % cards.length];
  if (phase !== 'wallet' || card === undefined) {
    return;
  }
  if (change === 'resume') {
    await simulation.dispatch(resumeCard(card.id));
  } else if (change === 'useForNextPayment') {
    await simulation.dispatch(chooseNextPaymentCard(card.id));
  } else {
    const isAccepted = (await simulation.dispatch(QUEUED_CHANGES[change](card.id))) !== null;
    simulation.report({ kind: 'cardChangeRequested', change: `${change} ${card.id}`, isAccepted });
  }
}
