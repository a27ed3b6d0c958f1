import { companyDefinition } from '@soleboard/core/records/company/company';
import { createMediaKey } from '@soleboard/core/records/mediaKeys';
import { copyParties } from '@soleboard/core/records/parties';
import { createTagRequest } from '@soleboard/documents/site/requests';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { buildPartialDefinition } from './missingImages';

const logoKey = createMediaKey(randomUUID());
const parties = copyParties(companyDefinition.input.parse({ name: 'Example Scaffolding', logoKey }));
const request = createTagRequest(
  { description: 'Rear', tagCode: 'K7M4-9QXD', loadClass: 3 },
  parties,
  'https://example.com',
);

test('a logo that is on the device is printed', () => {
  const { content } = buildPartialDefinition(request, { [logoKey]: 'data:image/png;base64,' });
  expect(JSON.stringify(content)).toContain(`"image":"${logoKey}"`);
});

test('a logo that is not on the device becomes the company’s initials', () => {
  const content = JSON.stringify(buildPartialDefinition(request, {}).content);
  expect(content).toContain('"text":"ES"');
  expect(content).not.toMatch(/"image"|not on the device/);
});
