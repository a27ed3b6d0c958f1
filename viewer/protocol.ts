/** Messages between the app and the embedded 3D page, sent as JSON text. */
import type { Scene, Triple } from './scene';

export const CAMERA_PRESETS = ['corner', 'front', 'side', 'rear', 'top'] as const;
export type CameraPreset = (typeof CAMERA_PRESETS)[number];

/** The app sends nothing until it has received `ready`. */
export type ViewerCommand = { type: 'setScene'; scene: Scene } | { type: 'setCamera'; preset: CameraPreset };

/** After `failed`, the app retries by loading the page again. */
export type ViewerEvent = { type: 'ready' } | { type: 'tapped'; point: Triple } | { type: 'failed'; reason: string };
