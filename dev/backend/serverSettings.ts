import path from 'node:path';

/** Server environment variables for development and tests. */
export const DEV_SERVER_SETTINGS = {
  AUTH_SECRET: 'development-only-secret-0123456789',
  MAIL_FROM: 'hello@cairnwell.test',
  PUBLIC_URL: 'https://api.cairnwell.test',
  OPERATOR_NAME: 'Example Operator Ltd',
  OPERATOR_ADDRESS: '1 Example Street, Leeds',
  OPERATOR_EMAIL: 'privacy@cairnwell.test',
  TRUSTED_PROXIES: 'none',
  DATABASE_POOL_SIZE: '5',
  ERASURE_LOG_DIRECTORY: path.join(import.meta.dirname, '../../.cache/erasures'),
  LOG_LEVEL: 'warn',
  // Every local client shares the loopback address.
  SIGN_IN_LIMIT_PER_ADDRESS: '100000',
  MAIL_LIMIT_PER_ADDRESS: '100000',
} as const;
