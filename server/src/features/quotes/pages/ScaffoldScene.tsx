import { mdiRotate3dVariant } from '@mdi/js';
import { describeScaffold } from '@soleboard/core/quotes/priceDrawing';
import type { ReactElement } from 'react';
import { PageIcon } from '../../../pages/PageIcon';
import type { QuotePageProps } from './QuotePage';

/** The isometric picture of the drawing at `index`. The viewer script replaces it with the 3D scene where WebGL works. */
export function ScaffoldScene({ content, path, index }: QuotePageProps & { index: number }): ReactElement {
  const drawingPath = `${path}/drawings/${index}`;
  return (
    <div className="scene" data-scene-url={`${drawingPath}/scene.json`}>
      <img
        data-scene-fallback
        src={`${drawingPath}/picture.svg`}
        alt={describeScaffold(content.offer.drawings[index])}
      />
      <p className="muted" data-scene-hint hidden>
        <PageIcon path={mdiRotate3dVariant} size={18} />
        Drag to turn
      </p>
    </div>
  );
}
