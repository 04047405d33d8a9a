import { json, Router } from 'express';

import type { BankCard, Customer } from './customers';
import type { Ledger } from './ledger';
import type { TapletClient } from './tapletClient';

/** What the bank's staff do, for the preview's panel and the tests. */
export function createBackOfficeRouter(taplet: TapletClient, ledger: Ledger): Router {
  return Router()
    .use(json())
    .post('/customers', async (request, response) => {
      await ledger.addCustomer(request.body as Customer);
      response.json({});
    })
    .post('/cards/:cardId', async (request, response) => {
      await ledger.updateCard(request.params.cardId, request.body as Partial<BankCard>);
      response.json({});
    })
    .post('/devices/:deviceId/unlock', async (request, response) => {
      await taplet.unlockDevice(request.params.deviceId);
      response.json({});
    })
    .post('/devices/:deviceId/remove', async (request, response) => {
      await taplet.removeDevice(request.params.deviceId);
      response.json({});
    });
}
