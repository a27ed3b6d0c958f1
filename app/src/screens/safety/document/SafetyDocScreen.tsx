import { MissingRecordScreen } from '@/components/frame';
import { useRecord } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/types';
import { readSafetyDoc } from '@soleboard/core/safety/safetyDoc';
import type { ReactElement } from 'react';
import { SafetyEditor } from '../form/SafetyEditor';
import { SignedDocView } from './SignedDocView';

export function SafetyDocScreen({ route }: ScreenProps<'SafetyDoc'>): ReactElement {
  const safetyDoc = useRecord('safetyDocs', route.params.safetyDocId);
  if (!safetyDoc) return <MissingRecordScreen label="safety document" />;
  if (safetyDoc.signedAt) return <SignedDocView safetyDoc={safetyDoc} />;
  const { id, kind, jobId } = safetyDoc;
  return (
    <SafetyEditor
      key={id}
      safetyDocId={id}
      kind={kind}
      initialJobId={jobId}
      initialAnswers={readSafetyDoc(safetyDoc)}
      draftKey={`safety/${id}`}
    />
  );
}
