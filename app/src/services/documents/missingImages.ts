import { MEDIA_KEY_PATTERN } from '@soleboard/core/records/mediaKeys';
import { buildDefinition, type DocumentImages, type DocumentRequest } from '@soleboard/documents/registry';
import { cloneDeepWith } from 'lodash-es';
import type { TDocumentDefinitions } from 'pdfmake/interfaces';

const MISSING_IMAGE_TEXT = 'This picture is not on the device. Open the PDF with signal to include it.';

/** Like `buildDefinition`, but a logo absent from `images` becomes the company's initials, and any other picture a note. */
export function buildPartialDefinition(request: DocumentRequest, images: DocumentImages): TDocumentDefinitions {
  const isMissing = (key: unknown): boolean => typeof key === 'string' && MEDIA_KEY_PATTERN.test(key) && !images[key];
  const requestWithoutLogo: DocumentRequest = cloneDeepWith(request, (value, field) =>
    field === 'logoKey' && isMissing(value) ? null : undefined,
  );
  return cloneDeepWith(buildDefinition(requestWithoutLogo, images), (node) =>
    isMissing(node?.image) ? { text: MISSING_IMAGE_TEXT, style: 'muted' } : undefined,
  );
}
