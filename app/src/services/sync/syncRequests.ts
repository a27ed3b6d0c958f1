/** The two requests of the sync protocol. The server refuses either if it lacks one of `knownCommitIds`. */
import type { QueueItem } from '@/stores/queueStore';
import {
  ATTEMPT_HEADER,
  COMMIT_HEADER,
  IDEMPOTENCY_HEADER,
  KNOWN_COMMITS_HEADER,
  REVISION_HEADER,
  type SyncPage,
} from '@soleboard/core/records/protocol';
import type { AxiosInstance } from 'axios';

export interface RequestContext {
  http: AxiosInstance;
  knownCommitIds: string[];
  signal: AbortSignal;
}

/** Returns the revision at which the feed includes the write, and the commit that reached that revision. */
export async function sendItem(
  { http, knownCommitIds, signal }: RequestContext,
  item: QueueItem,
): Promise<Pick<QueueItem, 'revision' | 'commitId'>> {
  const { headers } = await http.request({
    method: item.method,
    url: item.path,
    data: item.body,
    headers: {
      [IDEMPOTENCY_HEADER]: item.id,
      [ATTEMPT_HEADER]: item.attemptId ?? item.id,
      [KNOWN_COMMITS_HEADER]: knownCommitIds.join(','),
    },
    signal,
  });
  const revision = Number(headers[REVISION_HEADER]);
  // A captive portal can answer 200 to anything, so only the API's own header counts as delivery.
  if (Number.isNaN(revision)) throw new Error(`Response to ${item.method} has no ${REVISION_HEADER} header`);
  return { revision, commitId: headers[COMMIT_HEADER] };
}

export async function fetchPage(
  { http, knownCommitIds, signal }: RequestContext,
  params: { since: number; wait: number },
): Promise<SyncPage> {
  const headers = { [KNOWN_COMMITS_HEADER]: knownCommitIds.join(',') };
  return (await http.get<SyncPage>('/sync', { params, headers, signal })).data;
}
