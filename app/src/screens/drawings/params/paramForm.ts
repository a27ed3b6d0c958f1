import type { FieldBinding } from '@/hooks/useDraftForm';
import type { ScaffoldModel } from '@soleboard/core/scaffold/model';
import type { ScaffoldSystem } from '@soleboard/core/scaffold/options';
import type { ScaffoldParams } from '@soleboard/core/scaffold/params';
import { switchSystem } from '@soleboard/core/scaffold/switchSystem';
import { cloneDeep, get, set } from 'lodash-es';
import type { DrawingEditor } from '../editor/useDrawingEditor';
import type { FieldScope } from './paramFields';

/** What a parameter field reads and writes. */
export interface ParamForm extends FieldScope {
  /** Lags behind `params` while they do not build, so it may lack the selected elevation's face. */
  model: ScaffoldModel;
  bindParam<Value>(path: string): FieldBinding<Value>;
  /** Consecutive changes with the same `fieldPath` undo together. */
  changeParams(changes: Partial<ScaffoldParams>, fieldPath?: string): void;
  changeSystem(system: ScaffoldSystem): void;
  selectElevation(index: number): void;
}

export interface CustomFieldProps {
  form: ParamForm;
  /** The dotted path of the field's parameter. */
  path: string;
}

export function createParamForm(
  editor: DrawingEditor,
  faceIndex: number,
  selectFace: (index: number) => void,
): ParamForm {
  const { design, model, failure, changeDesign } = editor;
  return {
    ...design,
    model,
    elevationIndex: Math.min(faceIndex, design.params.elevations.length - 1),
    selectElevation: selectFace,
    bindParam: (path) => ({
      value: get(design.params, path),
      error: failure?.fields[path],
      onChange: (value) => changeDesign({ params: set(cloneDeep(design.params), path, value) }, path),
    }),
    changeSystem: (system) => changeDesign({ system, params: switchSystem(model, system) }),
    changeParams: (changes, fieldPath) => changeDesign({ params: { ...design.params, ...changes } }, fieldPath),
  };
}
