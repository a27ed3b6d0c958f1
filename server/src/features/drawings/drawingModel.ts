import { buildScaffold } from '@soleboard/core/scaffold/build';
import type { DrawingInput, ScaffoldModel } from '@soleboard/core/scaffold/model';
import { isEmpty, mapKeys } from 'lodash-es';
import { createInvalidError } from '../../http/errors';

/** Throws a 400 that names each parameter at fault if `drawing` cannot be built. */
export function buildModelOrRefuse(drawing: DrawingInput): ScaffoldModel {
  const result = buildScaffold(drawing);
  if (result.ok) return result.model;
  const fields = mapKeys(result.fields, (_message, path) => `params.${path}`);
  throw createInvalidError(isEmpty(fields) ? { params: result.message } : fields);
}
