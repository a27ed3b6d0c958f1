import type { Bounds, Point3 } from '@soleboard/core/scaffold/model';
import type { Material, SceneLayer } from './scene';

/** Collects shapes into one layer for each material, rounded to whole millimetres. */
export class SceneBuilder {
  private readonly layersByMaterial = new Map<Material, SceneLayer>();

  get layers(): SceneLayer[] {
    return [...this.layersByMaterial.values()];
  }

  addCylinder(material: Material, start: Point3, end: Point3, diameter: number): void {
    const { cylinders } = this.getLayer(material);
    appendPoints(cylinders, [start, end]);
    cylinders.push(Math.round(diameter));
  }

  addBox(material: Material, { min, max }: Bounds): void {
    appendPoints(this.getLayer(material).boxes, [min, max]);
  }

  /** `corners` must outline a convex polygon. */
  addPolygon(material: Material, corners: readonly Point3[]): void {
    const { triangles } = this.getLayer(material);
    for (let index = 2; index < corners.length; index += 1) {
      appendPoints(triangles, [corners[0], corners[index - 1], corners[index]]);
    }
  }

  private getLayer(material: Material): SceneLayer {
    const layer = this.layersByMaterial.get(material) ?? { material, cylinders: [], boxes: [], triangles: [] };
    this.layersByMaterial.set(material, layer);
    return layer;
  }
}

function appendPoints(values: number[], points: readonly Point3[]): void {
  for (const { x, y, z } of points) values.push(Math.round(x), Math.round(y), Math.round(z));
}
