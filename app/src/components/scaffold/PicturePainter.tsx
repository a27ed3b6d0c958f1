import { createBox, expandBox } from '@soleboard/core/scaffold/views/boxes';
import type { DrawingInput } from '@soleboard/core/scaffold/model';
import { picturePalette } from '@soleboard/core/scaffold/views/palettes';
import { drawPicture } from '@soleboard/core/scaffold/views/picture';
import type { View } from '@soleboard/core/scaffold/views/view';
import { fitView } from '@soleboard/core/scaffold/views/viewport';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { ShapePaths } from './ShapePaths';

export interface PicturePainterProps {
  drawing: DrawingInput;
  width: number;
  height: number;
}

const MAX_CACHE_SIZE = 40;
/** Room for the line widths, which a view's bounds exclude. */
const INSET_PX = 2;

/** Least recently used first. */
const pictureCache = new Map<string, View | null>();

function getCachedPicture({ type, system, params }: DrawingInput): View | null {
  const key = JSON.stringify([type, system, params]);
  const picture = pictureCache.get(key) ?? drawPicture({ type, system, params });
  pictureCache.delete(key);
  pictureCache.set(key, picture);
  if (pictureCache.size > MAX_CACHE_SIZE) pictureCache.delete([...pictureCache.keys()][0]);
  return picture;
}

/** Imports the scaffold engine. Use it through `ScaffoldPicture`, which loads it on demand. */
export function PicturePainter({ drawing, width, height }: PicturePainterProps): ReactElement | null {
  const picture = getCachedPicture(drawing);
  if (!picture) return null;
  const { scale, x, y } = fitView(picture, expandBox(createBox(0, 0, width, height), -INSET_PX));
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <G transform={`translate(${x} ${y})`}>
        <ShapePaths shapes={picture.shapes} palette={picturePalette} scale={scale} />
      </G>
    </Svg>
  );
}
