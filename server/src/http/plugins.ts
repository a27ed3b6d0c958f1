import compress from '@fastify/compress';
import formbody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import { limits } from '@soleboard/core/rules/limits';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Api } from './api';
import { contentSecurityPolicy } from './contentSecurityPolicy';

/** Smaller responses cost more to compress than they save on a mobile connection. */
const COMPRESSION_THRESHOLD_BYTES = 64 * 1024;

export async function registerPlugins(api: Api): Promise<void> {
  await api.register(helmet, { contentSecurityPolicy: { useDefaults: false, directives: contentSecurityPolicy } });
  await api.register(compress, {
    encodings: ['gzip'],
    threshold: COMPRESSION_THRESHOLD_BYTES,
    globalDecompression: false,
  });
  await api.register(formbody);
  await api.register(multipart, { limits: { fileSize: limits.uploadBytes, files: 1, fields: 10 } });
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Soleboard', version: '1.0.0' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: jsonSchemaTransform,
  });
}
