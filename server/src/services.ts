import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './database/connection';
import type { ServerFeature } from './features/feature';
import type { Mailer } from './mail/mailer';
import type { FileStore } from './media/fileStore';
import type { PdfRenderer } from './pdf/renderer';
import type { Settings } from './settings';
import type { ChangeListener } from './sync/ChangeListener';
import type { TaskQueue } from './tasks/TaskQueue';

export interface Clock {
  now(): Date;
}

/** What an entry point hands to `createServer`. */
export interface Dependencies {
  settings: Pick<Settings, 'publicUrl' | 'appSecret' | 'trustProxy'>;
  database: Database;
  mailer: Mailer;
  fileStore: FileStore;
  clock: Clock;
  renderPdf: PdfRenderer;
  logLevel: 'silent' | 'warn' | 'info';
}

export interface Services extends Dependencies {
  features: readonly ServerFeature[];
  tasks: TaskQueue;
  changes: ChangeListener;
  logger: FastifyBaseLogger;
}
