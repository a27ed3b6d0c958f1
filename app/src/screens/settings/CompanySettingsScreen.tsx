import { Card, Columns, Section } from '@/components/common';
import { DraftNotice, NumberField, SelectField, SwitchField, TextField } from '@/components/fields';
import { Screen } from '@/components/frame';
import { useCompany } from '@/hooks/useAccount';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useGoBack } from '@/navigation/hooks';
import { saveRecord } from '@/services/recordService';
import { showToast } from '@/stores/overlayStore';
import { sizes } from '@/theme';
import { companyDefinition } from '@soleboard/core/records/company/company';
import type { ReactElement } from 'react';
import { LogoField } from './LogoField';

const schema = companyDefinition.input.pick({
  name: true,
  logoKey: true,
  address: true,
  postcode: true,
  phone: true,
  email: true,
  legalName: true,
  companyNumber: true,
  registeredIn: true,
  registeredOffice: true,
  vatRegistered: true,
  vatNumber: true,
  defaultVatRate: true,
  taxReference: true,
  bankAccountName: true,
  bankSortCode: true,
  bankAccountNumber: true,
});

const registrationOptions = ['England and Wales', 'Scotland', 'Northern Ireland'].map((value) => ({
  value,
  label: value,
}));

export function CompanySettingsScreen(): ReactElement {
  const company = useCompany();
  const goBack = useGoBack();
  const form = useDraftForm({ schema, initialValues: company, draftKey: 'company' });
  const { values, bindField } = form;
  const saveCompany = form.createSubmit(async (input) => {
    await saveRecord('companies', company.id, input);
    showToast('Company details saved');
    goBack();
  });

  return (
    <Screen
      title="Company details"
      subtitle="Documents already sent or signed do not change"
      layout="form"
      onSubmit={saveCompany}
      actions={[{ label: 'Save details', onPress: saveCompany }]}
    >
      <DraftNotice form={form} />
      <Section title="Letterhead">
        <Card>
          <TextField label="Company name" kind="name" {...bindField('name')} />
          <LogoField {...bindField('logoKey')} />
          <TextField label="Address" kind="name" {...bindField('address')} />
          <Columns>
            <TextField label="Postcode" kind="postcode" {...bindField('postcode')} />
            <TextField label="Phone" kind="phone" {...bindField('phone')} />
          </Columns>
          <TextField
            label="E-mail"
            kind="email"
            hint="Clients’ replies and signed copies come here."
            {...bindField('email')}
          />
        </Card>
      </Section>
      <Section title="Tax">
        <Card>
          <SwitchField label="VAT registered" {...bindField('vatRegistered')} />
          {(values.vatRegistered || Boolean(values.vatNumber)) && (
            <Columns minWidth={sizes.sidebar}>
              <TextField label="VAT number" kind="vatNumber" placeholder="GB 123 4567 82" {...bindField('vatNumber')} />
              <NumberField label="Usual VAT rate" suffix="%" {...bindField('defaultVatRate')} />
            </Columns>
          )}
          <TextField
            label="Unique Taxpayer Reference"
            kind="digits"
            hint="Printed on invoices with CIS."
            {...bindField('taxReference')}
          />
        </Card>
      </Section>
      <Section title="Bank details" hint="Printed on invoices and reminders.">
        <Card>
          <TextField label="Account name" kind="name" {...bindField('bankAccountName')} />
          <Columns>
            <TextField label="Sort code" kind="sortCode" {...bindField('bankSortCode')} />
            <TextField label="Account number" kind="digits" {...bindField('bankAccountNumber')} />
          </Columns>
        </Card>
      </Section>
      <Section title="Legal details" hint="Printed at the foot of every document.">
        <Card>
          <TextField
            label="Legal name"
            kind="name"
            hint="The limited company or sole trader, if you trade under another name."
            {...bindField('legalName')}
          />
          <Columns minWidth={sizes.sidebar}>
            <TextField label="Company number" kind="code" {...bindField('companyNumber')} />
            <SelectField label="Registered in" options={registrationOptions} {...bindField('registeredIn')} />
          </Columns>
          <TextField label="Registered office" kind="name" {...bindField('registeredOffice')} />
        </Card>
      </Section>
    </Screen>
  );
}
