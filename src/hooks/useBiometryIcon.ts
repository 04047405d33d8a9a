import type { IconName } from '../components/Icon';
import { selectBiometryKind } from '../store/device/selectors';
import { useAppSelector } from './useAppStore';

/** Returns null if the phone has no enrolled finger or face. */
export function useBiometryIcon(): IconName | null {
  return useAppSelector(selectBiometryKind);
}
