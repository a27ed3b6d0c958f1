import type { ScaffoldModel } from '@soleboard/core/scaffold/model';
import type { Range } from '@soleboard/core/scaffold/options';
import { listParamNames } from '@soleboard/core/scaffold/paramNames';
import type { ElevationParams, ParamName } from '@soleboard/core/scaffold/params';
import type { CustomFieldName } from './customFields';

const ELEVATION_PREFIX = 'elevation.';

/** The drawing's system, a parameter of the drawing, or one of the selected elevation. */
export type ParamTarget = 'system' | ParamName | `${typeof ELEVATION_PREFIX}${keyof ElevationParams}`;

export interface FieldScope extends Pick<ScaffoldModel, 'type' | 'system' | 'params'> {
  elevationIndex: number;
}

interface ParamOption<Value = string | number> {
  value: Value;
  label: string;
}

interface FieldOptions {
  hint?: string;
  isFullWidth?: boolean;
  isShown?(scope: FieldScope): boolean;
}

type FieldControl =
  | { kind: 'stepper'; label: string; range: Range }
  | { kind: 'select'; label: string; getOptions(scope: FieldScope): ParamOption[] }
  | { kind: 'switch'; label: string }
  | { kind: 'custom'; name: CustomFieldName };

export type ParamField = FieldOptions & FieldControl & { target: ParamTarget };

export interface ParamGroup {
  title: string;
  fields: readonly ParamField[];
}

export function defineStepper(target: ParamTarget, label: string, range: Range, options?: FieldOptions): ParamField {
  return { kind: 'stepper', target, label, range, ...options };
}

export function defineSelect(
  target: ParamTarget,
  label: string,
  getOptions: (scope: FieldScope) => ParamOption[],
  options?: FieldOptions,
): ParamField {
  return { kind: 'select', target, label, getOptions, isFullWidth: true, ...options };
}

export function defineSwitch(target: ParamTarget, label: string, options?: FieldOptions): ParamField {
  return { kind: 'switch', target, label, isFullWidth: true, ...options };
}

/** `name` selects a component in `customFields.ts`. */
export function defineCustom(target: ParamTarget, name: CustomFieldName, options?: FieldOptions): ParamField {
  return { kind: 'custom', target, name, ...options };
}

export function listOptions<Value extends string>(labels: Partial<Record<Value, string>>): ParamOption<Value>[] {
  return (Object.entries(labels) as [Value, string][]).map(([value, label]) => ({ value, label }));
}

export function isElevationField({ target }: ParamField): boolean {
  return target.startsWith(ELEVATION_PREFIX);
}

/** Returns the field's dotted path in the parameters, such as `elevations.0.length`. */
export function getFieldPath({ target }: ParamField, elevationIndex: number): string {
  return target.replace(ELEVATION_PREFIX, `elevations.${elevationIndex}.`);
}

/** Returns `groups` with only the fields that apply in `scope`, and without the groups that this empties. */
export function selectVisibleGroups(groups: readonly ParamGroup[], scope: FieldScope): ParamGroup[] {
  const paramNames: readonly string[] = ['system', ...listParamNames(scope.type, scope.system)];
  const isVisible = (field: ParamField): boolean =>
    paramNames.includes(isElevationField(field) ? 'elevations' : field.target) && (field.isShown?.(scope) ?? true);
  return groups
    .map((group) => ({ ...group, fields: group.fields.filter(isVisible) }))
    .filter((group) => group.fields.length > 0);
}
