import { Notice } from '@/components/common';
import { TextField } from '@/components/fields';
import { getDevice } from '@/device/current';
import { useDraftForm } from '@/hooks/useDraftForm';
import { RequestError } from '@/services/errors';
import { requestSignInLink, verifySignInLink } from '@/services/signInService';
import { showToast } from '@/stores/overlayStore';
import { useSessionStore } from '@/stores/sessionStore';
import * as fields from '@soleboard/core/records/fields';
import { extractSignInToken } from '@soleboard/core/rules/links';
import { useState, type ReactElement } from 'react';
import * as z from 'zod';
import { AuthFrame } from './AuthFrame';

const emailSchema = z.object({ email: fields.email });
const pastedLinkSchema = z.object({
  link: z.string().refine(extractSignInToken, 'Copy the whole link from the e-mail and paste it here.'),
});

/** Opening a link never spends it; only the button does, so a mail scanner cannot. */
export function SignInScreen({
  linkToken,
  onLinkUsed,
}: {
  linkToken: string | null;
  onLinkUsed(): void;
}): ReactElement {
  const { email, notice } = useSessionStore();
  const [step, setStep] = useState<'email' | 'sent' | 'expired'>('email');
  const emailForm = useDraftForm({ schema: emailSchema, initialValues: { email } });
  const linkForm = useDraftForm({ schema: pastedLinkSchema, initialValues: { link: '' } });

  const sendLink = emailForm.createSubmit(async (values) => {
    await requestSignInLink(values.email);
    if (step === 'sent') showToast('A new link is on its way');
    linkForm.discardDraft();
    setStep('sent');
  });

  const verifyToken = async (token: string): Promise<void> => {
    try {
      await verifySignInLink(token, onLinkUsed);
    } catch (error) {
      if (!(error instanceof RequestError && error.status === 401)) throw error;
      onLinkUsed();
      setStep('expired');
    }
  };

  if (linkToken) {
    const { openPhoneApp } = getDevice();
    return (
      <AuthFrame
        title="Nearly there"
        message="Press the button to sign in on this device."
        action={{ label: 'Sign in', onPress: () => verifyToken(linkToken) }}
        secondaryActions={openPhoneApp && [{ label: 'Open in the phone app', onPress: () => openPhoneApp(linkToken) }]}
      />
    );
  }

  if (step === 'sent') {
    return (
      <AuthFrame
        title="Check your e-mail"
        message={`We sent a link to ${email}. Open it on this device, or paste it below. It lasts 15 minutes.`}
        action={{
          label: 'Sign in',
          onPress: linkForm.createSubmit(({ link }) => verifyToken(extractSignInToken(link) ?? '')),
        }}
        secondaryActions={[
          { label: 'Send the link again', onPress: sendLink },
          { label: 'Use another address', onPress: () => setStep('email') },
        ]}
      >
        <TextField
          label="Sign-in link"
          kind="email"
          placeholder="Paste the link here"
          {...linkForm.bindField('link')}
        />
      </AuthFrame>
    );
  }

  return (
    <AuthFrame
      title="Sign in"
      message="No password: we e-mail you a link. New here? The same link sets up your company."
      action={{ label: step === 'expired' ? 'Send a new link' : 'E-mail me a link', onPress: sendLink }}
    >
      {step === 'expired' && (
        <Notice
          tone="warning"
          title="That link has expired or has already been used"
          message="Links work once and last 15 minutes."
        />
      )}
      {notice ? <Notice tone="info" message={notice} /> : null}
      <TextField
        label="E-mail address"
        kind="email"
        autoComplete="email"
        placeholder="you@yourcompany.co.uk"
        {...emailForm.bindField('email')}
      />
    </AuthFrame>
  );
}
