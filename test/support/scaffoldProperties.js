import { buildScaffold } from '@soleboard/core/scaffold/build';
import { findFixes } from '@soleboard/core/scaffold/fixes';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildModel, createParamsArbitrary, getQuantities, listFailedRules, sumQuantities } from './scaffold.js';
import * as invariants from './scaffoldInvariants.js';

/**
 * Defines the tests that random drawings of every system must pass, and returns the drawings' models.
 * `systemInvariants` holds `[description, findViolations]` pairs. A change of parameters always cures `curableRules`.
 */
export function defineSharedProperties({ type, system, curableRules, systemInvariants }) {
  const sampleCount = type === 'independent' ? 40 : 15;
  const models = fc
    .sample(createParamsArbitrary(type, system), { seed: 20, numRuns: sampleCount })
    .flatMap((params) => buildScaffold({ type, system, params }).model ?? []);

  it('builds most of them', () => {
    expect(models.length).toBeGreaterThan(sampleCount * 0.7);
  });

  it.each([
    ['every standard runs unbroken from its base plate to the top', invariants.findUnsupportedLegs],
    ['every fitting touches the parts that it joins', invariants.findDetachedFittings],
    ['no part is doubled', invariants.findDoubledParts],
    ['nothing but a tie enters a wall', invariants.findPartsInWalls],
    ['every tie is on a wall or the plant', invariants.findFloatingTies],
    ['every coordinate is an integer', invariants.findNonIntegerParts],
    ...systemInvariants,
  ])('%s', (_description, findViolations) => {
    for (const model of models) expect(findViolations(model), JSON.stringify(model.params)).toEqual([]);
  });

  it('the load list equals the parts drawn', () => {
    for (const model of models) {
      const { NET, SHT, ...counted } = getQuantities(model);
      const isCladding = (part) => part.role === model.params.cladding;
      const pieces = model.parts.filter((part) => !isCladding(part) && !part.isDetail);
      expect(counted).toEqual(sumQuantities(pieces.map((part) => [part.code, 1])));
      expect((NET ?? SHT) > 0).toBe(model.parts.some(isCladding));
    }
  });

  it('each offered fix clears its failure, and a curable failure has one', () => {
    for (const model of models.slice(0, sampleCount / 3)) {
      for (const check of model.checks.filter(({ pass }) => !pass)) {
        const fixes = findFixes(model, check);
        for (const fix of fixes) {
          expect(listFailedRules(buildModel(type, fix.params, system))).not.toContain(check.rule);
        }
        if (curableRules.includes(check.rule)) expect(fixes, check.rule).not.toEqual([]);
      }
    }
  });

  it('no result is repeated, malformed or worded as an approval', () => {
    for (const { checks, titleBlock } of models) {
      const text = JSON.stringify([checks.map(({ message, drawn, limit }) => [message, drawn, limit]), titleBlock]);
      expect(text).not.toMatch(/NaN|Infinity|undefined|null|compliant|approved|\bsafe\b/);
      expect(new Set(checks.map((check) => check.rule)).size).toBe(checks.length);
    }
  });

  return models;
}
