import { createContext, useContext } from 'react';

import type { Wallet } from '../createWallet';
import type { PlatformAdapters, PlatformViews } from '../platform/types';

export interface AppDependencies {
  wallet: Wallet;
  views: PlatformViews;
}

export const AppContext = createContext<AppDependencies | null>(null);

export function useAppContext(): AppDependencies {
  const dependencies = useContext(AppContext);
  if (!dependencies) {
    throw new Error('useAppContext was called outside the AppContext provider');
  }
  return dependencies;
}

export function usePlatform(): PlatformAdapters {
  return useAppContext().wallet.platform;
}
