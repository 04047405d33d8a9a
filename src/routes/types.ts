import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type VerifyPurpose = 'confirmPayment' | 'enableQuickMode' | 'enableBiometrics';

export type TabParamList = {
  Dashboard: undefined;
  History: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Launch: undefined;
  StartFailed: undefined;
  DeviceCheck: undefined;
  SignIn: undefined;
  SetPin: undefined;
  Unlock: undefined;
  Locked: undefined;
  Pay: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddCard: undefined;
  Terms: { text: string };
  CardAdded: { cardId: string };
  WalletSetup: undefined;
  CardDetail: { walletCardId: string };
  PaymentDetail: { entryId: string };
  Verify: { purpose: VerifyPurpose };
  Security: undefined;
  ChangePin: undefined;
  Devices: undefined;
  Faq: { url: string };
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
