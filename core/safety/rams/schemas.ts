import * as z from 'zod';
import * as fields from '../../records/fields';
import { joinParts } from '../../rules/text';

const optionalText = fields.shortText.default('');
const ticks = z.array(fields.shortText).max(100).default([]);

export const scaffoldSchema = z.object({
  /** The drawing's id if the scaffold was added from one. */
  id: fields.shortText,
  name: fields.requireText('Name this scaffold, such as “Front elevation”.'),
  system: optionalText,
  layherSystems: ticks,
  types: ticks,
  tieMethods: ticks,
  size: optionalText,
  loadClass: optionalText,
  designBasis: optionalText,
  designReference: optionalText,
  notes: fields.longText.trim().default(''),
});

const ratingSchema = z.object({ likelihood: fields.createInteger(1, 5), severity: fields.createInteger(1, 5) });

export const hazardSchema = z.object({
  id: fields.shortText,
  title: fields.requireText('Name the hazard.'),
  peopleAtRisk: fields.requireText('Say who could be harmed.'),
  /** One control a line. */
  controls: fields.longText.trim().min(1, 'Write down the controls.'),
  before: ratingSchema,
  after: ratingSchema,
});

export const methodSectionSchema = z.object({
  id: fields.shortText,
  title: fields.requireText('Give this stage a heading.'),
  /** One step a line. */
  steps: fields.longText.trim().min(1, 'Write down the steps.'),
});

export type RamsScaffold = z.output<typeof scaffoldSchema>;
export type Rating = z.output<typeof ratingSchema>;
export type Hazard = z.output<typeof hazardSchema>;
export type MethodSection = z.output<typeof methodSectionSchema>;

/** Returns the non-blank lines of `text`. */
export function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

/** Lists the particulars that are filled in. */
export function listScaffoldFacts(scaffold: RamsScaffold): [label: string, value: string][] {
  const facts: [string, string][] = [
    ['System', joinParts([scaffold.system, scaffold.layherSystems.join(', ')], ': ')],
    ['Type', scaffold.types.join(', ')],
    ['Size', scaffold.size],
    ['Loading', scaffold.loadClass],
    ['Stability', scaffold.tieMethods.join(', ')],
    ['Built to', joinParts([scaffold.designBasis, scaffold.designReference], ', ')],
    ['Notes', scaffold.notes],
  ];
  return facts.filter(([, value]) => value !== '');
}
