import { createHash, randomBytes } from 'node:crypto';

import { requestAuthorizationGrant } from './bankSignIn';

const CONFIG = {
  authorizationUrl: 'https://bank.example/auth?brand=retail',
  clientId: 'taplet',
  scope: 'openid email',
};

async function runSignIn(buildRedirectQuery = (state) => `code=abc&state=${state}`) {
  let parameters;
  const signInBrowser = {
    redirectUri: 'com.taplet://sign-in',
    async open(url) {
      parameters = Object.fromEntries(new URL(url).searchParams);
      return `com.taplet://sign-in?${buildRedirectQuery(parameters.state)}`;
    },
  };
  const random = { getBytes: (length) => Uint8Array.from(randomBytes(length)) };
  const grant = await requestAuthorizationGrant({ random, signInBrowser }, CONFIG);
  return { grant, parameters };
}

it('returns the code with the nonce that it sent', async () => {
  const { grant, parameters } = await runSignIn();

  expect(grant).toMatchObject({ code: 'abc', nonce: parameters.nonce });
});

it('sends the SHA-256 challenge of the verifier', async () => {
  const { grant, parameters } = await runSignIn();

  expect(parameters.code_challenge).toBe(
    createHash('sha256').update(grant.codeVerifier).digest('base64url'),
  );
});

it('requires a fresh sign-in at the bank', async () => {
  expect((await runSignIn()).parameters.max_age).toBe('0');
});

it("keeps the parameters of the bank's own address", async () => {
  expect((await runSignIn()).parameters.brand).toBe('retail');
});

it('rejects a redirect with another state', async () => {
  await expect(runSignIn(() => 'code=abc&state=other')).rejects.toMatchObject({
    failure: 'sign_in_failed',
  });
});

it("rejects a redirect with the bank's error", async () => {
  await expect(runSignIn((state) => `error=server_error&state=${state}`)).rejects.toMatchObject({
    failure: 'sign_in_failed',
  });
});

it("treats a cancellation on the bank's page as cancelled", async () => {
  const { grant } = await runSignIn((state) => `error=access_denied&state=${state}`);

  expect(grant).toBeNull();
});
