/** A private client's right to cancel under the Consumer Contracts Regulations 2013. */
import type { Letterhead } from '../records/parties';
import { addDays, getLondonDate, type CalendarDate, type Instant } from '../rules/calendar';
import { joinParts } from '../rules/text';

const CANCELLATION_DAYS = 14;

/** The request and acknowledgements of regulation 36. It must never be ticked by default. */
export const EARLY_START_WORDING =
  'Please start before my cancellation period ends. If I cancel, I will pay for what has been supplied. I understand I cannot cancel once the service is fully performed.';

/** Returns the last day on which the client may cancel. */
export function getCancelUntil(signedAt: Instant): CalendarDate {
  return addDays(getLondonDate(signedAt), CANCELLATION_DAYS);
}

export interface NoticeSection {
  heading: string;
  paragraphs: string[];
}

export interface CancellationForm {
  heading: string;
  instruction: string;
  addressee: string;
  /** Each is followed by a space to write in. */
  prompts: string[];
  footnote: string;
}

function formatTrader(company: Letterhead): string {
  return joinParts(
    [company.legalName || company.name, company.address, company.postcode, company.phone, company.email],
    ', ',
  );
}

/** The model instructions of Schedule 3, Part A, without the passages on goods. The wording is statutory. */
export function getCancellationNotice(company: Letterhead): NoticeSection[] {
  return [
    {
      heading: 'Right to cancel',
      paragraphs: [
        'You have the right to cancel this contract within 14 days without giving any reason. The cancellation period will expire after 14 days from the day of the conclusion of the contract.',
        `To exercise the right to cancel, you must inform us (${formatTrader(company)}) of your decision to cancel this contract by a clear statement (e.g. a letter sent by post, fax or e-mail). You may use the attached model cancellation form, but it is not obligatory.`,
        'To meet the cancellation deadline, it is sufficient for you to send your communication concerning your exercise of the right to cancel before the cancellation period has expired.',
      ],
    },
    {
      heading: 'Effects of cancellation',
      paragraphs: [
        'If you cancel this contract, we will reimburse to you all payments received from you. We will make the reimbursement without undue delay, and not later than 14 days after the day on which we are informed about your decision to cancel this contract. We will make the reimbursement using the same means of payment as you used for the initial transaction, unless you have expressly agreed otherwise; in any event, you will not incur any fees as a result of the reimbursement.',
        'If you requested to begin the performance of services during the cancellation period, you shall pay us an amount which is in proportion to what has been performed until you have communicated us your cancellation from this contract, in comparison with the full coverage of the contract.',
      ],
    },
  ];
}

/** The model form of Schedule 3, Part B. The wording is statutory. */
export function getCancellationForm(company: Letterhead): CancellationForm {
  return {
    heading: 'Cancellation form',
    instruction: '(Complete and return this form only if you wish to withdraw from the contract)',
    addressee: `To ${formatTrader(company)}:`,
    prompts: [
      'I/We [*] hereby give notice that I/We [*] cancel my/our [*] contract of sale of the following goods [*]/for the supply of the following service [*],',
      'Ordered on [*]/received on [*],',
      'Name of consumer(s),',
      'Address of consumer(s),',
      'Signature of consumer(s) (only if this form is notified on paper),',
      'Date',
    ],
    footnote: '[*] Delete as appropriate',
  };
}
