import { registerAuthentication } from './auth/authentication';
import { registerAuthRoutes } from './auth/routes';
import { signInMailTask } from './auth/signInLinks';
import { features } from './features/registry';
import { createApi, type Api } from './http/api';
import { registerPlugins } from './http/plugins';
import { registerSystemRoutes } from './http/systemRoutes';
import { registerLinkRoutes } from './links/routes';
import { companyMailTask } from './mail/companyMail';
import { registerMediaRoutes } from './media/routes';
import { registerPageAssets } from './pages/assets';
import { registerDocumentRoutes } from './pdf/routes';
import { storePdfTask } from './pdf/recordPdf';
import { registerRecordRoutes } from './records/routes';
import type { Dependencies, Services } from './services';
import { ChangeListener } from './sync/ChangeListener';
import { registerSyncRoutes } from './sync/routes';
import { purgeTask } from './tasks/purgeTask';
import { TaskQueue } from './tasks/TaskQueue';

/** Builds the API on a migrated database and starts its background workers. `close()` stops them. */
export async function createServer(dependencies: Dependencies): Promise<Api> {
  const api = createApi(dependencies);
  const pool = dependencies.database.$client;
  const services: Services = {
    ...dependencies,
    features,
    tasks: new TaskQueue(pool, api.log),
    changes: new ChangeListener(pool, api.log),
    logger: api.log,
  };
  api.decorate('services', services);

  await registerPlugins(api);
  registerAuthentication(api);
  registerSystemRoutes(api);
  registerAuthRoutes(api);
  registerRecordRoutes(api);
  registerDocumentRoutes(api);
  registerSyncRoutes(api);
  registerMediaRoutes(api);
  registerPageAssets(api);
  registerLinkRoutes(api);
  for (const feature of features) feature.registerRoutes?.(api);

  const featureTasks = features.flatMap((feature) => feature.tasks ?? []);
  await services.tasks.start([signInMailTask, companyMailTask, storePdfTask, purgeTask, ...featureTasks], services);
  await services.changes.start();
  api.addHook('preClose', () => services.changes.stop());
  api.addHook('onClose', () => services.tasks.stop());
  return api;
}
