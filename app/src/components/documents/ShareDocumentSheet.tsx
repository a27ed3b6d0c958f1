import { getDevice } from '@/device/current';
import type { SharedFile } from '@/device/types';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useRecord } from '@/hooks/useRecords';
import { emailDocument, fetchDocument, type DocumentAddress } from '@/services/documentService';
import { waitForDelivery } from '@/services/recordService';
import { askToConfirm, showToast } from '@/stores/overlayStore';
import { emailDocumentSchema } from '@soleboard/core/records/company/message';
import { getJobId } from '@soleboard/core/records/definition';
import { getDefinition } from '@soleboard/core/records/registry';
import { buildWhatsAppUrl } from '@soleboard/core/rules/links';
import type { ReactElement } from 'react';
import { ListRow, RowCard, Section } from '../common';
import { TextField } from '../fields';
import { Sheet } from '../frame';

interface ShareDocumentSheetProps {
  address: DocumentAddress;
  /** The PDF, if the caller has already fetched it. */
  file?: SharedFile;
  initialMessage?: string;
  /** Called once the PDF has been handed to the share sheet or downloaded. Not called for e-mail. */
  onFileShared?(): unknown;
  onClose(): void;
}

function confirmSent(): Promise<boolean> {
  return askToConfirm({
    title: 'Did you send it?',
    message: 'Your phone does not tell Soleboard whether the PDF went.',
    confirmLabel: 'Mark as sent',
  });
}

/** Sends a record's PDF by WhatsApp or by e-mail, addressed to the job's client by default. */
export function ShareDocumentSheet({
  address,
  file,
  initialMessage = '',
  onFileShared,
  onClose,
}: ShareDocumentSheetProps): ReactElement {
  const record = useRecord(address.collection, address.id);
  const job = useRecord('jobs', address.collection === 'jobs' ? address.id : record && getJobId(record));
  const isConfidential = record && getDefinition(address.collection).isConfidential?.(record);
  const client = useRecord('clients', isConfidential ? null : job?.clientId);
  const form = useDraftForm({
    schema: emailDocumentSchema,
    initialValues: { to: client?.email ?? '', message: initialMessage },
  });

  const sendByEmail = form.createSubmit(async (mail) => {
    const isDelivered = await waitForDelivery(await emailDocument(address, mail));
    onClose();
    showToast(isDelivered ? `Sending to ${mail.to}` : 'It will be e-mailed when you have signal');
  });

  const sendByWhatsApp = async (): Promise<void> => {
    const { share } = getDevice();
    const outcome = await share.shareFile(file ?? (await fetchDocument(address)));
    if (outcome === 'cancelled') return;
    if (outcome === 'unknown' && onFileShared && !(await confirmSent())) return;
    onClose();
    await onFileShared?.();
    if (outcome !== 'downloaded') return;
    showToast('PDF downloaded. Attach it in the WhatsApp chat.');
    await share.openUrl(buildWhatsAppUrl(client?.phone ?? null));
  };

  return (
    <Sheet
      title="Share PDF"
      onClose={onClose}
      actions={[{ label: 'Send e-mail', icon: 'email-outline', onPress: sendByEmail }]}
    >
      <RowCard>
        <ListRow
          title="WhatsApp"
          subtitle="Or any other app on this device"
          icon="whatsapp"
          tone="good"
          onPress={sendByWhatsApp}
        />
      </RowCard>
      <Section title="By e-mail">
        <TextField label="To" kind="email" {...form.bindField('to')} />
        <TextField
          label="Message"
          lineCount={initialMessage ? 8 : 3}
          placeholder="Optional"
          {...form.bindField('message')}
        />
      </Section>
    </Sheet>
  );
}
