import { expect, it } from 'vitest';
import { parseConfig } from '../config';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://db.example.test/cairnwell',
  SMTP_URL: 'smtps://user:password@mail.example.test',
  MAIL_FROM: 'hello@example.test',
  AUTH_SECRET: 'abcdefghijklmnopqrstuvwxyz0123456789',
  PUBLIC_URL: 'https://api.example.test',
  OPERATOR_NAME: 'Example Ltd',
  OPERATOR_ADDRESS: '1 Example Street, Leeds',
  OPERATOR_EMAIL: 'privacy@example.test',
  TRUSTED_PROXIES: 'none',
};

it('trusts no proxy for "none", and no origin by default', () => {
  expect(parseConfig({ ...VALID_ENVIRONMENT, PORT: '' })).toMatchObject({
    PORT: 3000,
    CORS_ORIGINS: [],
    TRUSTED_PROXIES: [],
  });
});

it('needs an explicit choice of proxies', () => {
  const parseProxies = (TRUSTED_PROXIES) =>
    parseConfig({ ...VALID_ENVIRONMENT, TRUSTED_PROXIES }).TRUSTED_PROXIES;
  expect(parseProxies('192.0.2.1, 2001:db8::/32')).toEqual(['192.0.2.1', '2001:db8::/32']);
  expect(() => parseProxies('')).toThrow('or "none" if clients connect directly');
  expect(() => parseProxies('proxy')).toThrow('must be "none", or IP addresses and CIDR ranges');
});

it.each(Object.keys(VALID_ENVIRONMENT))('requires %s', (name) => {
  expect(() => parseConfig({ ...VALID_ENVIRONMENT, [name]: undefined })).toThrow(name);
});

it.each([
  ['AUTH_SECRET', 'changeme'],
  ['AUTH_SECRET', 'ab'.repeat(32)],
  ['SMTP_URL', 'https://mail.example.test'],
  ['TRUSTED_PROXIES', 'true'],
  ['CORS_ORIGINS', '*'],
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'http://api.example.test'],
  ['APP_LINK_URL', 'cairnwell://auth'],
  ['APPLE_CLIENT_ID', 'uk.example.service'],
  ['APPLE_PRIVATE_KEY', 'not-a-key'],
])('refuses %s=%s without quoting the value', (name, value) => {
  const parseInvalidConfig = () => parseConfig({ ...VALID_ENVIRONMENT, [name]: value });
  expect(parseInvalidConfig).toThrow(name);
  expect(parseInvalidConfig).not.toThrow(value);
});
