import { Button, Card, Columns, IconButton, Inline, ListRow, RowCard, Section } from '@/components/common';
import { CheckboxField, DateField, PhotoStrip, SignatureField, TextField } from '@/components/fields';
import { getDevice } from '@/device/current';
import type { DraftForm } from '@/hooks/useDraftForm';
import { useToday } from '@/hooks/useToday';
import { importMedia } from '@/services/mediaService';
import { showToast } from '@/stores/overlayStore';
import { sizes } from '@/theme';
import { formatDate, getLondonInstant, type CalendarDate } from '@soleboard/core/rules/calendar';
import { EARLY_START_WORDING, getCancelUntil } from '@soleboard/core/signing/cancellation';
import { useEffect, type ReactElement } from 'react';
import type { TermsFormValues } from './termsForm';

interface SigningFieldsProps {
  form: DraftForm<TermsFormValues>;
  isPrivate: boolean;
}

function formatCancelUntil(signedOn: CalendarDate): string {
  return formatDate(getCancelUntil(getLondonInstant(signedOn, '12:00')));
}

/** Addressed to the client, who is holding the device. A signature drawn for another `contentHash` is cleared. */
export function DeviceSigningFields({
  form,
  isPrivate,
  contentHash,
}: SigningFieldsProps & { contentHash: string }): ReactElement {
  const { values, bindField, methods } = form;
  const today = useToday();
  const isSignatureOutdated = Boolean(values.signatureKey) && values.signedContentHash !== contentHash;

  useEffect(() => {
    if (!isSignatureOutdated) return;
    methods.setValue('signatureKey', null);
    methods.setValue('earlyStart', false);
    showToast('The terms have changed, so they need signing again.');
  }, [isSignatureOutdated, methods]);

  const storeSignature = (signatureKey: string): void => {
    bindField('signedContentHash').onChange(contentHash);
    bindField('signatureKey').onChange(signatureKey);
  };

  return (
    <Section
      title="Sign"
      hint={isPrivate ? `If you sign today, you can cancel until ${formatCancelUntil(today)}.` : undefined}
    >
      <Card>
        <TextField label="Your name" kind="name" {...bindField('signerName')} />
        {isPrivate && <CheckboxField label={EARLY_START_WORDING} {...bindField('earlyStart')} />}
        <SignatureField label="Your signature" {...bindField('signatureKey')} onChange={storeSignature} />
      </Card>
    </Section>
  );
}

export function PaperSigningFields({ form: { bindField }, isPrivate }: SigningFieldsProps): ReactElement {
  const signedOn = bindField('signedOn');
  const scanPdf = bindField('scanPdfKey');
  const pickScanPdf = async (): Promise<void> => {
    const file = await getDevice().picker.pickDocument('pdf');
    if (file) scanPdf.onChange(await importMedia(file));
  };
  return (
    <Section title="Once it is signed">
      <Card>
        <PhotoStrip label="The signed paper" {...bindField('scanKeys')} />
        {scanPdf.value ? (
          <RowCard>
            <ListRow
              title="Scanned PDF"
              icon="file-pdf-box"
              tone="good"
              action={<IconButton icon="close" label="Remove the scanned PDF" onPress={() => scanPdf.onChange(null)} />}
            />
          </RowCard>
        ) : (
          <Inline>
            <Button variant="secondary" icon="paperclip" label="Attach a scanned PDF" onPress={pickScanPdf} />
          </Inline>
        )}
        <Columns minWidth={sizes.sidebar}>
          <TextField label="Signed by" kind="name" {...bindField('signerName')} />
          <DateField
            label="Date on the paper"
            hint={
              isPrivate && signedOn.value ? `They can cancel until ${formatCancelUntil(signedOn.value)}.` : undefined
            }
            {...signedOn}
          />
        </Columns>
        {isPrivate && <CheckboxField label="They ticked the early start box" {...bindField('earlyStart')} />}
      </Card>
    </Section>
  );
}
