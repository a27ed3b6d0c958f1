import { buildScaffold } from '@soleboard/core/scaffold/build';
import type { DrawingInput, ScaffoldModel } from '@soleboard/core/scaffold/model';
import { listParamNames } from '@soleboard/core/scaffold/paramNames';
import { isEmpty, isEqual, mapKeys, omit } from 'lodash-es';
import { createInvalidError } from '../../http/errors';

/** Throws a 400 that names each parameter at fault if `drawing` cannot be built. */
export function buildModelOrRefuse(drawing: DrawingInput): ScaffoldModel {
  const result = buildScaffold(drawing);
  if (result.ok) return result.model;
  const fields = mapKeys(result.fields, (_message, path) => `params.${path}`);
  throw createInvalidError(isEmpty(fields) ? { params: result.message } : fields);
}

/**
 * Throws a 400 if `params` sets something that `model` leaves out, because its checks would then describe another
 * scaffold. A value that equals `storedParams` is accepted, so that a drawing's type or system can be changed alone.
 */
export function assertParamsDrawn(
  model: ScaffoldModel,
  params: Record<string, unknown>,
  storedParams: Record<string, unknown> = {},
): void {
  const usedNames = listParamNames(model.type, model.system);
  const unusedMessage = `This type and system take only: ${usedNames.join(', ')}. Lengths are in millimetres.`;
  const errors = Object.entries(omit(model.params, usedNames))
    .filter(([name, defaultValue]) => name in params && !isEqual(params[name], defaultValue))
    .filter(([name]) => !isEqual(params[name], storedParams[name]))
    .map(([name]) => [`params.${name}`, unusedMessage]);
  const topLift = Math.max(...model.layout.faces.flatMap((face) => face.levels.map((level) => level.lift)));
  if (!('lifts' in params) && model.params.liftHeights.length > topLift) {
    errors.push(['params.lifts', 'Set lifts as well: liftHeights lists more lifts than are drawn.']);
  }
  if (errors.length > 0) throw createInvalidError(Object.fromEntries(errors));
}
