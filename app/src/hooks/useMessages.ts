import { fetchJobRecords } from '@/services/recordService';
import { useQueueStore } from '@/stores/queueStore';
import type { RecordOf } from '@soleboard/core/records/registry';
import { useAsyncValue } from './useAsyncValue';
import { useRecord, useRecordsWhere } from './useRecords';

interface MessageList {
  /** Newest first. */
  messages: readonly RecordOf<'messages'>[];
  /** Set if the list may be incomplete. */
  hint: string | undefined;
}

/** Returns the e-mails about `recordId`. If the record's job is closed, they are first fetched from its archive. */
export function useMessages(recordId: string, jobId?: string | null): MessageList {
  const job = useRecord('jobs', jobId);
  const closedJob = job?.status === 'closed' ? job : null;
  const connection = useQueueStore((state) => state.connection);
  const { error } = useAsyncValue(`${closedJob?.id}/${closedJob?.syncRevision}/${connection}`, async () => {
    if (closedJob) await fetchJobRecords('messages', closedJob.id);
  });
  return {
    messages: useRecordsWhere('messages', 'recordId', recordId),
    hint: error ? 'This job is closed, so any earlier e-mails need signal to load.' : undefined,
  };
}
