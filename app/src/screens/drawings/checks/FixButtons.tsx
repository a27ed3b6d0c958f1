import { Button } from '@/components/common';
import { findFixes } from '@soleboard/core/scaffold/fixes';
import type { CheckResult, Fix, ScaffoldModel } from '@soleboard/core/scaffold/model';
import { useEffect, useState, type ReactElement } from 'react';

/** Each fix is verified by a rebuild, so the search waits for a pause in editing. */
const SEARCH_DELAY_MS = 120;

/** Absent for someone who may only view the drawing. */
export interface CheckActions {
  applyFix(fix: Fix): void;
  editCompliance(): void;
}

interface FixButtonsProps {
  model: ScaffoldModel;
  check: CheckResult;
  actions: CheckActions;
}

/** The ways to clear a failed check. Fixes found for an earlier model stay in place, disabled, until the search ends. */
export function FixButtons({ model, check, actions }: FixButtonsProps): ReactElement {
  const [found, setFound] = useState<{ check: CheckResult; fixes: Fix[] } | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setFound({ check, fixes: findFixes(model, check) }), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [model, check]);

  return (
    <>
      {found?.fixes.map((fix) => (
        <Button
          key={fix.label}
          label={fix.label}
          variant="secondary"
          isDisabled={found.check !== check}
          onPress={() => actions.applyFix(fix)}
        />
      ))}
      {found && check.needsCompliance && (
        <Button
          label={model.params.compliance ? 'Edit sheet or design' : 'Add sheet or design'}
          icon="paperclip"
          variant="secondary"
          onPress={actions.editCompliance}
        />
      )}
    </>
  );
}
