import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppNavigation } from './useAppNavigation';

/** Closes a screen whose subject no longer exists, for example after a sync. */
export function useGoBackWhen(isMissing: boolean): void {
  const navigation = useAppNavigation();
  useFocusEffect(
    useCallback(() => {
      if (isMissing) {
        navigation.goBack();
      }
    }, [isMissing, navigation]),
  );
}
