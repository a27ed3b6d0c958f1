import { LOADER_ROLES, loadTicksSchema, type LoadTick } from '@soleboard/core/records/drawings/drawing';
import { mergeLoadTicks } from '@soleboard/core/records/drawings/loadTicks';
import { deriveRevision } from '@soleboard/core/records/drawings/revisions';
import type { InputOf } from '@soleboard/core/records/registry';
import { extendLoadList } from '@soleboard/core/scaffold/loadList';
import type { ScaffoldModel } from '@soleboard/core/scaffold/model';
import { createRuleError } from '../../http/errors';
import { registerRecordAction } from '../../records/actions';
import type { RecordBehaviour } from '../../records/behaviour';
import type { ServerFeature } from '../feature';
import { drawingDocumentHooks } from './documents';
import { assertParamsDrawn, buildModelOrRefuse } from './drawingModel';
import './tables';
import { partOverrideBehaviour } from './partOverrides';
import { recheckDrawingsTask } from './recheckTask';
import { deriveStoredResults } from './storedResults';
import { registerViewerScript } from './viewerScript';

function dropUnlistedTicks(ticks: readonly LoadTick[], drawing: InputOf<'drawings'>, model: ScaffoldModel): LoadTick[] {
  const lineKeys = new Set(extendLoadList(model.loadList, drawing, []).lines.map((line) => line.key));
  return ticks.filter((tick) => lineKeys.has(tick.key));
}

const drawingBehaviour: RecordBehaviour<'drawings'> = {
  ...drawingDocumentHooks,

  async prepareWrite(transaction, { input, previous }) {
    const isNewToJob = previous?.jobId !== input.jobId;
    if (isNewToJob && previous?.finals.length) {
      throw createRuleError('issued', 'This drawing has been issued for its job, so it cannot move to another.');
    }
    const model = buildModelOrRefuse(input);
    assertParamsDrawn(model, input.params, previous?.params);
    // Stored with every default filled in, so that a later change to a default cannot alter the drawing.
    const { params } = model;
    const results = deriveStoredResults(model, (await transaction.getCompany()).partOverrides, previous);
    return {
      params,
      ...results,
      loadTicks: dropUnlistedTicks(previous?.loadTicks ?? [], input, model),
      ...deriveRevision({ ...input, params }, results.finals),
      ...(isNewToJob && { number: await transaction.takeNumber(`drawings/${input.jobId}`) }),
    };
  },
};

export const drawingsFeature: ServerFeature = {
  behaviours: { drawings: drawingBehaviour, companies: partOverrideBehaviour },
  tasks: [recheckDrawingsTask],

  registerRoutes(api) {
    registerViewerScript(api);
    registerRecordAction(api, {
      collection: 'drawings',
      action: 'tick',
      summary: 'Record the quantity loaded of some load list lines',
      roles: LOADER_ROLES,
      body: loadTicksSchema,
      async run(transaction, drawing, { ticks }) {
        const loadTicks = dropUnlistedTicks(
          mergeLoadTicks(drawing.loadTicks, ticks),
          drawing,
          buildModelOrRefuse(drawing),
        );
        await transaction.update('drawings', drawing.id, { loadTicks });
      },
    });
  },
};
