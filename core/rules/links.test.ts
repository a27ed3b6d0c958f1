import { expect, it } from 'vitest';
import { buildWhatsAppUrl, extractSignInToken } from './links';

it.each(['07700 900123', '+44 7700 900123', '+44 (0)7700 900123', '0044 7700-900123'])(
  'builds a WhatsApp link for %s',
  (phone) => {
    expect(buildWhatsAppUrl(phone, '£5 & more')).toBe('https://wa.me/447700900123?text=%C2%A35%20%26%20more');
  },
);

it('extracts the token from a link pasted with surrounding text', () => {
  expect(extractSignInToken('Sign in: <https://example.com/app/sign-in?token=a-b_C1>\n')).toBe('a-b_C1');
});
