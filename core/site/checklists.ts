export interface ChecklistEntry {
  label: string;
  hint: string;
}

export const inspectionChecklist: readonly ChecklistEntry[] = [
  { label: 'Foundations', hint: 'Ground, sole boards, base plates' },
  { label: 'Standards', hint: 'Plumb, joints staggered' },
  { label: 'Ledgers and transoms', hint: 'Level, none missing' },
  { label: 'Couplers', hint: 'Right type, tight, wedges home' },
  { label: 'Ties', hint: 'All in place and tight' },
  { label: 'Bracing', hint: 'Ledger, facade and plan' },
  { label: 'Boarding', hint: 'Sound, supported, no gaps' },
  { label: 'Guardrails', hint: 'Top 950 mm, gaps to 470 mm' },
  { label: 'Toe boards', hint: 'Secure, with any brick guards' },
  { label: 'Ladders and stairs', hint: 'Tied, gates close' },
  { label: 'Loading', hint: 'Within the class, spread evenly' },
  { label: 'Sheeting and netting', hint: 'Only as designed, well fixed' },
  { label: 'Signs and public protection', hint: 'Tag, barriers, lighting' },
  { label: 'Unauthorised changes', hint: 'Nothing moved or taken out' },
];

export const handoverChecklist: readonly ChecklistEntry[] = [
  { label: 'Built as specified', hint: 'To the drawing, compliance sheet or design' },
  { label: 'Foundations sound', hint: 'Sole boards and base plates' },
  { label: 'Ties and bracing complete', hint: 'Every fitting checked' },
  { label: 'Platforms fully boarded', hint: 'No gaps or traps' },
  { label: 'Guardrails and toe boards fitted', hint: 'On every working lift' },
  { label: 'Access safe', hint: 'Ladders tied, gates close' },
  { label: 'Signs and public protection in place', hint: 'With a highway permit if needed' },
  { label: 'Spare materials cleared', hint: 'Nothing loose left on the scaffold' },
];
