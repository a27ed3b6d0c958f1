import { describe, expect, test } from 'vitest';
import { createMemoryStorage } from '../../../../test/support/memoryDevice';
import { AccountStorage } from './AccountStorage';

async function storeValue(value) {
  const deviceStorage = createMemoryStorage();
  const storage = new AccountStorage(deviceStorage, 'user');
  await storage.write({ 'record/large': value });
  return { deviceStorage, storage };
}

describe('a value over 2 MB', () => {
  const longText = 'x'.repeat(5_000_000);

  test.each([
    ['one-byte characters', longText],
    ['three-byte characters', '€'.repeat(1_000_000)],
    ['surrogate pairs at odd offsets', '👷'.repeat(600_000)],
    ['surrogate pairs at even offsets', `x${'👷'.repeat(600_000)}`],
  ])('of %s is read back unchanged', async (_name, text) => {
    const { storage } = await storeValue(text);
    const entries = await storage.readAll('record/');
    expect(entries.map(([key, value]) => [key, value === text])).toEqual([['large', true]]);
  });

  test('can be replaced by a short one', async () => {
    const { storage } = await storeValue(longText);
    await storage.write({ 'record/large': 'short' });
    expect(await storage.readAll('record/')).toEqual([['large', 'short']]);
  });

  test('is removed with its chunks', async () => {
    const { deviceStorage, storage } = await storeValue(longText);
    await storage.remove(['record/large']);
    expect(await deviceStorage.getAllKeys()).toEqual([]);
  });
});
