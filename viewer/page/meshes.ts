import {
  BoxGeometry,
  BufferGeometry,
  Color,
  CylinderGeometry,
  DoubleSide,
  EdgesGeometry,
  Float32BufferAttribute,
  Group,
  InstancedMesh,
  LineBasicMaterial,
  LineSegments,
  Mesh,
  MeshBasicMaterial,
  MeshLambertMaterial,
  Object3D,
  Vector3,
  type Material,
} from 'three';
import { BOX_STRIDE, CYLINDER_STRIDE, type SceneLayer } from '../scene';
import type { Finish } from './palettes';

const CYLINDER_AXIS = new Vector3(0, 1, 0);
const CYLINDER_SIDE_COUNT = 8;
const GRAIN_SHADES = [1, 0.84, 0.94, 0.78, 0.9].map((shade) => new Color(shade, shade, shade));

function createMaterial({ color, opacity = 1, emissiveColor = 'black', isUnlit }: Finish): Material {
  const isTransparent = opacity < 1;
  const options = { color, opacity, transparent: isTransparent, depthWrite: !isTransparent, side: DoubleSide };
  return isUnlit ? new MeshBasicMaterial(options) : new MeshLambertMaterial({ ...options, emissive: emissiveColor });
}

function createCylinders(values: number[], material: Material): InstancedMesh {
  const geometry = new CylinderGeometry(0.5, 0.5, 1, CYLINDER_SIDE_COUNT);
  const mesh = new InstancedMesh(geometry, material, values.length / CYLINDER_STRIDE);
  const [start, span, transform] = [new Vector3(), new Vector3(), new Object3D()];
  for (let index = 0; index < mesh.count; index += 1) {
    const offset = index * CYLINDER_STRIDE;
    const diameter = values[offset + 6];
    start.fromArray(values, offset);
    span.fromArray(values, offset + 3).sub(start);
    transform.position.copy(start).addScaledVector(span, 0.5);
    transform.scale.set(diameter, span.length(), diameter);
    transform.quaternion.setFromUnitVectors(CYLINDER_AXIS, span.normalize());
    transform.updateMatrix();
    mesh.setMatrixAt(index, transform.matrix);
  }
  return mesh;
}

function createBoxes(values: number[], material: Material, finish: Finish): InstancedMesh {
  const mesh = new InstancedMesh(new BoxGeometry(), material, values.length / BOX_STRIDE);
  const [min, transform] = [new Vector3(), new Object3D()];
  for (let index = 0; index < mesh.count; index += 1) {
    min.fromArray(values, index * BOX_STRIDE);
    transform.scale.fromArray(values, index * BOX_STRIDE + 3).sub(min);
    transform.position.copy(min).addScaledVector(transform.scale, 0.5);
    transform.updateMatrix();
    mesh.setMatrixAt(index, transform.matrix);
    if (finish.hasGrain) mesh.setColorAt(index, GRAIN_SHADES[index % GRAIN_SHADES.length]);
  }
  return mesh;
}

/** The meshes of one material. Its three.js materials outlive each scene, so that an edit compiles no shader. */
export class LayerMeshes extends Group {
  private readonly surfaceMaterial: Material;
  private readonly edgeMaterial: Material | null;

  constructor(private readonly finish: Finish) {
    super();
    this.surfaceMaterial = createMaterial(finish);
    this.edgeMaterial = finish.edgeColor ? new LineBasicMaterial({ color: finish.edgeColor }) : null;
  }

  /** Frees the previous layer's GPU buffers. Without `layer`, the group is left empty. */
  setLayer(layer: SceneLayer | undefined): void {
    for (const child of this.children) {
      if (child instanceof Mesh || child instanceof LineSegments) child.geometry.dispose();
      if (child instanceof InstancedMesh) child.dispose();
    }
    this.clear();
    if (!layer) return;
    if (layer.cylinders.length > 0) this.add(createCylinders(layer.cylinders, this.surfaceMaterial));
    if (layer.boxes.length > 0) this.add(createBoxes(layer.boxes, this.surfaceMaterial, this.finish));
    if (layer.triangles.length > 0) this.addSurface(layer.triangles);
  }

  private addSurface(triangles: number[]): void {
    const geometry = new BufferGeometry().setAttribute('position', new Float32BufferAttribute(triangles, 3));
    geometry.computeVertexNormals();
    this.add(new Mesh(geometry, this.surfaceMaterial));
    if (this.edgeMaterial) this.add(new LineSegments(new EdgesGeometry(geometry), this.edgeMaterial));
  }
}
