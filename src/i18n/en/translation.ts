import { addCard, card, cardDetail, walletSetup } from './cards';
import { common, failure, time } from './common';
import { dashboard, history } from './dashboard';
import { pay, payment, receipt } from './payment';
import { devices, faq, security, settings } from './settings';
import { deviceCheck, launch, locked, pin, signIn, unlock } from './setup';

export const translation = {
  addCard,
  card,
  cardDetail,
  common,
  dashboard,
  deviceCheck,
  devices,
  failure,
  faq,
  history,
  launch,
  locked,
  pay,
  payment,
  pin,
  receipt,
  security,
  settings,
  signIn,
  time,
  unlock,
  walletSetup,
} as const;
