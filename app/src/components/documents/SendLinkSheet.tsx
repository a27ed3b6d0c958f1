import { getDevice } from '@/device/current';
import { useDraftForm } from '@/hooks/useDraftForm';
import { UserError } from '@/services/errors';
import { waitForDelivery } from '@/services/recordService';
import { showToast } from '@/stores/overlayStore';
import { useQueueStore, type QueueItem } from '@/stores/queueStore';
import { emailDocumentSchema } from '@soleboard/core/records/company/message';
import { buildWhatsAppUrl } from '@soleboard/core/rules/links';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ListRow, RowCard, Section } from '../common';
import { TextField } from '../fields';
import { Sheet } from '../frame';

export type LinkChannel = 'whatsApp' | 'copy';

interface SendLinkSheetProps {
  title: string;
  recipient?: { email: string | null; phone: string | null };
  /** The WhatsApp text. The link is appended to it. */
  message: string;
  /** Resolves with the link's URL, creating it if needed, or with null if the server has not answered. */
  getUrl(channel: LinkChannel): Promise<string | null | undefined>;
  /** Queues the action that e-mails the link. */
  sendEmail(mail: { to: string; message: string }): Promise<QueueItem>;
  /** True if `getUrl` works without the server. */
  hasLink?: boolean;
  onClose(): void;
  /** Shown above the channels. */
  children?: ReactNode;
}

/** Sends a client link by WhatsApp, by e-mail or through the clipboard. */
export function SendLinkSheet(props: SendLinkSheetProps): ReactElement {
  const { title, recipient, message, getUrl, sendEmail, hasLink, onClose, children } = props;
  const isOffline = useQueueStore((state) => state.connection === 'offline');
  const [uncopiedUrl, setUncopiedUrl] = useState<string | null>(null);
  const form = useDraftForm({
    schema: emailDocumentSchema,
    initialValues: { to: recipient?.email ?? '', message: '' },
  });

  const requireUrl = async (channel: LinkChannel): Promise<string> => {
    const url = isOffline && !hasLink ? null : await getUrl(channel);
    if (!url) throw new UserError('Making the link needs signal. Send it by e-mail and it will go when you have some.');
    return url;
  };

  const sendByWhatsApp = async (): Promise<void> => {
    const url = await requireUrl('whatsApp');
    await getDevice().share.openUrl(buildWhatsAppUrl(recipient?.phone ?? null, `${message}\n${url}`));
    onClose();
  };

  const copyLink = async (): Promise<void> => {
    const url = uncopiedUrl ?? (await requireUrl('copy'));
    try {
      await getDevice().share.copyText(url);
    } catch {
      // Safari denies clipboard access once a network request has followed the press.
      setUncopiedUrl(url);
      return;
    }
    onClose();
    showToast('Link copied');
  };

  const sendByEmail = form.createSubmit(async (mail) => {
    const isDelivered = await waitForDelivery(await sendEmail(mail));
    onClose();
    showToast(isDelivered ? `Sending to ${mail.to}` : 'It will be e-mailed when you have signal');
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      actions={[{ label: 'Send e-mail', icon: 'email-outline', onPress: sendByEmail }]}
    >
      {children}
      <RowCard>
        <ListRow
          title="WhatsApp"
          subtitle={recipient?.phone ?? 'Choose who to send it to'}
          icon="whatsapp"
          tone="good"
          onPress={sendByWhatsApp}
        />
        <ListRow
          title="Copy link"
          subtitle="To paste into a text or any app"
          icon="link-variant"
          tone="info"
          onPress={copyLink}
        />
      </RowCard>
      {uncopiedUrl !== null && (
        <TextField
          label="Link"
          hint="The link is ready. Press Copy link again, or select it here."
          value={uncopiedUrl}
          onChange={setUncopiedUrl}
          readOnly
          selectTextOnFocus
        />
      )}
      <Section title="By e-mail">
        <TextField label="To" kind="email" {...form.bindField('to')} />
        <TextField label="Message" lineCount={2} placeholder="Optional" {...form.bindField('message')} />
      </Section>
    </Sheet>
  );
}
