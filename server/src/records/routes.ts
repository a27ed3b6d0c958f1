import { baseShape, voidSchema } from '@soleboard/core/records/definition';
import {
  collections,
  getDefinition,
  getRecordPath,
  getReadableFields,
  type Collection,
} from '@soleboard/core/records/registry';
import { OFFICE_ROLES } from '@soleboard/core/records/roles';
import type { FastifySchemaCompiler } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { getUser } from '../auth/authentication';
import type { Api } from '../http/api';
import { idParamsSchema, registerRecordAction } from './actions';
import type { Body } from './behaviour';
import { CompanyRecords } from './CompanyRecords';
import { deleteRecord } from './deleteRecord';
import { createListQuerySchema, listRecords } from './listRecords';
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

function registerWriteRoutes(api: Api, collection: Collection): void {
  const { label, writers, input, signing } = getDefinition(collection);
  const config = { access: writers };
  const schema = { tags: [collection], params: idParamsSchema };

  api.put(
    getRecordPath(collection, ':id'),
    {
      config,
      validatorCompiler: compileMergeValidator,
      schema: { ...schema, summary: `Create or update one ${label}`, body: input },
    },
    (request, reply) =>
      runUserWrite(request, reply, async (transaction, user) => {
        const write = { collection, id: request.params.id, body: request.body as Body, ipAddress: request.ip };
        const record = signing?.isSignedBody?.(write.body)
          ? await signRecord(transaction, user, write)
          : await saveRecord(transaction, { user }, write);
        return getReadableFields(collection, user, record);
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

function registerSigningRoutes(api: Api, collection: Collection): void {
  const { label, input, signing } = getDefinition(collection);
  if (!signing) return;

  api.post(
    `${getRecordPath(collection, ':id')}/sign`,
    {
      config: { access: signing.signers, acceptsLateWork: true },
      validatorCompiler: compileMergeValidator,
      schema: {
        summary: `Save, sign and lock one ${label}`,
        tags: [collection],
        params: idParamsSchema,
        body: signingSchema.extend(input.shape),
      },
    },
    (request, reply) =>
      runUserWrite(request, reply, async (transaction, user) => {
        const { id } = await signRecord(transaction, user, {
          collection,
          id: request.params.id,
          body: request.body as Body,
          ipAddress: request.ip,
        });
        // Someone taken off the job may deliver signed work but may not read the record back.
        const record = await transaction.find(collection, id, {
          where: buildVisibilityFilter(api.services, collection, { user }),
        });
        return record ? getReadableFields(collection, user, record) : { received: true };
      }),
  );

  registerRecordAction(api, {
    collection,
    action: 'void',
    summary: `Void a signed ${label}`,
    roles: OFFICE_ROLES,
    body: voidSchema,
    run: (transaction, record, { reason }) => voidRecord(transaction, collection, record, reason),
  });
}

export function registerRecordRoutes(api: Api): void {
  for (const collection of collections) {
    registerReadRoutes(api, collection);
    if (getDefinition(collection).writers.length > 0) registerWriteRoutes(api, collection);
    registerSigningRoutes(api, collection);
  }
}
