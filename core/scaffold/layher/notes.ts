import { maxBy } from 'lodash-es';
import { joinParts } from '../../rules/text';
import { describeOverrun, formatMetres } from '../format';
import type { Fact, LoadExclusion } from '../model';
import { getMax } from '../sequences';
import { measureBracketWidths } from './brackets';
import { MAX_ENTRY_HEIGHT } from './sizes';
import type { LayherScaffold } from './structure';

export function describeWidth({ params, assembly }: LayherScaffold): Fact {
  const { inside, outside } = measureBracketWidths(assembly);
  const parts = [
    formatMetres(params.frameWidth),
    inside > 0 && `${inside / 1000} in`,
    outside > 0 && `${outside / 1000} out`,
  ];
  return { label: 'Width', value: joinParts(parts, ' + ') };
}

/** The title block has little room, so each note but the last fits one line. */
export function listNotes({ layout, assembly }: LayherScaffold): string[] {
  const overrun = maxBy(layout.faces, (face) => Math.abs(face.overrun))?.overrun ?? 0;
  const notes = [
    `Allround LW U-system. Jacks out ${getMax(assembly.jacks.map((jack) => jack.extension))} mm at most.`,
    overrun !== 0 && `Bays run up to ${describeOverrun(overrun)}.`,
    `Hammer wedges home${assembly.ladders.length > 0 ? ', and keep hatches shut' : ''}.`,
    'Layout pre-check only; not a TG30 compliance sheet or a design. A competent person must hold one or the other before erection.',
  ];
  return notes.filter((note) => note !== false);
}

export function listExclusions({ assembly }: LayherScaffold): LoadExclusion[] {
  const entryHeight = getMax(assembly.entryHeights);
  if (entryHeight <= MAX_ENTRY_HEIGHT) return [];
  return [{ name: 'entry steps', advice: `The way in is ${formatMetres(entryHeight)} above the ground.` }];
}
