import { describePayment } from '../../i18n/paymentText';
import type { Notice, NoticeText } from '../../platform/types';
import { selectLimits } from '../account/selectors';
import { startBackgroundTask } from '../backgroundTask';
import { selectIsOnline } from '../device/selectors';
import type { AppThunk, RootState } from '../types';
import { selectCounters, selectHistoryEntry } from './selectors';

/** All taps that did not pay share one notice, because only the latest one matters. */
const TAP_NOTICE_ID = 'tap';

function showNotice(notice: Notice): AppThunk {
  return startBackgroundTask((_dispatch, _getState, { platform }) => platform.notices.show(notice));
}

export function showTapNotice(text: NoticeText): AppThunk {
  return showNotice({ ...text, id: TAP_NOTICE_ID, channel: 'request' });
}

export function cancelTapNotice(): AppThunk {
  return startBackgroundTask((_dispatch, _getState, { platform }) =>
    platform.notices.cancel(TAP_NOTICE_ID),
  );
}

function selectIsScreenOnTotalLow(state: RootState): boolean {
  const limits = selectLimits(state);
  const { screenOnTotalCents } = selectCounters(state);
  return (
    limits !== null &&
    limits.maxScreenOnTotalCents - screenOnTotalCents < limits.maxScreenOnAmountCents
  );
}

/** Shows the entry's current status, in place of its earlier notice. */
export function showPaymentNotice(entryId: string): AppThunk {
  return (dispatch, getState, { i18n }) => {
    const state = getState();
    const entry = selectHistoryEntry(state, entryId);
    if (entry === null) {
      return;
    }
    const text = describePayment(i18n.t, entry, {
      isOnline: selectIsOnline(state),
      mayNeedUnlock: entry.authLevel === 'screen' && selectIsScreenOnTotalLow(state),
    });
    dispatch(showNotice({ ...text, id: entry.id, channel: 'result' }));
  };
}
