import type { BankCard, Customer } from './customers';
import { postJson } from './postJson';

export async function addCustomer(bankUrl: string, customer: Customer): Promise<void> {
  await postJson(`${bankUrl}/back-office/customers`, customer);
}

export async function updateCard(
  bankUrl: string,
  cardId: string,
  changes: Partial<BankCard>,
): Promise<void> {
  await postJson(`${bankUrl}/back-office/cards/${cardId}`, changes);
}

export async function unlockDevice(bankUrl: string, deviceId: string): Promise<void> {
  await postJson(`${bankUrl}/back-office/devices/${deviceId}/unlock`);
}

export async function removeDevice(bankUrl: string, deviceId: string): Promise<void> {
  await postJson(`${bankUrl}/back-office/devices/${deviceId}/remove`);
}
