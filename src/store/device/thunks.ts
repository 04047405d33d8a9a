import { isDeviceSecure, listDeviceFailures } from '../../core/device/deviceCheck';
import { revokeAuthorizations } from '../auth/revokeAuthorizations';
import { refreshPaymentSnapshot } from '../payment/snapshot';
import type { AppThunk } from '../types';
import { deviceChecked } from './slice';

/** Reads the phone's settings, and wipes the payment keys if the phone is not secure. */
export function checkDevice(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { engine, platform }) => {
    const [emulation, isNfcOn, phoneState, isCompromised, biometryKind, areNoticesAllowed] =
      await Promise.all([
        platform.cardEmulation.getStatus(),
        platform.nfc.isEnabled(),
        platform.integrity.getPhoneState(),
        platform.integrity.isCompromised(),
        platform.biometrics.getKind(),
        platform.notices.isAllowed(),
      ]);
    const { availability, isDefaultWallet, isSecureNfcOn } = emulation;
    const signals = { ...phoneState, availability, isNfcOn, isCompromised };

    dispatch(
      deviceChecked({
        failures: listDeviceFailures(signals),
        isNfcOn,
        biometryKind,
        walletSetup: { isDefaultWallet, isSecureNfcOn, areNoticesAllowed },
      }),
    );

    if (!isDeviceSecure(signals)) {
      dispatch(revokeAuthorizations());
      await engine.wipeKeys();
      dispatch(refreshPaymentSnapshot());
    }
  };
}

export function requestDefaultWallet(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { platform }) => {
    await platform.cardEmulation.requestDefaultWallet();
    await dispatch(checkDevice());
  };
}

export function requestNoticePermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { platform }) => {
    await platform.notices.requestPermission();
    await dispatch(checkDevice());
  };
}
