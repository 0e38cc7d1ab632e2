import { expect, it } from 'vitest';
import { loadConfig } from '../../src/config/config.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://tillwell@db.example/tillwell',
  SERVER_SECRET: 's'.repeat(32),
  PUBLIC_URL: 'https://pay.example/',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'no-reply@pay.example',
};

it.each(Object.keys(ENVIRONMENT))('refuses to load without %s', (name) => {
  expect(() => loadConfig({ ...ENVIRONMENT, [name]: undefined })).toThrow(name);
});

it('refuses a short secret without printing it', () => {
  expect(() => loadConfig({ ...ENVIRONMENT, SERVER_SECRET: 'hunter2' })).toThrow(
    /^Invalid configuration:\n {2}SERVER_SECRET: expected at least 32 characters$/,
  );
});

it('removes a trailing slash from PUBLIC_URL', () => {
  expect(loadConfig(ENVIRONMENT).PUBLIC_URL).toBe('https://pay.example');
});

it('allows no cross-origin client by default', () => {
  expect(loadConfig(ENVIRONMENT).CORS_ORIGINS).toEqual([]);
});
