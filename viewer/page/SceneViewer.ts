import {
  Box3,
  DirectionalLight,
  HemisphereLight,
  PerspectiveCamera,
  Raycaster,
  Scene as SceneGraph,
  Vector2,
  Vector3,
  WebGLRenderer,
} from 'three';
import { OrbitControls } from 'three/addons/controls/OrbitControls.js';
import type { CameraPreset } from '../protocol';
import type { Scene, Triple } from '../scene';
import { calculateFitDistance, FIELD_OF_VIEW_DEGREES, getPresetDirection, UP } from './framing';
import { LayerMeshes } from './meshes';
import type { Palette } from './palettes';

const MAX_PIXEL_RATIO = 2;
const TAP_TOLERANCE_PIXELS = 6;
/** The share of the container that a fitted scene fills. */
const FRAME_FILL = { width: 0.9, height: 0.98 };
/** The camera counts as fitted while it is within this fraction of the fitted distance. */
const FIT_TOLERANCE = 0.01;

export interface SceneViewerOptions {
  palette: Palette;
  /** Leaves the wheel and vertical swipes to the page. */
  isInScrollingPage: boolean;
  /** Height kept clear at the top when the scene is fitted. */
  topInsetPixels: number;
  /** Receives the point of the scene under a press that did not turn into a drag. */
  onTap?(point: Triple): void;
  onContextLost(): void;
}

/** An orbit view that fills `container` and draws a frame only after a change. The constructor throws without WebGL. */
export class SceneViewer {
  private readonly renderer = new WebGLRenderer({ antialias: true, alpha: true });
  private readonly graph = new SceneGraph();
  private readonly camera = new PerspectiveCamera(FIELD_OF_VIEW_DEGREES);
  private readonly bounds = new Box3();
  private readonly layers = new Map<string, LayerMeshes>();
  private readonly controls: OrbitControls;
  private fitted: { target: Vector3; distance: number } | null = null;
  private isFrameRequested = false;

  constructor(
    private readonly container: HTMLElement,
    private readonly options: SceneViewerOptions,
  ) {
    const canvas = this.renderer.domElement;
    canvas.style.cssText = 'position:absolute;left:0;top:0;width:100%;height:100%;cursor:grab';
    canvas.setAttribute('role', 'img');
    canvas.setAttribute('aria-label', '3D view of the scaffold');
    canvas.addEventListener('webglcontextlost', options.onContextLost);
    container.prepend(canvas);

    this.camera.up.copy(UP);
    this.camera.position.copy(getPresetDirection('corner'));
    this.controls = this.createControls(canvas);
    this.listenForTaps(canvas);
    this.addLights();
    for (const [material, finish] of Object.entries(options.palette)) {
      this.layers.set(material, new LayerMeshes(finish));
    }
    this.graph.add(...this.layers.values());

    this.renderer.setPixelRatio(Math.min(window.devicePixelRatio, MAX_PIXEL_RATIO));
    new ResizeObserver(() => this.updateFraming()).observe(container);
  }

  /** Keeps the viewing angle, and also the zoom and pan once the user has changed them. */
  setScene(scene: Scene): void {
    for (const [material, meshes] of this.layers) {
      meshes.setLayer(scene.layers.find((layer) => layer.material === material));
    }
    this.bounds.set(new Vector3(...scene.bounds.min), new Vector3(...scene.bounds.max));
    this.updateFraming();
  }

  setCamera(preset: CameraPreset): void {
    this.fitCamera(getPresetDirection(preset));
  }

  private createControls(canvas: HTMLCanvasElement): OrbitControls {
    const controls = new OrbitControls(this.camera, canvas);
    controls.maxPolarAngle = Math.PI / 2;
    controls.addEventListener('change', () => this.requestFrame());
    if (this.options.isInScrollingPage) {
      controls.enablePan = false;
      canvas.style.touchAction = 'pan-y';
      // A trackpad pinch arrives as a wheel event with `ctrlKey`; any other wheel event never reaches the controls.
      this.container.addEventListener('wheel', (event) => event.ctrlKey || event.stopPropagation(), { capture: true });
    } else {
      controls.zoomToCursor = true;
    }
    return controls;
  }

  private listenForTaps(canvas: HTMLCanvasElement): void {
    const pressPosition = new Vector2();
    canvas.addEventListener('pointerdown', (event) => pressPosition.set(event.offsetX, event.offsetY));
    canvas.addEventListener('click', ({ offsetX, offsetY }) => {
      if (!this.options.onTap || pressPosition.distanceTo(new Vector2(offsetX, offsetY)) > TAP_TOLERANCE_PIXELS) return;
      const raycaster = new Raycaster();
      const position = new Vector2((2 * offsetX) / canvas.clientWidth - 1, 1 - (2 * offsetY) / canvas.clientHeight);
      raycaster.setFromCamera(position, this.camera);
      const [nearest] = raycaster.intersectObject(this.graph);
      if (nearest) this.options.onTap(nearest.point.toArray());
    });
  }

  private addLights(): void {
    const skyLight = new HemisphereLight('white', 'lightslategray', 2.3);
    skyLight.position.copy(UP);
    // Attached to the camera, so that the side being looked at is always lit.
    const keyLight = new DirectionalLight('white', 1.35);
    keyLight.position.set(-0.6, 0.7, 1);
    this.camera.add(keyLight, keyLight.target);
    this.graph.add(skyLight, this.camera);
  }

  private isZoomedOrPanned(): boolean {
    if (!this.fitted) return false;
    const { target, distance } = this.fitted;
    const drift = Math.max(this.controls.target.distanceTo(target), Math.abs(this.controls.getDistance() - distance));
    return drift > distance * FIT_TOLERANCE;
  }

  private updateFraming(): void {
    if (this.isZoomedOrPanned()) this.requestFrame();
    else this.fitCamera(this.camera.position.clone().sub(this.controls.target).normalize());
  }

  private fitCamera(direction: Vector3): void {
    const { clientWidth, clientHeight } = this.container;
    if (this.bounds.isEmpty() || clientWidth === 0 || clientHeight === 0) return;
    const clearHeight = Math.max(clientHeight - this.options.topInsetPixels, clientHeight / 2);
    const distance = calculateFitDistance(this.bounds, direction, {
      width: (FRAME_FILL.width * clientWidth) / clientHeight,
      height: (FRAME_FILL.height * clearHeight) / clientHeight,
    });
    const target = this.bounds.getCenter(new Vector3());
    this.fitted = { target, distance };
    this.controls.target.copy(target);
    this.controls.minDistance = distance / 25;
    this.controls.maxDistance = distance * 4;
    this.camera.position.copy(target).addScaledVector(direction, distance);
    this.controls.update();
    this.requestFrame();
  }

  private requestFrame(): void {
    if (this.isFrameRequested) return;
    this.isFrameRequested = true;
    requestAnimationFrame(() => {
      this.isFrameRequested = false;
      this.drawFrame();
    });
  }

  private drawFrame(): void {
    const { clientWidth, clientHeight } = this.container;
    if (this.bounds.isEmpty() || clientWidth === 0 || clientHeight === 0) return;
    const { width, height } = this.renderer.domElement;
    const pixelRatio = this.renderer.getPixelRatio();
    if (width !== Math.floor(clientWidth * pixelRatio) || height !== Math.floor(clientHeight * pixelRatio)) {
      this.renderer.setSize(clientWidth, clientHeight, false);
    }
    const distance = this.controls.getDistance();
    const offsetY = -this.options.topInsetPixels / 2;
    this.camera.setViewOffset(clientWidth, clientHeight, 0, offsetY, clientWidth, clientHeight);
    this.camera.near = distance / 20;
    this.camera.far = distance + 3 * this.bounds.getSize(new Vector3()).length();
    this.camera.updateProjectionMatrix();
    this.renderer.render(this.graph, this.camera);
  }
}
