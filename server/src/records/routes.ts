import { baseShape, voidSchema } from '@soleboard/core/records/definition';
import {
  collections,
  getDefinition,
  getRecordPath,
  getReadableFields,
  type Collection,
  type RecordOf,
} from '@soleboard/core/records/registry';
import { ALL_ROLES, OFFICE_ROLES } from '@soleboard/core/records/roles';
import type { FastifySchemaCompiler } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { getUser } from '../auth/authentication';
import type { User } from '../auth/sessions';
import type { Api } from '../http/api';
import { idParamsSchema, registerRecordAction } from './actions';
import type { Body } from './behaviour';
import { CompanyRecords } from './CompanyRecords';
import { deleteRecord } from './deleteRecord';
import { saveWarning } from './lateWork';
import { createListQuerySchema, listRecords } from './listRecords';
import type { RecordTransaction } from './RecordTransaction';
import type { RecordAddress } from './references';
import { queueRefusedWorkMail } from './refusedWorkMail';
import { saveRecord } from './saveRecord';
import { signingSchema, signRecord, voidRecord } from './signRecord';
import { runUserWrite } from './userWrite';
import { buildVisibilityFilter, getVisibleRecord } from './visibility';

const anyObjectSchema = z.looseObject({}, 'Send a JSON object.');

/** A record's body is validated after it is merged with the stored fields, so the route only requires an object. */
const compileMergeValidator: FastifySchemaCompiler<unknown> = (route) =>
  validatorCompiler({ ...route, schema: route.httpPart === 'body' ? anyObjectSchema : idParamsSchema });

function registerReadRoutes(api: Api, collection: Collection): void {
  const { label, readers, input, managed } = getDefinition(collection);
  const config = { access: readers };
  const recordSchema: z.ZodType = z.object({ ...baseShape, ...input.shape, ...managed.shape });
  const pageSchema: z.ZodType = z.object({ items: z.array(recordSchema), next: z.string().nullable() });

  api.get(
    getRecordPath(collection),
    {
      config,
      schema: {
        summary: `List ${label} records, newest first`,
        tags: [collection],
        querystring: createListQuerySchema(collection),
        response: { 200: pageSchema },
      },
    },
    (request) => {
      const user = getUser(request);
      return listRecords(new CompanyRecords(api.services, user.companyId), user, collection, request.query);
    },
  );

  api.get(
    getRecordPath(collection, ':id'),
    {
      config,
      schema: {
        summary: `Get one ${label}`,
        tags: [collection],
        params: idParamsSchema,
        response: { 200: recordSchema },
      },
    },
    async (request) => {
      const user = getUser(request);
      const records = new CompanyRecords(api.services, user.companyId);
      return getReadableFields(
        collection,
        user,
        await getVisibleRecord(records, { user }, collection, request.params.id),
      );
    },
  );
}

async function putRecord(
  transaction: RecordTransaction,
  user: User,
  write: RecordAddress & { body: Body; ipAddress: string },
): Promise<RecordOf<Collection>> {
  const { signing, isWarning, acceptsLateCreation } = getDefinition(write.collection);
  if (signing?.isSignedBody?.(write.body)) return signRecord(transaction, user, write);
  if (isWarning) return saveWarning(transaction, user, write);
  const includesFormerJobs = acceptsLateCreation && !(await transaction.find(write.collection, write.id));
  return saveRecord(transaction, { user, includesFormerJobs }, write);
}

function registerWriteRoutes(api: Api, collection: Collection): void {
  const { label, writers, input, isWarning } = getDefinition(collection);
  const config = { access: writers };
  const schema = { tags: [collection], params: idParamsSchema };

  api.put(
    getRecordPath(collection, ':id'),
    {
      config: { ...config, acceptsLateWork: isWarning },
      validatorCompiler: compileMergeValidator,
      schema: { ...schema, summary: `Create or update one ${label}`, body: input },
    },
    (request, reply) =>
      runUserWrite(request, reply, async (transaction, user) => {
        const write = { collection, id: request.params.id, body: request.body as Body, ipAddress: request.ip };
        return getReadableFields(collection, user, await putRecord(transaction, user, write));
      }),
  );

  api.delete(
    getRecordPath(collection, ':id'),
    { config, schema: { ...schema, summary: `Delete one ${label}` } },
    (request, reply) =>
      runUserWrite(request, reply, async (transaction, user) => {
        const record = await getVisibleRecord(transaction, { user }, collection, request.params.id);
        return { deleted: await deleteRecord(transaction, collection, record) };
      }),
  );
}

function registerSignRoute(api: Api, collection: Collection): void {
  const { label, input } = getDefinition(collection);
  api.post(
    `${getRecordPath(collection, ':id')}/sign`,
    {
      // `signRecord` checks the role, so that the office is told of work that a change of role has made unacceptable.
      config: { access: ALL_ROLES, acceptsLateWork: true },
      validatorCompiler: compileMergeValidator,
      schema: {
        summary: `Save, sign and lock one ${label}`,
        tags: [collection],
        params: idParamsSchema,
        body: signingSchema.extend(input.shape),
      },
    },
    (request, reply) => {
      const write = { collection, id: request.params.id, body: request.body as Body, ipAddress: request.ip };
      return runUserWrite(
        request,
        reply,
        async (transaction, user) => {
          const { id } = await signRecord(transaction, user, write);
          // Someone taken off the job may deliver signed work but may not read the record back.
          const record = await transaction.find(collection, id, {
            where: buildVisibilityFilter(api.services, collection, { user }),
          });
          return record ? getReadableFields(collection, user, record) : { received: true };
        },
        (transaction, error) => queueRefusedWorkMail(transaction, getUser(request), { ...write, error }),
      );
    },
  );
}

function registerVoidRoute(api: Api, collection: Collection): void {
  registerRecordAction(api, {
    collection,
    action: 'void',
    summary: `Void one ${getDefinition(collection).label}`,
    roles: OFFICE_ROLES,
    body: voidSchema,
    run: (transaction, record, { reason }) => voidRecord(transaction, collection, record, reason),
  });
}

export function registerRecordRoutes(api: Api): void {
  for (const collection of collections) {
    const { writers, signing, isWarning } = getDefinition(collection);
    registerReadRoutes(api, collection);
    if (writers.length > 0) registerWriteRoutes(api, collection);
    if (signing) registerSignRoute(api, collection);
    if (signing || isWarning) registerVoidRoute(api, collection);
  }
}
