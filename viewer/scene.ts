/** What the 3D page draws: plain JSON in the scaffold model's coordinates, which are millimetres with z up. */
export type Material =
  | 'tube'
  | 'brace'
  | 'rail'
  | 'board'
  | 'metalDeck'
  | 'toeBoard'
  | 'fitting'
  | 'ladder'
  | 'gate'
  | 'tie'
  | 'guard'
  | 'netting'
  | 'sheeting'
  | 'fault'
  | 'faultCladding'
  | 'ground'
  | 'wall'
  | 'shaftWall'
  | 'roof'
  | 'window'
  | 'plant';

export type Triple = readonly [number, number, number];

/** Everything of one material. Each list is flat, so that a large scaffold crosses the WebView bridge quickly. */
export interface SceneLayer {
  material: Material;
  /** `CYLINDER_STRIDE` numbers each: one end, the other end, the diameter. */
  cylinders: number[];
  /** `BOX_STRIDE` numbers each: the minimum and maximum corners of an axis-aligned box. */
  boxes: number[];
  /** Nine numbers each: three corners. */
  triangles: number[];
}

export const CYLINDER_STRIDE = 7;
export const BOX_STRIDE = 6;

export interface Scene {
  layers: SceneLayer[];
  /** The volume that the camera frames. */
  bounds: { min: Triple; max: Triple };
}
