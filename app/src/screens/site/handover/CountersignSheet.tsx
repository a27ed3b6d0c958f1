import { SendLinkSheet } from '@/components/documents/SendLinkSheet';
import { useRecord } from '@/hooks/useRecords';
import { findRecord, queueAction, waitForDelivery } from '@/services/recordService';
import type { QueueItem } from '@/stores/queueStore';
import type { RecordOf } from '@soleboard/core/records/registry';
import type { ReactElement } from 'react';

export function CountersignSheet({
  handover,
  onClose,
}: {
  handover: RecordOf<'handovers'>;
  onClose(): void;
}): ReactElement {
  const job = useRecord('jobs', handover.jobId);
  const client = useRecord('clients', job?.clientId);
  const queueSend = (body: object): Promise<QueueItem> =>
    queueAction('handovers', handover.id, { action: 'send', label: 'Handover link for the client', body });

  const getUrl = async (): Promise<string | null | undefined> => {
    if (!handover.countersignUrl) await waitForDelivery(await queueSend({}));
    return findRecord('handovers', handover.id)?.countersignUrl;
  };

  return (
    <SendLinkSheet
      title="Send link to sign"
      recipient={client}
      message={`Your scaffold at ${job?.siteAddress} is finished. Please read and sign the handover certificate:`}
      hasLink={handover.countersignUrl !== null}
      getUrl={getUrl}
      sendEmail={queueSend}
      onClose={onClose}
    />
  );
}
