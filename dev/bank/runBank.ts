import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import express, { type ErrorRequestHandler } from 'express';
import { z } from 'zod';

import { waitForPort } from '../services/portChecks';
import type { AuthorizationRequest } from '../terminal/terminal';
import { createBackOfficeRouter } from './backOffice';
import { authorizePayment } from './cardHost';
import { TEST_CUSTOMERS } from './customers';
import { EXCHANGE_RATES } from './exchangeRates';
import { createLedger } from './ledger';
import { renderFaqPage } from './pages';
import { createSignInRouter } from './signIn';
import { createTapletClient } from './tapletClient';

const { API_URL, BANK_URL, PREVIEW_URL } = z
  .object({ API_URL: z.url(), BANK_URL: z.url(), PREVIEW_URL: z.url() })
  .parse(process.env);
const REDIRECT_URIS = ['com.taplet://sign-in', `${PREVIEW_URL}/signed-in.html`];

const taplet = createTapletClient(API_URL);
const ledger = createLedger(taplet);

async function publishBankData(): Promise<void> {
  const terms = await readFile(path.join(__dirname, 'terms.txt'), 'utf8');
  await taplet.putTerms(createHash('sha256').update(terms).digest('hex').slice(0, 8), terms);
  await taplet.putExchangeRates(EXCHANGE_RATES);
  for (const customer of TEST_CUSTOMERS) {
    await ledger.addCustomer(customer);
  }
}

// Express recognizes an error handler by its four parameters.
const sendErrorMessage: ErrorRequestHandler = (error: Error, _request, response, _next) => {
  response.status(500).type('text').send(error.message);
};

async function runBank(): Promise<void> {
  await waitForPort(Number(new URL(API_URL).port));
  await publishBankData();

  express()
    .use(express.static(path.join(__dirname, 'public')))
    .use('/fonts', express.static(path.join(__dirname, '../../assets/fonts')))
    .get('/faq', (_request, response) => response.send(renderFaqPage()))
    .post('/card-host/authorizations', express.json(), async (request, response) => {
      response.json(await authorizePayment(taplet, ledger, request.body as AuthorizationRequest));
    })
    .use('/back-office', createBackOfficeRouter(taplet, ledger))
    .use(createSignInRouter(ledger, BANK_URL, REDIRECT_URIS))
    .use(sendErrorMessage)
    .listen(Number(new URL(BANK_URL).port), '127.0.0.1');
}

void runBank();
