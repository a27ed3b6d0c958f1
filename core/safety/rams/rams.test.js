import { describe, expect, test } from 'vitest';
import { createAnswers, createRamsScaffold } from '../../../test/support/safety';
import { prefillAnswers } from '../prefill';
import { createScaffoldFromDrawing } from './fromDrawing';
import { hazardLibrary } from './hazards';
import { methodLibrary } from './method';
import { OTHER, scaffoldTypeGroups, SITE_CONDITIONS } from './options';
import { applySuggestions } from './suggestions';
import { findHazardError, findScaffoldErrors } from './validation';

const listIds = (entries) => entries.map(({ id }) => id);
const listUnmatchedTicks = (ticks, library) =>
  ticks.filter((tick) => !library.some(({ triggers }) => triggers?.includes(tick)));

function editRams(previous, changes) {
  const current = { ...previous, ...changes };
  return { ...current, ...applySuggestions(previous, current) };
}

const rams = createAnswers('rams');
const ramsNearLines = editRams(rams, { siteConditions: ['Overhead lines'] });

describe('suggestions', () => {
  test('every named scaffold type has method steps', () => {
    expect(listUnmatchedTicks(Object.values(scaffoldTypeGroups).flat(), methodLibrary)).toEqual([OTHER]);
  });

  test('every site condition has a hazard', () => {
    expect(listUnmatchedTicks(SITE_CONDITIONS, hazardLibrary)).toEqual([]);
  });

  test('a tick adds its hazard', () => {
    expect(listIds(ramsNearLines.hazards)).toEqual([...listIds(rams.hazards), 'overheadLines']);
  });

  test('clearing a tick drops its unedited hazard', () => {
    expect(editRams(ramsNearLines, { siteConditions: [] }).hazards).toEqual(rams.hazards);
  });

  test('clearing a tick keeps an edited hazard', () => {
    const hazards = ramsNearLines.hazards.map((hazard) => ({ ...hazard, controls: 'Shrouded on 1 March' }));
    expect(editRams({ ...ramsNearLines, hazards }, { siteConditions: [] }).hazards).toEqual(hazards);
  });

  test('a removed hazard stays out when other ticks change', () => {
    expect(listIds(editRams({ ...rams, hazards: [] }, { siteConditions: ['Near water'] }).hazards)).toEqual(['water']);
  });

  test('a later scaffold is erected before the handover', () => {
    const { method } = editRams(rams, {
      scaffolds: [...rams.scaffolds, createRamsScaffold({ id: 'rear', types: ['Tower'] })],
    });
    expect(listIds(method)).toEqual([
      'arrival',
      'tube',
      'independent',
      'tower',
      'handover',
      'alteration',
      'dismantling',
    ]);
  });
});

describe('validation', () => {
  const hazard = { title: 'Falls', before: { likelihood: 5, severity: 5 } };

  test('a remaining score of 15 can be signed', () => {
    expect(findHazardError({ ...hazard, after: { likelihood: 3, severity: 5 } })).toBeNull();
  });

  test('a remaining score of 16 cannot', () => {
    expect(findHazardError({ ...hazard, after: { likelihood: 4, severity: 4 } })).toContain('still scores 16');
  });

  test('a Layher scaffold needs a Layher system', () => {
    expect(Object.keys(findScaffoldErrors(createRamsScaffold({ system: 'Layher' })))).toEqual(['layherSystems']);
  });
});

describe('from a drawing', () => {
  const drawing = {
    id: 'drawing',
    name: 'Gable',
    type: 'independent',
    system: 'tube',
    params: {},
  };

  test('the ticks follow the drawing', () => {
    expect(createScaffoldFromDrawing(drawing)).toMatchObject({
      name: 'Gable',
      types: ['Independent', 'Internal ladder'],
      tieMethods: ['Drilled anchors'],
      designBasis: 'TG20:21',
    });
  });

  test('a failing drawing is not described as built to TG20:21', () => {
    expect(createScaffoldFromDrawing({ ...drawing, type: 'tower', params: { lifts: 12 } }).designBasis).toBe('');
  });
});

describe('from an earlier RAMS', () => {
  const prefillForJob = (jobId) =>
    prefillAnswers('rams', {
      now: '2025-04-01T08:00:00Z',
      user: { id: 'user', name: 'Priya Shah' },
      company: {},
      users: new Map(),
      trainingCards: [],
      safetyDocs: [],
      bookings: [],
      drawings: [],
      job: { id: jobId, description: 'Chimney' },
      template: { kind: 'rams', jobId: 'first', data: { ...ramsNearLines, rescuePlan: 'Old plan' } },
    });

  test('the same job gets the next revision, without the old rescue plan', () => {
    expect(prefillForJob('first')).toMatchObject({
      revision: '2',
      hospital: 'Leeds General Infirmary',
      rescuePlan: '',
    });
  });

  test('another job gets the wording but not the site details', () => {
    expect(prefillForJob('second')).toMatchObject({
      revision: '1',
      scope: 'Chimney',
      hospital: '',
      siteConditions: [],
      hazards: rams.hazards,
    });
  });
});
