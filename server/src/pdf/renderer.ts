import type { DocumentImages, DocumentRequest } from '@soleboard/documents/registry';
import { Piscina } from 'piscina';

export interface RenderJob {
  request: DocumentRequest;
  images: DocumentImages;
}

export type PdfRenderer = (job: RenderJob) => Promise<Uint8Array>;

/** Renders on a worker thread, so that a large drawing never blocks other requests. */
export function createWorkerRenderer(workerUrl: URL): PdfRenderer {
  const pool = new Piscina<RenderJob, Uint8Array>({
    filename: workerUrl.href,
    minThreads: 1,
    // A second thread would take the server past its memory budget, so PDFs are rendered in turn.
    maxThreads: 1,
    // The worker is a built bundle, so it needs none of the parent's module loaders.
    execArgv: [],
    // A document's layout objects then die young instead of being promoted, which saves about a sixth of the time.
    resourceLimits: { maxYoungGenerationSizeMb: 96 },
  });
  return (job) => pool.run(job);
}
