import { MissingRecordScreen } from '@/components/frame';
import { useRecord } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/types';
import { findDraft } from '@/services/draftService';
import { createId } from '@/services/ids';
import { SAFETY_KINDS } from '@soleboard/core/records/safety/safetyDoc';
import { prefillAnswers } from '@soleboard/core/safety/prefill';
import { get } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { TemplateRow } from '../rams/TemplateRow';
import { SafetyEditor } from './SafetyEditor';
import { usePrefillContext } from './usePrefillContext';

function PrefilledEditor({
  route: { params },
  navigation,
  draftKey,
  onRestart,
}: ScreenProps<'NewSafetyDoc'> & { draftKey: string; onRestart(): void }): ReactElement {
  const { kind } = params;
  const context = usePrefillContext(params);
  const [safetyDocId] = useState(createId);
  // A kept draft is filled in as of its start, so an accident begun yesterday does not take today's date.
  const [startedAt] = useState(() => get(findDraft(draftKey), 'startedAt', new Date().toISOString()));
  const [initialAnswers] = useState(() => prefillAnswers(kind, { ...context, now: startedAt }));
  return (
    <SafetyEditor
      safetyDocId={safetyDocId}
      kind={kind}
      initialJobId={context.job?.id ?? null}
      initialAnswers={initialAnswers}
      draftKey={draftKey}
      startedAt={startedAt}
      onRestart={onRestart}
      onStored={() => navigation.replace('SafetyDoc', { safetyDocId })}
      extraRow={
        kind === 'rams' && (
          <TemplateRow value={params.templateId} onChange={(templateId) => navigation.setParams({ templateId })} />
        )
      }
    />
  );
}

export function NewSafetyDocScreen(props: ScreenProps<'NewSafetyDoc'>): ReactElement {
  const { kind, jobId, equipmentItemId, templateId } = props.route.params;
  const [restartCount, setRestartCount] = useState(0);
  const job = useRecord('jobs', jobId);
  const equipmentItem = useRecord('equipmentItems', equipmentItemId);
  if (!SAFETY_KINDS.includes(kind)) return <MissingRecordScreen label="form" />;
  if (jobId && !job) return <MissingRecordScreen label="job" />;
  if (equipmentItemId && !equipmentItem) return <MissingRecordScreen label="item" />;
  const draftKey = ['safety', kind, jobId, equipmentItemId, templateId].join('/');
  return (
    <PrefilledEditor
      key={`${draftKey}/${restartCount}`}
      {...props}
      draftKey={draftKey}
      onRestart={() => setRestartCount(restartCount + 1)}
    />
  );
}
