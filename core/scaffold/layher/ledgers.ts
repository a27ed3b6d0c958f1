import { getProtection } from '../layout/edgeProtection';
import type { LayherAssembler } from './LayherAssembler';
import { TOP_RAIL_HEIGHT } from './sizes';

/**
 * Fills the spans that have no transom, and adds the single rail of an undecked lift. Along an independent, decks take
 * the place of ledgers, except where a ledger closes the gap to a bracket deck or stairtower.
 */
export function addLedgers(assembler: LayherAssembler): void {
  const { type, params, lattice } = assembler;
  for (const { edges, faceIndex } of lattice.frames) {
    for (const edge of edges) {
      const span = assembler.getEdgeSpan(edge);
      for (const z of edge.footLevels) assembler.addLedger(span, { z, lift: 0, faceIndex });
      // Working downwards puts the ledger of a 1.0 m lift in before the rail that would share its rosettes.
      for (let lift = edge.lastLift; lift >= edge.firstLift; lift -= 1) {
        const level = { z: lattice.levels[lift], lift, faceIndex };
        if (type !== 'independent' || span.panelCounts.get(level.z) !== 1) assembler.addLedger(span, level);
        if (getProtection(edge, lift, params) === 'rail') assembler.addRail(span, level, TOP_RAIL_HEIGHT);
      }
    }
  }
}
