import { createHash } from 'node:crypto';
import path from 'node:path';

import { BANK_NAME, ISSUER_API_KEY, OPENID_CLIENT } from '../bank/settings';
import { getLocalUrl, type StackPorts } from './ports';
import { findServerPrograms, PROJECT_DIRECTORY } from './serverCommands';

export const DEV_DATABASE_URL = process.env.DATABASE_URL || 'postgresql:///taplet_dev';
const REDIS_URL = process.env.REDIS_URL || 'redis://127.0.0.1:6379';

/** What keeps one stack apart from the others on a machine. */
export interface StackSettings {
  ports: StackPorts;
  databaseUrl: string;
  redisKeyPrefix: string;
  dataDirectory: string;
}

/** Returns the environment variables of all services. The secrets are for development only. */
export function buildEnvironment({
  ports,
  databaseUrl,
  redisKeyPrefix,
  dataDirectory,
}: StackSettings): NodeJS.ProcessEnv {
  const bankUrl = getLocalUrl(ports.bank);
  const nodePrograms = path.join(PROJECT_DIRECTORY, 'node_modules/.bin');

  return {
    PATH: [findServerPrograms(), nodePrograms, process.env.PATH].join(path.delimiter),
    API_URL: getLocalUrl(ports.api),
    BANK_URL: bankUrl,
    PREVIEW_URL: getLocalUrl(ports.preview),

    DATABASE_URL: databaseUrl,
    REDIS_URL,
    REDIS_KEY_PREFIX: redisKeyPrefix,
    TERMS_DIRECTORY: path.join(dataDirectory, 'terms'),
    MAILDEV_MAIL_DIRECTORY: path.join(dataDirectory, 'mail'),
    LOG_LEVEL: process.env.LOG_LEVEL || 'WARNING',

    SESSION_SECRET: 'development-session-secret-0123456789',
    KEY_ENCRYPTION_KEY: 'de'.repeat(32),
    ISSUER_MASTER_KEY: '000102030405060708090A0B0C0D0E0F',
    ISSUER_API_KEY_SHA256: createHash('sha256').update(ISSUER_API_KEY).digest('hex'),

    BANK_NAME,
    BANK_COUNTRY_CODE: '528',
    SUPPORT_PHONE_NUMBER: '+31 20 000 0000',
    FAQ_URL: `${bankUrl}/faq`,
    VISA_TOKEN_PREFIX: '411111',
    MASTERCARD_TOKEN_PREFIX: '555555',

    OIDC_ISSUER: bankUrl,
    OIDC_AUTHORIZATION_URL: `${bankUrl}/auth`,
    OIDC_CLIENT_ID: OPENID_CLIENT.id,
    OIDC_CLIENT_SECRET: OPENID_CLIENT.secret,

    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(ports.smtp),
    SMTP_SECURITY: 'none',
    MAIL_FROM: 'wallet@example.com',
  };
}
