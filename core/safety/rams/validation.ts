import { designBases, OTHER, scaffoldSystems } from './options';
import { getRiskBand, getRiskScore, STOP_BAND } from './risk';
import type { Hazard, RamsScaffold } from './schemas';

/** Returns a message, by field, for each gap that prevents signing. A draft may hold such gaps. */
export function findScaffoldErrors(scaffold: RamsScaffold): Record<string, string> {
  const errors: Record<string, string> = {};
  if (!scaffold.system) errors.system = 'Choose the system.';
  if (scaffold.system === scaffoldSystems.layher && scaffold.layherSystems.length === 0) {
    errors.layherSystems = 'Tick at least one Layher system.';
  }
  if (scaffold.types.length === 0) errors.types = 'Tick at least one type.';
  if (!scaffold.designBasis) errors.designBasis = 'Choose what it is built to.';
  if (scaffold.designBasis === designBases.engineered && !scaffold.designReference) {
    errors.designReference = 'Enter the reference of the engineer’s design.';
  }
  if ([...scaffold.types, ...scaffold.layherSystems].some((tick) => tick.startsWith(OTHER)) && !scaffold.notes) {
    errors.notes = 'You ticked “Other”. Describe it in the notes.';
  }
  return errors;
}

export function findScaffoldError(scaffold: RamsScaffold): string | null {
  const [message] = Object.values(findScaffoldErrors(scaffold));
  return message ? `${scaffold.name}: ${message}` : null;
}

export function findHazardError({ title, before, after }: Hazard): string | null {
  if (getRiskScore(after) > getRiskScore(before)) return `“${title}” is rated higher after its controls than before.`;
  return getRiskBand(after) === STOP_BAND
    ? `“${title}” still scores ${getRiskScore(after)}. Add controls to bring it under ${STOP_BAND.minScore}.`
    : null;
}
