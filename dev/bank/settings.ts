export const BANK_NAME = 'Kestrel Bank';

// These credentials are public. They protect only services that listen on loopback.
export const OPENID_CLIENT = { id: 'taplet', secret: 'development-openid-client-secret' };
export const ISSUER_API_KEY = 'development-issuer-api-key-0123456789';
export const SUPPORT_AGENT = { username: 'support', password: 'development-support-password' };
