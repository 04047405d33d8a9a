import { selectBiometryKind } from '../store/device/selectors';
import { useAppSelector } from './useAppStore';

/** Returns null if the phone has no enrolled finger or face. */
export function useBiometryIcon(): 'face-recognition' | 'fingerprint' | null {
  const kind = useAppSelector(selectBiometryKind);
  return kind === 'face' ? 'face-recognition' : kind;
}
