import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

const PAGE_WIDTH_PIXELS = 1800;

/** Draws with pdf.js because phone browsers do not show a PDF inside a frame. */
async function renderPages(uri: string, container: HTMLElement, signal: AbortSignal): Promise<void> {
  const [pdfjs, worker] = await Promise.all([import('pdfjs-dist'), import('pdfjs-dist/build/pdf.worker.min.mjs?url')]);
  pdfjs.GlobalWorkerOptions.workerSrc = worker.default;
  const pdf = await pdfjs.getDocument({ url: uri, isEvalSupported: false }).promise;
  for (let pageNumber = 1; pageNumber <= pdf.numPages && !signal.aborted; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const { width } = page.getViewport({ scale: 1 });
    const viewport = page.getViewport({ scale: Math.max(2, PAGE_WIDTH_PIXELS / width) });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
      role: 'img',
      ariaLabel: `Page ${pageNumber} of ${pdf.numPages}`,
    });
    canvas.style.maxWidth = `${width}pt`;
    const canvasContext = canvas.getContext('2d');
    if (!canvasContext) throw new Error(`Canvas for page ${pageNumber} has no 2d context`);
    await page.render({ canvasContext, viewport }).promise;
    if (!signal.aborted) container.append(canvas);
  }
  await pdf.destroy();
}

export function PdfView({ uri, onError }: { uri: string; onError(): void }): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const controller = new AbortController();
    renderPages(uri, container, controller.signal).catch(() => controller.signal.aborted || reportError());
    return () => {
      controller.abort();
      container.replaceChildren();
    };
  }, [uri]);

  return <div ref={containerRef} className="pdf-view" role="document" aria-label="PDF preview" tabIndex={0} />;
}
