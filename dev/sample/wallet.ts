import type { WalletKind } from '@soleboard/core/records/wallet/walletItem';
import { addDays, formatDate, type CalendarDate } from '@soleboard/core/rules/calendar';
import sharp from 'sharp';
import type { SampleStep } from './context';

interface SampleItem {
  kind: WalletKind;
  title: string;
  issuer: string;
  reference: string;
  /** Days from today to the expiry date. */
  dayOffset: number;
  isShared?: boolean;
}

const items: SampleItem[] = [
  { kind: 'insurance', title: 'Public liability', issuer: 'Wharfedale Mutual', reference: 'PL-4471902', dayOffset: 19 },
  {
    kind: 'insurance',
    title: 'Employers’ liability',
    issuer: 'Wharfedale Mutual',
    reference: 'EL-4471903',
    dayOffset: 204,
  },
  {
    kind: 'insurance',
    title: 'Motor fleet',
    issuer: 'Ridings Commercial',
    reference: 'MF-88213',
    dayOffset: 131,
    isShared: false,
  },
  {
    kind: 'accreditation',
    title: 'Safe contractor scheme',
    issuer: 'Northern Safety Assessors',
    reference: '30418',
    dayOffset: 262,
  },
  {
    kind: 'accreditation',
    title: 'Audited member',
    issuer: 'Yorkshire Scaffolders’ Guild',
    reference: '1187',
    dayOffset: 96,
  },
];

function drawCertificate({ title, issuer, reference }: SampleItem, expires: CalendarDate): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="640" font-family="sans-serif" text-anchor="middle">
    <rect width="900" height="640" fill="#FBF8F0"/><rect x="30" y="30" width="840" height="580" fill="none" stroke="#21405F" stroke-width="6"/>
    <text x="450" y="150" font-size="30" fill="#21405F">${issuer}</text>
    <text x="450" y="270" font-size="52" font-weight="bold" fill="#1A1A2E">${title}</text>
    <text x="450" y="340" font-size="26" fill="#5B6472">Sample certificate ${reference}, valid to ${formatDate(expires)}</text>
    <circle cx="450" cy="480" r="56" fill="#C9A44C"/><circle cx="450" cy="480" r="42" fill="none" stroke="#FBF8F0" stroke-width="4"/></svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

const addWalletItems: SampleStep = async ({ owner, today }) => {
  for (const item of items) {
    const { dayOffset, ...values } = item;
    const expires = addDays(today, dayOffset);
    const fileKey = await owner.uploadMedia(await drawCertificate(item, expires));
    await owner.createRecord('walletItems', { ...values, expires, fileKey });
  }
  await owner.send('POST', '/wallet/share');
};

export const walletSteps: SampleStep[] = [addWalletItems];
