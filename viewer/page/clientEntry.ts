/** Replaces the picture in each `[data-scene-url]` element of a client page with a 3D view. Any failure keeps the picture. */
import type { Scene } from '../scene';
import { lightPalette } from './palettes';
import { SceneViewer } from './SceneViewer';

function setSceneState(container: HTMLElement, state: 'ready' | 'failed'): void {
  container.dataset.sceneState = state;
  const fallback = container.querySelector<HTMLElement>('[data-scene-fallback]');
  const hint = container.querySelector<HTMLElement>('[data-scene-hint]');
  if (fallback) fallback.style.visibility = state === 'ready' ? 'hidden' : '';
  if (hint) hint.hidden = state !== 'ready';
  if (state === 'failed') container.querySelector('canvas')?.remove();
}

async function showScene(container: HTMLElement): Promise<void> {
  const viewer = new SceneViewer(container, {
    palette: lightPalette,
    isInScrollingPage: true,
    topInsetPixels: 0,
    onContextLost: () => setSceneState(container, 'failed'),
  });
  const response = await fetch(container.dataset.sceneUrl ?? '', { mode: 'same-origin' });
  if (!response.ok) throw new Error(`Scene request returned status ${response.status}`);
  viewer.setScene((await response.json()) as Scene);
}

for (const container of document.querySelectorAll<HTMLElement>('[data-scene-url]')) {
  showScene(container).then(
    () => setSceneState(container, 'ready'),
    () => setSceneState(container, 'failed'),
  );
}
