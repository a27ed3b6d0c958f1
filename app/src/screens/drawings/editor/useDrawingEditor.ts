import { showError } from '@/hooks/useAction';
import { findDraft, removeDraft, saveDraft } from '@/services/draftService';
import type { RecordOf } from '@soleboard/core/records/registry';
import { buildScaffold } from '@soleboard/core/scaffold/build';
import type { BuildResult, ScaffoldModel } from '@soleboard/core/scaffold/model';
import { paramsSchemas } from '@soleboard/core/scaffold/params';
import { debounce, isEqual } from 'lodash-es';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { updateDrawing } from '../drawingWrites';
import { EMPTY_HISTORY, recordEdit, stepHistory, type EditHistory } from './editHistory';

const AUTOSAVE_DELAY_MS = 700;

export type Design = Pick<ScaffoldModel, 'type' | 'system' | 'params'>;
export type BuildFailure = Extract<BuildResult, { ok: false }>;

export interface DrawingEditor {
  /** What the fields show. It is saved only while it builds. */
  design: Design;
  /** The model of the last design that built. */
  model: ScaffoldModel;
  /** Set while `design` does not build. */
  failure: BuildFailure | null;
  /** Consecutive changes with the same `fieldPath` undo together. */
  changeDesign(changes: Partial<Design>, fieldPath?: string): void;
  canUndo: boolean;
  canRedo: boolean;
  undo(): void;
  redo(): void;
  /** Resolves once any waiting edit is in the drawing's record. */
  flushSave(): Promise<void>;
}

export function getDesign({ type, system, params }: ScaffoldModel): Design {
  return { type, system, params };
}

/** Returns a `buildScaffold` that reuses its last result for an equal design, as sync delivers after each save. */
function createCachedBuilder(model: ScaffoldModel): (design: Design) => BuildResult {
  let cached: { design: Design; result: BuildResult } = { design: getDesign(model), result: { ok: true, model } };
  return (design) => {
    if (!isEqual(cached.design, design)) cached = { design, result: buildScaffold(design) };
    return cached.result;
  };
}

/**
 * Edits sit over the record until they are saved, so another device's changes show whenever none is waiting. Each is
 * also kept as a draft at once, in case the app closes before the delayed save.
 */
export function useDrawingEditor(drawing: RecordOf<'drawings'>, initialModel: ScaffoldModel): DrawingEditor {
  const { id, type, system, params } = drawing;
  const draftKey = `drawing/${id}`;
  const [buildDesign] = useState(() => createCachedBuilder(initialModel));
  const [unsaved, setUnsaved] = useState(() => (findDraft(draftKey) as Design | undefined) ?? null);
  const [history, setHistory] = useState<EditHistory<Design>>(EMPTY_HISTORY);
  const [model, setModel] = useState(initialModel);

  const saved = useMemo(() => ({ type, system, params: paramsSchemas[type].parse(params) }), [type, system, params]);
  const design = unsaved ?? saved;
  const result = buildDesign(design);
  if (result.ok && result.model !== model) setModel(result.model);

  const scheduleSave = useMemo(() => {
    const saveDesign = async (edited: Design, built: ScaffoldModel): Promise<void> => {
      await updateDrawing(id, getDesign(built));
      if (findDraft(draftKey) === edited) removeDraft(draftKey);
      setUnsaved((latest) => (latest === edited ? null : latest));
    };
    return debounce(
      (edited: Design, built: ScaffoldModel) => saveDesign(edited, built).catch(showError),
      AUTOSAVE_DELAY_MS,
    );
  }, [id, draftKey]);

  useEffect(() => {
    if (!unsaved || !result.ok) return;
    saveDraft(draftKey, unsaved);
    void scheduleSave(unsaved, result.model);
  }, [unsaved, result, draftKey, scheduleSave]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void scheduleSave.flush());
    return () => {
      subscription.remove();
      void scheduleSave.flush();
    };
  }, [scheduleSave]);

  const stepTo = (direction: 'past' | 'future'): void => {
    const step = stepHistory(history, design, direction);
    if (!step) return;
    setHistory(step.history);
    setUnsaved(step.value);
  };

  return {
    design,
    model,
    failure: result.ok ? null : result,
    changeDesign: (changes, fieldPath) => {
      const edited = { ...design, ...changes };
      if (isEqual(edited, design)) return;
      setHistory(recordEdit(history, design, { fieldPath: fieldPath ?? null, timeMs: Date.now() }));
      setUnsaved(edited);
    },
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    undo: () => stepTo('past'),
    redo: () => stepTo('future'),
    flushSave: async () => scheduleSave.flush(),
  };
}
