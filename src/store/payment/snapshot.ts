import type { AppThunk } from '../types';
import { snapshotChanged } from './slice';

/** Follows each change of the engine, which notifies nobody so that a tap runs no store code. */
export function refreshPaymentSnapshot(): AppThunk {
  return (dispatch, _getState, { engine }) => {
    dispatch(snapshotChanged(engine.getSnapshot()));
  };
}
