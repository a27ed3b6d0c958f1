import * as fields from '@soleboard/core/records/fields';
import { getRecordPath, getReadableFields, type Collection, type RecordOf } from '@soleboard/core/records/registry';
import type { Role } from '@soleboard/core/records/roles';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Api } from '../http/api';
import type { RecordTransaction } from './RecordTransaction';
import { runUserWrite } from './userWrite';
import { getVisibleRecord } from './visibility';

export const idParamsSchema = z.object({ id: fields.id });

export interface RecordAction<Name extends Collection, Schema extends z.ZodType> {
  collection: Name;
  /** The last path segment of `POST /<records>/:id/<action>`. */
  action: string;
  summary: string;
  roles: readonly Role[];
  body: Schema;
  /** Returning nothing answers with the record as it then stands. */
  run(
    transaction: RecordTransaction,
    record: RecordOf<Name>,
    body: z.output<Schema>,
    request: FastifyRequest,
  ): Promise<object | void>;
}

/** Registers an idempotent action on a record that the caller can see. */
export function registerRecordAction<Name extends Collection, Schema extends z.ZodType>(
  api: Api,
  action: RecordAction<Name, Schema>,
): void {
  const { collection, summary, roles } = action;
  const body: z.ZodType = action.body;
  api.post(
    `${getRecordPath(collection, ':id')}/${action.action}`,
    { config: { access: roles }, schema: { summary, tags: [collection], params: idParamsSchema, body } },
    (request, reply) =>
      runUserWrite(request, reply, async (transaction, user) => {
        const record = await getVisibleRecord(transaction, { user }, collection, request.params.id);
        const response = await action.run(transaction, record, request.body as z.output<Schema>, request);
        return response ?? getReadableFields(collection, user, await transaction.get(collection, record.id));
      }),
  );
}
