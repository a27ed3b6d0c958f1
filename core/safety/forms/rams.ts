import { getAnswer } from '../answers';
import type { SafetyForm } from '../questions';
import { PROTECTIVE_EQUIPMENT, SITE_CONDITIONS } from '../rams/options';
import { applySuggestions } from '../rams/suggestions';
import { dateQuestion, gangQuestion, photosQuestion } from './common';

export const NO_RESCUE_PLAN_MESSAGE =
  'A RAMS cannot be signed without your rescue plan. The owner adds it in Settings.';

export const ramsForm: SafetyForm = {
  name: 'RAMS',
  title: 'Risk assessment and method statement',
  referencePrefix: 'RAMS',
  jobRule: 'required',
  declaration:
    'I have read or been briefed on this risk assessment, method statement and rescue plan. I will work to them, and stop and tell the supervisor if the job changes.',
  capacities: ['Approved by', 'Briefed'],
  steps: [
    {
      name: 'Job',
      heading: 'Scope and people',
      questions: [
        { key: 'scope', type: 'text', label: 'Scope of work', lineCount: 3, requiredMessage: 'Describe the work.' },
        { ...dateQuestion, label: 'Start date', allowsFuture: true },
        {
          key: 'duration',
          type: 'text',
          label: 'Expected duration',
          placeholder: '2 days up, 1 down',
          requiredMessage: 'Say how long the work should take.',
        },
        { key: 'principalContractor', type: 'text', label: 'Principal contractor or client', isName: true },
        {
          key: 'supervisor',
          type: 'text',
          label: 'Supervisor on site',
          isName: true,
          requiredMessage: 'Name the supervisor.',
        },
        {
          key: 'author',
          type: 'text',
          label: 'Prepared by',
          isName: true,
          requiredMessage: 'Say who prepared this RAMS.',
        },
        { key: 'revision', type: 'text', label: 'Revision', requiredMessage: 'Enter the revision, such as 1.' },
        {
          ...gangQuestion,
          label: 'Gang and competence',
          hint: 'Cards come from the training matrix.',
          showsCards: true,
        },
      ],
    },
    {
      name: 'Scaffolds',
      heading: 'Scaffolds and site',
      hint: 'What you tick here suggests the hazards and the method.',
      questions: [
        { key: 'scaffolds', type: 'scaffolds', label: 'Scaffolds', requiredMessage: 'Add at least one scaffold.' },
        { key: 'siteConditions', type: 'ticks', label: 'Site conditions', options: SITE_CONDITIONS },
        {
          key: 'deliveries',
          type: 'text',
          label: 'Access, parking and storage',
          lineCount: 2,
          placeholder: 'Where the lorry stands and materials are stacked',
        },
        photosQuestion,
      ],
    },
    {
      name: 'Hazards',
      heading: 'Risk assessment',
      hint: 'Check each one against this site. Risk is likelihood times severity, before and after the controls.',
      questions: [{ key: 'hazards', type: 'hazards', label: 'Hazards', requiredMessage: 'Add at least one hazard.' }],
    },
    {
      name: 'Method',
      heading: 'Method statement',
      hint: 'Change anything that the gang will do differently.',
      questions: [
        { key: 'method', type: 'method', label: 'Sequence of work', requiredMessage: 'Add the sequence of work.' },
        {
          key: 'protectiveEquipment',
          type: 'ticks',
          label: 'Protective equipment',
          options: PROTECTIVE_EQUIPMENT,
          requiredMessage: 'Tick the protective equipment.',
        },
      ],
    },
    {
      name: 'Emergency',
      heading: 'Emergency arrangements',
      questions: [
        {
          key: 'firstAider',
          type: 'text',
          label: 'First aider',
          isName: true,
          requiredMessage: 'Name the first aider.',
        },
        {
          key: 'emergencyContact',
          type: 'text',
          label: 'Emergency contact',
          placeholder: 'Name and phone number',
          requiredMessage: 'Enter an emergency contact.',
        },
        {
          key: 'hospital',
          type: 'text',
          label: 'Nearest A&E',
          placeholder: 'Hospital and postcode',
          requiredMessage: 'Enter the nearest A&E.',
        },
        { key: 'assemblyPoint', type: 'text', label: 'Assembly point' },
        {
          key: 'welfare',
          type: 'text',
          label: 'Welfare facilities',
          placeholder: 'Toilets, washing and a rest area',
        },
        { key: 'rescuePlan', type: 'rescuePlan', label: 'Rescue plan', requiredMessage: NO_RESCUE_PLAN_MESSAGE },
      ],
    },
  ],
  getSummary: (answers) => getAnswer(answers, 'scope', 'text'),
  deriveAnswers: applySuggestions,
};
