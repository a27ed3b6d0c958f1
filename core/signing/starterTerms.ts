type Clause = [heading: string, text: string];

const sharedClauses: Clause[] = [
  [
    'The price',
    'The price covers putting up the scaffold described, the hire period stated and taking it down, each in one visit in normal working hours. We will agree the price of any change or extra visit with you first.',
  ],
  [
    'Hire',
    'Hire starts on the day we hand the scaffold over and ends on the day you tell us you have finished with it. After the included weeks, each complete week is charged at the weekly rate stated. Please give us five working days’ notice to take it down.',
  ],
  [
    'Access and permissions',
    'You will give us clear access, firm ground and somewhere to park and unload, and get permission from any neighbour whose land we need. A scaffold on a pavement or road needs a council licence, which is in the price only if listed.',
  ],
  [
    'Ties',
    'We may need to drill the building to tie the scaffold to it. Tell us beforehand about hidden pipes or cables, cellars, weak walls and fragile roofs.',
  ],
  [
    'Using the scaffold',
    'Nobody may use the scaffold before we hand it over, or while its tag says not to. Keep within the loading on the handover certificate. Only we may alter it, remove a tie or board, or fix sheeting, netting or a hoist to it.',
  ],
  [
    'Inspections',
    'A scaffold used for construction work must be inspected every seven days, and after alteration or bad weather. Whoever controls that work must arrange this, unless our price lists inspections.',
  ],
  [
    'Our equipment',
    'The equipment stays ours. Take reasonable care of it, and tell us at once if any is damaged, moved or missing.',
  ],
  [
    'Weather and delay',
    'We may put work off when weather or the site makes it unsafe. We will tell you as soon as we can and agree a new date.',
  ],
];

const privateClauses: Clause[] = [
  ['Payment', 'Please pay each invoice by the date shown on it.'],
  [
    'Our responsibility',
    'We will work with reasonable care and skill, and will put right or pay for damage that we cause by failing to. Nothing in these terms affects your legal rights as a consumer.',
  ],
  [
    'Cancelling',
    'If you are a private client, you may cancel within 14 days, as the cancellation notice explains. We will not start in that time unless you ask us to.',
  ],
  ['Complaints', 'If something is wrong, phone or e-mail us. We will answer within five working days.'],
];

const businessClauses: Clause[] = [
  [
    'Payment',
    'Pay each invoice by the date shown on it, without retention. We may claim interest and compensation on late payment under the Late Payment of Commercial Debts (Interest) Act 1998.',
  ],
  [
    'Loss and damage',
    'You will pay the cost of replacing equipment that is lost or damaged on site during the hire, unless we caused it.',
  ],
  [
    'Our liability',
    'We are not liable for loss of profit, delay to other trades or other indirect loss. Nothing in these terms limits liability for death or injury caused by negligence, or for fraud.',
  ],
  [
    'Cancelling',
    'If you cancel or postpone with less than two working days’ notice, or the site is not ready, we may charge our wasted labour and transport.',
  ],
  ['These terms', 'These terms apply in place of any on your order, unless we agree otherwise in writing.'],
];

function formatClauses(clauses: Clause[]): string {
  return clauses.map(([heading, text], index) => `${index + 1}. ${heading}\n${text}`).join('\n\n');
}

/** Model-written wording for a company to edit. It has had no legal review; show `STARTER_TERMS_CAUTION` with it. */
export const starterTerms = {
  private: formatClauses([...sharedClauses, ...privateClauses]),
  business: formatClauses([...sharedClauses, ...businessClauses]),
};

export const STARTER_TERMS_CAUTION = 'Starter wording is not legal advice. Read it and change it to suit how you work.';
