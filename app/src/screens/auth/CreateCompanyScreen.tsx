import { SwitchField, TextField } from '@/components/fields';
import { useDraftForm } from '@/hooks/useDraftForm';
import { signOut } from '@/services/sessionService';
import { createCompany } from '@/services/signInService';
import { useSessionStore } from '@/stores/sessionStore';
import { newCompanySchema } from '@soleboard/core/records/company/company';
import type { ReactElement } from 'react';
import { ReceivedInvites } from '../staff/ReceivedInvites';
import { AuthFrame } from './AuthFrame';

const schema = newCompanySchema.pick({
  name: true,
  ownerName: true,
  address: true,
  postcode: true,
  phone: true,
  vatRegistered: true,
  vatNumber: true,
});

export function CreateCompanyScreen(): ReactElement {
  const email = useSessionStore((state) => state.email);
  const { values, bindField, createSubmit } = useDraftForm({
    schema,
    initialValues: {
      name: '',
      ownerName: '',
      address: '',
      postcode: null,
      phone: null,
      vatRegistered: false,
      vatNumber: null,
    },
  });
  return (
    <AuthFrame
      title="Create your company"
      message={`These details go on your quotes and certificates. Joining a firm instead? Ask its owner to invite ${email}.`}
      action={{ label: 'Create company', onPress: createSubmit(createCompany) }}
      secondaryActions={[{ label: 'Sign out', onPress: () => signOut() }]}
    >
      <ReceivedInvites />
      <TextField label="Company name" kind="name" autoComplete="organization" {...bindField('name')} />
      <TextField label="Your name" kind="name" autoComplete="name" {...bindField('ownerName')} />
      <TextField label="Address" kind="name" autoComplete="street-address" {...bindField('address')} />
      <TextField label="Postcode" kind="postcode" autoComplete="postal-code" {...bindField('postcode')} />
      <TextField label="Phone" kind="phone" autoComplete="tel" {...bindField('phone')} />
      <SwitchField label="VAT registered" {...bindField('vatRegistered')} />
      {(values.vatRegistered || Boolean(values.vatNumber)) && (
        <TextField label="VAT number" kind="vatNumber" placeholder="GB 123 4567 82" {...bindField('vatNumber')} />
      )}
    </AuthFrame>
  );
}
