/** Results that depend on wind tables which the app does not hold. They never pass. */
import { formatForce, formatMetres } from '../format';
import type { BuiltScaffold } from '../system';
import { SOURCES } from './limits';
import { describeCompliance, findMembers, type Finding } from './result';

function createOpenFinding(
  { params }: BuiltScaffold,
  subject: Pick<Finding, 'rule' | 'title' | 'drawn'>,
  enteredText: string | null,
): Finding {
  const finding = { ...subject, problem: 'Confirm from your compliance sheet or design.', needsCompliance: true };
  return params.compliance && enteredText !== null
    ? { ...finding, outcome: 'asEntered', limit: enteredText, source: describeCompliance(params.compliance) }
    : { ...finding, outcome: 'confirm', limit: 'From the sheet or design', source: SOURCES.notHeld };
}

/** Wind and safe height share one result until either is entered. `hasKnownSafeHeight` is true if a rule bounds it. */
export function checkExposure(scaffold: BuiltScaffold, hasKnownSafeHeight: boolean): Finding[] {
  const { params, layout, assembly } = scaffold;
  const { windExposure = null, maxHeight = null, tieDuty = null } = params.compliance ?? {};
  const isOutdoors = params.location === 'outdoors';
  const isHeightOpen = maxHeight === null && (isOutdoors || !hasKnownSafeHeight);
  const isCombined = isOutdoors && isHeightOpen && windExposure === null;
  const height = formatMetres(layout.height);

  const findings: Finding[] = [];
  if (isOutdoors) {
    const title = isCombined ? 'Wind and safe height' : 'Wind exposure';
    findings.push(createOpenFinding(scaffold, { rule: 'wind', title, drawn: `Outdoors, ${height}` }, windExposure));
  }
  if (isHeightOpen && !isCombined) {
    findings.push(createOpenFinding(scaffold, { rule: 'safeHeight', title: 'Safe height', drawn: height }, null));
  }
  if (assembly.ties.length > 0) {
    const subject = { rule: 'tieDuty', title: 'Tie duty', drawn: `${assembly.ties.length} ties` };
    findings.push(createOpenFinding(scaffold, subject, tieDuty === null ? null : formatForce(tieDuty)));
  }
  return findings;
}

/** A sheet or design that states ties is for a tied scaffold, so its other limits do not hold without them. */
export function checkEnteredTies(scaffold: BuiltScaffold): Finding[] {
  const { type, params, lattice, assembly } = scaffold;
  const { compliance } = params;
  if (!compliance || assembly.ties.length > 0) return [];
  const { kind, designCovers, tieDuty, maxTieSpacingUp, maxTieSpacingAlong } = compliance;
  const statesTies = [tieDuty, maxTieSpacingUp, maxTieSpacingAlong].some((value) => value !== null);
  const hasDesignedRakers = params.tieType === 'raker' && kind === 'design' && designCovers.includes('rakers');
  if (!statesTies || hasDesignedRakers) return [];
  const finding: Finding = {
    rule: 'enteredTies',
    title: `Ties on the ${kind}`,
    outcome: 'fail',
    drawn: 'No ties',
    limit: 'Tied',
    source: describeCompliance(compliance),
    problem: `The ${kind} gives a tie spacing or duty, so it is for a tied scaffold. This one has no ties.`,
    needsCompliance: true,
    getFault: () => ({
      partIndexes: findMembers(scaffold, lattice.legs),
      remedies: [{ label: 'Add ties', changes: { tieType: type === 'platformOnPlant' ? 'clamp' : 'anchor' } }],
    }),
  };
  return [finding];
}
