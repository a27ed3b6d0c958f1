import { Button, Card, Notice, Section } from '@/components/common';
import { SendLinkSheet } from '@/components/documents/SendLinkSheet';
import { ChoiceField, SelectField } from '@/components/fields';
import { Screen, type ScreenAction } from '@/components/frame';
import { MessageLog } from '@/components/records/MessageLog';
import { buildDeleteItem } from '@/components/records/recordMenu';
import { useCompany } from '@/hooks/useAccount';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useRecord, useRecords, useRecordsWhere } from '@/hooks/useRecords';
import { useAppNavigation, useGoBack } from '@/navigation/hooks';
import { findRecord, queueAction, saveRecord, waitForDelivery } from '@/services/recordService';
import type { QueueItem } from '@/stores/queueStore';
import { getHireCharges } from '@soleboard/core/quotes/agreedHire';
import type { RecordOf } from '@soleboard/core/records/registry';
import { TERMS_DECLARATION, TERMS_METHODS, type TermsMethod } from '@soleboard/core/records/terms/hireTerms';
import { formatInstant } from '@soleboard/core/rules/calendar';
import { hashContent } from '@soleboard/core/signing/contentHash';
import { pickShownParties } from '@soleboard/core/signing/shownParties';
import { STARTER_TERMS_CAUTION } from '@soleboard/core/signing/starterTerms';
import { listTemplatesFor, starterTemplates, type Template } from '@soleboard/core/terms/templates';
import { isMatch, omit } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { DeviceSigningFields, PaperSigningFields } from './SigningFields';
import { signTerms, termsFormSchema, type TermsContent } from './termsForm';
import { methodLabels } from './termsText';
import { TermsWording } from '@/components/terms/TermsWording';

const methodOptions = TERMS_METHODS.map((value) => ({ value, label: methodLabels[value] }));
const methodHints: Record<TermsMethod, string> = {
  online: 'Send a link by WhatsApp or e-mail. They need no account.',
  device: 'Hand them this device to read and sign. It works without signal.',
  paper: 'Print a copy, then add a photo or scan once it is signed.',
};

function SentNotice({
  termsId,
  sentAt,
  isOutdated,
}: {
  termsId: string;
  sentAt: string;
  isOutdated: boolean;
}): ReactElement {
  const withdrawLink = (): Promise<QueueItem> =>
    queueAction('hireTerms', termsId, {
      action: 'withdraw',
      label: 'Hire terms link withdrawn',
      preview: { sentAt: null, signUrl: null },
    });
  const changeText = isOutdated ? ' The terms below differ from it: sending them stops the old link.' : '';
  return (
    <Notice
      tone="warning"
      icon="clock-outline"
      title="Waiting for the client to sign"
      message={`Link sent ${formatInstant(sentAt)}.${changeText}`}
    >
      <Button variant="secondary" label="Withdraw link" onPress={withdrawLink} />
    </Notice>
  );
}

interface UnsignedTermsProps {
  termsId: string;
  job: RecordOf<'jobs'>;
  client: RecordOf<'clients'>;
}

export function UnsignedTermsScreen({ termsId, job, client }: UnsignedTermsProps): ReactElement {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const company = useCompany();
  const terms = useRecord('hireTerms', termsId);
  const templates = listTemplatesFor(client, useRecords('termsTemplates'), company.termsText);
  const [isSending, setIsSending] = useState(false);
  const form = useDraftForm({
    schema: termsFormSchema,
    draftKey: `hire-terms/${job.id}`,
    draftScope: client.id,
    initialValues: {
      method: terms?.method ?? 'online',
      templateName: terms?.templateName ?? templates[0].name,
      termsText: terms?.termsText ?? templates[0].text,
      signerName: client.isPrivate ? client.name : '',
      signatureKey: null,
      signedContentHash: '',
      earlyStart: false,
      signedOn: null,
      scanKeys: [],
      scanPdfKey: null,
    },
  });
  const { values, bindField } = form;
  const { method, templateName, termsText } = values;
  const jobCharges = getHireCharges(job, company, useRecordsWhere('quotes', 'jobId', job.id));
  // A paper is signed as it was printed, even if the job's rates have changed since.
  const charges = method === 'paper' && terms?.method === 'paper' ? terms.charges : jobCharges;
  const content: TermsContent = { jobId: job.id, method, templateName, termsText, charges };
  const shownParties = pickShownParties({ client, job });
  const isSaved = terms !== undefined && isMatch(terms, omit(content, 'method'));
  const templateIndex = templates.findIndex(({ name, text }) => name === templateName && text === termsText);

  const selectTemplate = ({ name, text }: Template): void => {
    bindField('templateName').onChange(name);
    bindField('termsText').onChange(text);
  };
  const selectMethod = (value: TermsMethod): void => {
    bindField('method').onChange(value);
    // The client must never find the early-start request already ticked.
    bindField('earlyStart').onChange(false);
  };
  const queueSend = async (mail: object): Promise<QueueItem> => {
    await saveRecord('hireTerms', termsId, content);
    return queueAction('hireTerms', termsId, { action: 'send', label: 'Hire terms sent', body: mail });
  };
  const getSigningUrl = async (): Promise<string | null | undefined> => {
    const isDelivered = await waitForDelivery(await queueSend({}));
    return isDelivered || isSaved ? findRecord('hireTerms', termsId)?.signUrl : null;
  };
  const openBlankCopy = async (): Promise<void> => {
    await saveRecord('hireTerms', termsId, { ...content, charges: jobCharges });
    navigation.navigate('Document', { collection: 'hireTerms', id: termsId });
  };
  const submitSigning = form.createSubmit((input) => signTerms(termsId, content, input, shownParties));
  const actions: Record<TermsMethod, ScreenAction[]> = {
    online: [
      {
        label: terms?.sentAt ? 'Send link again' : 'Send link',
        icon: 'send-outline',
        onPress: () => setIsSending(true),
      },
    ],
    device: [{ label: TERMS_DECLARATION, onPress: submitSigning }],
    paper: [
      { label: 'Copy to print', icon: 'printer-outline', onPress: openBlankCopy },
      { label: 'Save as signed', onPress: submitSigning },
    ],
  };

  return (
    <Screen
      title="Hire terms"
      subtitle={job.siteAddress}
      layout="form"
      actions={actions[method]}
      menu={[terms && buildDeleteItem('hireTerms', termsId, goBack, 'Any link you sent stops working.')]}
    >
      {terms?.sentAt ? <SentNotice termsId={termsId} sentAt={terms.sentAt} isOutdated={!isSaved} /> : null}
      <Card>
        <SelectField
          label="Template"
          placeholder={`${templateName || 'Wording'}, as saved`}
          hint={starterTemplates.includes(templates[templateIndex]) ? STARTER_TERMS_CAUTION : undefined}
          options={templates.map(({ name }, index) => ({ value: index, label: name }))}
          value={templateIndex}
          onChange={(index) => selectTemplate(templates[index])}
        />
        <ChoiceField<TermsMethod>
          label="How the client signs"
          hint={methodHints[method]}
          options={methodOptions}
          value={method}
          onChange={selectMethod}
        />
      </Card>
      {method === 'paper' && <PaperSigningFields form={form} isPrivate={client.isPrivate} />}
      <Section title="Scaffold hire terms" hint={`Between ${company.name} and ${client.name}, for ${job.siteAddress}.`}>
        <TermsWording {...content} company={company} isPrivate={client.isPrivate} isCollapsible={method !== 'device'} />
      </Section>
      {method === 'device' && (
        <DeviceSigningFields
          form={form}
          isPrivate={client.isPrivate}
          contentHash={hashContent({ termsText, charges, shownParties })}
        />
      )}
      {method === 'online' && <MessageLog recordId={termsId} />}
      {isSending && (
        <SendLinkSheet
          title="Send hire terms"
          recipient={client}
          message={`Please read and sign ${company.name}’s hire terms for ${job.siteAddress}:`}
          getUrl={getSigningUrl}
          sendEmail={queueSend}
          hasLink={isSaved && terms.signUrl !== null}
          onClose={() => setIsSending(false)}
        />
      )}
    </Screen>
  );
}
