import { expect, test } from 'vitest';
import { buildTagUrl, createTagCode, extractTagCode } from './tagCode';

test.each(['00000000-0000-4000-8000-000000000000', 'ffffffff-ffff-4fff-bfff-ffffffffffff'])(
  'the code from %s has two groups of four unambiguous characters',
  (uuid) => {
    expect(createTagCode(uuid)).toMatch(/^[2-9A-HJKMNP-TV-Z]{4}-[2-9A-HJKMNP-TV-Z]{4}$/);
  },
);

test('each of the first twelve UUID digits changes the code', () => {
  const uuids = Array.from({ length: 12 }, (_, index) => '1'.padStart(index + 1, '0').padEnd(32, '0'));
  expect(new Set(uuids.map(createTagCode)).size).toBe(12);
});

test.each(['K7M4-9QXD', ' k7m4 9qxd ', 'k7m4–9qxd', `${buildTagUrl('https://example.com', 'K7M4-9QXD')}?from=tag`])(
  '%j gives the same code',
  (text) => {
    expect(extractTagCode(text)).toBe('K7M49QXD');
  },
);
