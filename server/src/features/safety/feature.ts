import { equipmentTypes } from '@soleboard/core/safety/equipmentTypes';
import { and, eq, inArray, isNotNull, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import { createInvalidError } from '../../http/errors';
import type { RecordBehaviour } from '../../records/behaviour';
import { buildJobScope, type Viewer } from '../../records/visibility';
import type { ServerFeature } from '../feature';
import { buildMatrixSource, buildSafetyDocSource } from './documents';
import { equipmentItemBehaviour, redirectToRegisteredItem } from './equipment';
import { registerFollowUpRoute } from './followUp';
import { handleRepeatSigning, prepareSigning } from './signing';
import { safetyDocs } from './tables';

/**
 * A site role reads its own accident reports and no others. Of the other kinds it reads those of its jobs, and those
 * about registered equipment, which decide an item's state. With no job, it reads defects and what it wrote or is named on.
 */
function buildSiteFilter(viewer: Viewer): SQL | undefined {
  const isAuthor = eq(safetyDocs.createdBy, viewer.user.id);
  const isNamed = sql`${safetyDocs.data} -> 'people' @> ${JSON.stringify([{ userId: viewer.user.id }])}::jsonb`;
  const isShared = or(
    buildJobScope(viewer, safetyDocs.jobId),
    isNotNull(safetyDocs.equipmentItemId),
    and(isNull(safetyDocs.jobId), or(eq(safetyDocs.kind, 'defect'), isAuthor, isNamed)),
  );
  return or(and(eq(safetyDocs.kind, 'accident'), isAuthor), and(ne(safetyDocs.kind, 'accident'), isShared));
}

/** Unresolved reports and equipment history outlive their job's archive. */
function buildArchiveExemption(): SQL | undefined {
  return or(
    isNotNull(safetyDocs.equipmentItemId),
    and(
      inArray(safetyDocs.kind, ['defect', 'accident', 'nearMiss']),
      isNull(safetyDocs.followUp),
      isNull(safetyDocs.voidedAt),
    ),
  );
}

const safetyDocBehaviour: RecordBehaviour<'safetyDocs'> = {
  buildSiteFilter,
  buildArchiveExemption,
  buildDocument: buildSafetyDocSource,
  resolveSigningBody: redirectToRegisteredItem,
  prepareSigning,
  handleRepeatSigning,

  async prepareWrite(transaction, { input: { kind, equipmentItemId }, previous }) {
    if (previous && previous.kind !== kind) {
      throw createInvalidError({ kind: 'The type of a safety document cannot be changed.' });
    }
    if (!equipmentItemId || kind === 'defect') return;
    const item = await transaction.get('equipmentItems', equipmentItemId);
    if (equipmentTypes[item.type].register !== kind) {
      throw createInvalidError({ equipmentItemId: 'That item needs a different type of check.' });
    }
  },
};

export const safetyFeature: ServerFeature = {
  registerRoutes: registerFollowUpRoute,
  behaviours: {
    safetyDocs: safetyDocBehaviour,
    trainingRecords: { buildDocument: buildMatrixSource },
    equipmentItems: equipmentItemBehaviour,
  },
};
