import type { components, paths } from './schema';

type Schemas = components['schemas'];

export type BankConfig = Schemas['BankConfig'];
export type DeclineReason = Schemas['DeclineReason'];
export type DeviceSummary = Schemas['DeviceSummary'];
export type EligibleCard = Schemas['EligibleCard'];
export type ErrorCode = Schemas['ErrorCode'];
export type SyncResponse = Schemas['SyncResponse'];
export type Terms = Schemas['Terms'];
export type Transaction = Schemas['Transaction'];
export type WalletCard = Schemas['WalletCard'];

export type RequestBody<
  Path extends keyof paths,
  Method extends keyof paths[Path],
> = paths[Path][Method] extends { requestBody: { content: { 'application/json': infer Body } } }
  ? Body
  : never;

/** The server's refusal, or the reason why there is no answer. */
export type ApiFailure = ErrorCode | 'offline' | 'timeout' | 'unavailable';
