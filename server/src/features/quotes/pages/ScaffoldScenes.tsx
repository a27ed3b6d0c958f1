import { mdiRotate3dVariant } from '@mdi/js';
import { describeScaffold } from '@soleboard/core/quotes/priceDrawing';
import type { QuotedDrawing } from '@soleboard/core/records/quotes/quote';
import type { ReactElement } from 'react';
import { PageIcon } from '../../../pages/PageIcon';
import { VIEWER_SCRIPT_PATH } from '../../drawings/viewerScript';

/** Each drawing's isometric picture, which the viewer script replaces with the 3D scene where WebGL works. */
export function ScaffoldScenes({ drawings, path }: { drawings: QuotedDrawing[]; path: string }): ReactElement {
  return (
    <div className="scenes">
      {drawings.map((drawing, index) => (
        <div key={drawing.id} className="scene" data-scene-url={`${path}/drawings/${index}/scene.json`}>
          <img data-scene-fallback src={`${path}/drawings/${index}/picture.svg`} alt={describeScaffold(drawing)} />
          {drawings.length > 1 && <strong>{describeScaffold(drawing)}</strong>}
          <p className="muted" data-scene-hint hidden>
            <PageIcon path={mdiRotate3dVariant} size={18} />
            Drag to turn
          </p>
        </div>
      ))}
      <script src={VIEWER_SCRIPT_PATH} defer />
    </div>
  );
}
