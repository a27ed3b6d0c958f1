import { AppText, Card, Section } from '@/components/common';
import {
  CheckboxField,
  FieldFrame,
  PhotoStrip,
  SelectField,
  SignatureField,
  StepperField,
  SwitchField,
  TextField,
} from '@/components/fields';
import { MAX_LOADED_LIFT_COUNT } from '@soleboard/core/records/site/handover';
import { handoverChecklist } from '@soleboard/core/site/checklists';
import { CLIENT_DECLARATION, CONTRACTOR_DECLARATION } from '@soleboard/core/site/reportFacts';
import type { ReactElement } from 'react';
import { LoadClassField } from '../common/LoadClassField';
import { useInspectorOptions } from '../common/pickers';
import type { HandoverForm } from './handoverForm';

const hints = new Map(handoverChecklist.map(({ label, hint }) => [label, hint]));

export function HandoverChecks({ form }: { form: HandoverForm }): ReactElement {
  const { value: items, onChange, error } = form.bindField('items');
  const tickedCount = items.filter((item) => item.ok).length;
  const tickAllLink = { label: 'Tick all', onPress: () => onChange(items.map((item) => ({ ...item, ok: true }))) };
  return (
    <Section title={`Checklist · ${tickedCount} of ${items.length}`} link={tickedCount < items.length && tickAllLink}>
      <FieldFrame label="Checklist" hidesLabel error={error}>
        <Card>
          {items.map((item) => (
            <CheckboxField
              key={item.label}
              label={item.label}
              hint={hints.get(item.label)}
              value={item.ok}
              onChange={(ok) => onChange(items.map((other) => (other === item ? { ...item, ok } : other)))}
            />
          ))}
        </Card>
      </FieldFrame>
    </Section>
  );
}

export function HandoverLimits({ form: { bindField } }: { form: HandoverForm }): ReactElement {
  const inspectorOptions = [...useInspectorOptions(), { value: null, label: 'The client arranges it' }];
  return (
    <Section title="Loading and use">
      <Card>
        <LoadClassField {...bindField('loadClass')} />
        <StepperField
          label="Lifts fully loaded at once"
          min={1}
          max={MAX_LOADED_LIFT_COUNT}
          {...bindField('loadedLiftCount')}
        />
        <TextField label="Built to" placeholder="Drawing, compliance sheet or design" {...bindField('designBasis')} />
        <TextField label="Ties" placeholder="Type, number and any tests" {...bindField('ties')} />
        <SwitchField label="Designed for sheeting or netting" {...bindField('allowsSheeting')} />
        <TextField
          label="Restrictions"
          placeholder="None"
          hint="Anyone who scans the tag sees these."
          lineCount={2}
          {...bindField('restrictions')}
        />
        <SelectField<string | null>
          label="Who inspects it every week?"
          options={inspectorOptions}
          {...bindField('inspectorId')}
        />
      </Card>
    </Section>
  );
}

export function HandoverSignOff({
  form: { values, bindField },
  tagCode,
}: {
  form: HandoverForm;
  tagCode: string;
}): ReactElement {
  return (
    <>
      <Section title="Photos">
        <Card>
          <PhotoStrip label="The finished scaffold" {...bindField('photoKeys')} />
        </Card>
      </Section>
      <Section title="Signatures">
        <Card>
          <AppText variant="small">{CONTRACTOR_DECLARATION}</AppText>
          <SignatureField label="Your signature" {...bindField('signature')} />
        </Card>
        <Card>
          <SwitchField
            label="Nobody here to sign"
            hint="Add a photo, then send the client a link to sign."
            {...bindField('isClientAbsent')}
          />
          {!values.isClientAbsent && (
            <>
              <AppText variant="small">{CLIENT_DECLARATION}</AppText>
              <TextField
                label="Signing for the client"
                kind="name"
                placeholder="Their name"
                {...bindField('clientName')}
              />
              <SignatureField label="Client’s signature" {...bindField('clientSignature')} />
            </>
          )}
        </Card>
      </Section>
      <Card>
        <CheckboxField label="Tag fitted" hint={`${tagCode} is fixed beside the access.`} {...bindField('tagFitted')} />
      </Card>
    </>
  );
}
