import { useEffect, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectTapFlow, selectTapFlowStartMs } from '../../store/payment/selectors';
import { dismissTapFlow } from '../../store/payment/thunks';
import { EnterPinStep, UnlockPhoneStep } from './AuthRequestSteps';
import { DeclinedStep, ResultStep } from './ResultSteps';
import { TapAgainStep } from './TapAgainStep';

export function PayScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const flow = useAppSelector(selectTapFlow);
  const startMs = useAppSelector(selectTapFlowStartMs);
  const handleClose = (): void => dispatch(dismissTapFlow());

  // This is the only route in the stack, so the back button would otherwise exit the app.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dispatch(dismissTapFlow());
      return true;
    });
    return () => subscription.remove();
  }, [dispatch]);

  switch (flow?.step) {
    case 'unlockPhone':
      return <UnlockPhoneStep request={flow.request} onClose={handleClose} />;
    case 'enterPin':
      return <EnterPinStep request={flow.request} onClose={handleClose} />;
    case 'tapAgain':
      return <TapAgainStep request={flow.request} onClose={handleClose} />;
    case 'result':
      return <ResultStep key={flow.entryId} entryId={flow.entryId} onClose={handleClose} />;
    case 'declined':
      return <DeclinedStep key={startMs} decline={flow.decline} onClose={handleClose} />;
    case undefined:
      return null;
  }
}
