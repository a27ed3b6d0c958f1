import type { Evidence, SigningMethod } from '../records/evidence';
import { formatInstant } from '../rules/calendar';
import { EARLY_START_WORDING } from './cancellation';

const signingMethodLabels: Record<SigningMethod, string> = {
  online: 'Online, through the client’s link',
  device: 'Signed on the contractor’s device',
  paper: 'Signed on paper',
  office: 'Recorded by the office',
};

const PRECISE_PATTERN = 'D MMM YYYY, HH:mm:ss [UK time]';

export function hasSigningTime({ method }: Pick<Evidence, 'method'>): boolean {
  return method === 'online' || method === 'device';
}

/** The labelled facts that end a signed document. */
export function listEvidenceFacts(evidence: Evidence): [label: string, value: string][] {
  const isTimed = hasSigningTime(evidence);
  const facts: [string, string | null | false][] = [
    ['Name', evidence.signerName],
    ['Method', signingMethodLabels[evidence.method]],
    ['How it was agreed', evidence.note],
    [isTimed ? 'Time' : 'Date', formatInstant(evidence.signedAt, isTimed ? PRECISE_PATTERN : 'D MMM YYYY')],
    ['Agreed to', evidence.declaration && `“${evidence.declaration}”`],
    ['Early start requested', evidence.earlyStart && `“${EARLY_START_WORDING}”`],
    [evidence.method === 'device' ? 'Device held by' : 'Recorded by', evidence.recordedBy],
    ['Received', evidence.method !== 'online' && formatInstant(evidence.receivedAt, PRECISE_PATTERN)],
    ['IP address', evidence.ipAddress],
    ['SHA-256 of the content', evidence.contentHash],
  ];
  return facts.flatMap(([label, value]) => (value ? [[label, value]] : []));
}
