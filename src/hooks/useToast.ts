import Toast from 'react-native-toast-message';

import { usePlatform } from './useAppContext';

type ShowToast = (type: 'success' | 'error', message: string) => void;

export function useToast(): ShowToast {
  const { haptics } = usePlatform();
  return (type, message) => {
    haptics.play(type);
    Toast.show({ type, text1: message });
  };
}
