import { findDraft, removeDraft, saveDraft } from '@/services/draftService';
import { UserError } from '@/services/errors';
import { zodResolver } from '@hookform/resolvers/zod';
import { cloneDeep, get, isEqual, pickBy } from 'lodash-es';
import { useEffect, useState } from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';

/** The props that every field component takes. */
export interface FieldBinding<Value> {
  value: Value;
  onChange(value: Value): void;
  error?: string;
}

export interface DraftForm<Values extends FieldValues> {
  values: Values;
  /** Spread the result into a field component. Null is accepted from an emptied field and left to the schema. */
  bindField<Path extends FieldPath<Values>>(
    path: Path,
  ): {
    value: FieldPathValue<Values, Path>;
    onChange(value: FieldPathValue<Values, Path> | null): void;
    error?: string;
  };
  /** Shows any errors beside their fields and throws the first, or returns the parsed values. It keeps the draft. */
  validateValues(): Promise<Values>;
  /** Returns a press handler that validates, calls `save` with the parsed values and then drops the draft. */
  createSubmit(save: (values: Values) => unknown): () => Promise<void>;
  discardDraft(): void;
  /** True if the form opened with values kept from an earlier visit. */
  isRestored: boolean;
  methods: UseFormReturn<Values>;
}

interface DraftFormOptions<Values> {
  schema: z.ZodType<Values>;
  initialValues: NoInfer<Values>;
  /** Keeps the changed fields under this key until the form is saved. Omit it for a form that needs no draft. */
  draftKey?: string;
  /** Identifies whom the form is filled in for. A draft that was kept under another scope is not restored. */
  draftScope?: string;
  /** While this returns true the draft keeps every field, so that a signature cannot return under new initial values. */
  hasSignature?(values: NoInfer<Values>): boolean;
}

function findScopedDraft(key: string, scope: string | undefined): object | undefined {
  const draft: { draftScope?: string } | undefined = findDraft(key);
  if (!draft) return undefined;
  const { draftScope = scope, ...values } = draft;
  return draftScope === scope ? values : undefined;
}

export function useDraftForm<Values extends FieldValues>({
  schema,
  initialValues,
  draftKey,
  draftScope,
  hasSignature,
}: DraftFormOptions<Values>): DraftForm<Values> {
  const [baseline, setBaseline] = useState<Values>(initialValues);
  const [draft, setDraft] = useState(() => (draftKey ? findScopedDraft(draftKey, draftScope) : undefined));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const methods = useForm<Values>({
    resolver: zodResolver(schema as z.ZodType<Values, Values>) as Resolver<Values>,
    defaultValues: { ...initialValues, ...draft } as DefaultValues<Values>,
  });
  const values = useWatch({ control: methods.control }) as Values;
  const { errors } = methods.formState;

  useEffect(() => {
    if (!draftKey) return;
    return methods.subscribe({
      formState: { values: true },
      callback: (state) => {
        const isSigned = hasSignature?.(state.values) ?? false;
        const changes = pickBy(state.values, (value, field) => isSigned || !isEqual(value, baseline[field]));
        if (Object.keys(changes).length > 0) saveDraft(draftKey, { ...cloneDeep(changes), draftScope });
        else removeDraft(draftKey);
      },
    });
  }, [methods, draftKey, draftScope, baseline, hasSignature]);

  const bindField: DraftForm<Values>['bindField'] = (path) => ({
    value: get(values, path),
    error: (get(errors, `${path}.message`) ?? get(errors, `${path}.root.message`)) as string | undefined,
    onChange: (value) => {
      methods.setValue(path, value as FieldPathValue<Values, typeof path>);
      if (isSubmitted) void methods.trigger();
    },
  });

  const validateValues = async (): Promise<Values> => {
    const result = schema.safeParse(cloneDeep(methods.getValues()));
    setIsSubmitted(true);
    await methods.trigger();
    // The first message is also thrown, because the field that shows it may be scrolled out of view.
    if (!result.success) throw new UserError(result.error.issues[0].message);
    return result.data;
  };

  const createSubmit: DraftForm<Values>['createSubmit'] = (save) => async () => {
    const submitted = cloneDeep(methods.getValues());
    const parsedValues = await validateValues();
    try {
      await save(parsedValues);
    } catch (error) {
      const fields = error instanceof UserError ? error.fields : {};
      for (const [path, message] of Object.entries(fields)) methods.setError(path as FieldPath<Values>, { message });
      throw error;
    }
    setBaseline(submitted);
    setDraft(undefined);
    if (draftKey) removeDraft(draftKey);
  };

  const discardDraft = (): void => {
    methods.reset(baseline);
    setDraft(undefined);
    if (draftKey) removeDraft(draftKey);
  };

  return { values, bindField, validateValues, createSubmit, discardDraft, isRestored: draft !== undefined, methods };
}
