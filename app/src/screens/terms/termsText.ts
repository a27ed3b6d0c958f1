import type { Status } from '@/components/common';
import type { RecordOf } from '@soleboard/core/records/registry';
import type { TermsMethod } from '@soleboard/core/records/terms/hireTerms';
import type { Audience } from '@soleboard/core/records/terms/termsTemplate';

export const audienceLabels: Record<Audience, string> = {
  private: 'Private clients',
  business: 'Businesses',
  all: 'Everyone',
};

export const methodLabels: Record<TermsMethod, string> = { online: 'Online', device: 'In person', paper: 'On paper' };

export function getTermsStatus(terms: RecordOf<'hireTerms'>): Status {
  if (terms.voidedAt) return { label: 'Void', tone: 'neutral', icon: 'cancel' };
  if (terms.cancelled) return { label: 'Cancelled', tone: 'danger', icon: 'close' };
  if (terms.signedAt) return { label: 'Signed', tone: 'good', icon: 'check' };
  if (terms.sentAt) return { label: 'Sent', tone: 'warning', icon: 'clock-outline' };
  return { label: 'Not signed', tone: 'neutral', icon: 'pencil-outline' };
}
