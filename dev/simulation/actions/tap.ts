import { selectTapReadiness } from '../../../src/store/payment/selectors';
import { runTerminal, type AuthorizationRequest } from '../../terminal/terminal';
import type { Cryptogram } from '../observations';
import type { Simulation } from '../simulation';
import type { Tap } from '../steps';

/** Has no status word, so the terminal ends the exchange. */
const NO_RESPONSE = new Uint8Array();

function delayPresentation(
  simulation: Simulation,
  request: AuthorizationRequest,
  cryptogram: Cryptogram,
): void {
  const { bank, countState } = simulation.environment;
  const requestCount = bank.requestLog.length;
  simulation.delayedPresentations.push(() => {
    const laterRequests = bank.requestLog.slice(requestCount).join();
    countState('cryptogram presented after a refill', laterRequests.includes('/keys'));
    countState(
      'cryptogram presented after a revocation',
      laterRequests.includes('/key-revocations'),
    );
    bank.authorizePayment(request, cryptogram);
  });
}

export async function runTap(simulation: Simulation, tap: Tap): Promise<void> {
  const { bank, countState, network, phone } = simulation.environment;
  const { sale, event } = tap;
  let commandCount = 0;
  let isLinkLost = false;

  async function sendApdu(command: Uint8Array): Promise<Uint8Array> {
    if (isLinkLost) {
      return NO_RESPONSE;
    }
    const response = phone.sendApdu(command);
    commandCount += 1;
    if (event?.commandCount === commandCount) {
      if (event.kind === 'loseLink') {
        isLinkLost = true;
      } else {
        countState('response delivered during a tap', network.deliverDelayedResponses() > 0);
      }
    }
    return response.then((bytes) => (simulation.isRunning() ? bytes : NO_RESPONSE));
  }

  countState('tap with no key left', simulation.select(selectTapReadiness) === 'noKeys');
  phone.update({ randomChallenge: tap.isChallenged ? 'always' : 'never' });
  simulation.hasDrawnInteger = false;
  const result = await simulation.runOperation(() => runTerminal(sendApdu, sale));
  phone.endTap();

  const request = result?.outcome === 'online' ? result.request : null;
  const cryptogram = request && bank.tokenService.verifyCryptogram(request);
  const isAuthRequested = result?.outcome === 'seePhone';
  simulation.report({
    kind: 'tapEnded',
    sale,
    cryptogram,
    isPhoneLocked: phone.getState().isLocked,
    isChallenged: tap.isChallenged && simulation.hasDrawnInteger && isAuthRequested,
    isInDoubt: cryptogram === null && simulation.hasStorageFault,
  });

  if (isAuthRequested) {
    simulation.requestedSale = sale;
  }
  if (isLinkLost) {
    countState(cryptogram ? 'link lost with the cryptogram' : 'link lost before the cryptogram');
  } else if (cryptogram && tap.isPresentationDelayed) {
    delayPresentation(simulation, request, cryptogram);
  } else if (cryptogram) {
    bank.authorizePayment(request, cryptogram);
  }
}
