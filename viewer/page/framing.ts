import { MathUtils, Vector3, type Box3 } from 'three';
import type { CameraPreset } from '../protocol';

export const UP = new Vector3(0, 0, 1);
export const FIELD_OF_VIEW_DEGREES = 28;

/** Azimuth is anticlockwise from straight in front, seen from above. Both angles are in degrees. */
const presetAngles: Record<CameraPreset, { azimuth: number; altitude: number }> = {
  corner: { azimuth: 36, altitude: 20 },
  front: { azimuth: 0, altitude: 4 },
  side: { azimuth: 90, altitude: 4 },
  rear: { azimuth: 180, altitude: 4 },
  top: { azimuth: 0, altitude: 89 },
};

/** Returns the unit vector from the scene towards the camera. */
export function getPresetDirection(preset: CameraPreset): Vector3 {
  const azimuth = MathUtils.degToRad(presetAngles[preset].azimuth);
  const altitude = MathUtils.degToRad(presetAngles[preset].altitude);
  return new Vector3(Math.sin(azimuth), -Math.cos(azimuth), Math.tan(altitude)).normalize();
}

/** The usable width and height of the viewport, each as a multiple of its full height. */
export interface FrameSize {
  width: number;
  height: number;
}

/** Returns the least distance from the centre of `bounds`, along `direction`, at which all its corners are in `frame`. */
export function calculateFitDistance(bounds: Box3, direction: Vector3, frame: FrameSize): number {
  const slope = Math.tan(MathUtils.degToRad(FIELD_OF_VIEW_DEGREES / 2));
  const right = new Vector3().crossVectors(UP, direction).normalize();
  const up = new Vector3().crossVectors(direction, right);
  const size = bounds.getSize(new Vector3());
  const halves = [-0.5, 0.5];
  const corners = halves.flatMap((x) => halves.flatMap((y) => halves.map((z) => new Vector3(x, y, z).multiply(size))));
  return Math.max(
    ...corners.map((corner) => {
      const extent = Math.max(Math.abs(corner.dot(right)) / frame.width, Math.abs(corner.dot(up)) / frame.height);
      return corner.dot(direction) + extent / slope;
    }),
  );
}
