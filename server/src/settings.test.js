import { expect, it } from 'vitest';
import { readSettings } from './settings';

const environment = {
  DATABASE_URL: 'postgres://localhost/soleboard',
  PUBLIC_URL: 'https://app.example.com/',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'mail@example.com',
  MEDIA_DIR: 'media',
  APP_SECRET: 'a-long-enough-secret',
};

it.each(Object.keys(environment))('names %s when it is missing', (name) => {
  expect(() => readSettings({ ...environment, [name]: undefined })).toThrow(`${name} is required`);
});

it('trusts no proxy by default', () => {
  expect(readSettings(environment).trustProxy).toBe(false);
});
