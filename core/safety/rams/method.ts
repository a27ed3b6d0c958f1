import { ALLROUND_SYSTEMS, SPEEDYSCAF_SYSTEMS } from './options';
import type { MethodSection } from './schemas';
import type { Suggestion } from './suggestions';
import { typeMethods, type MethodTemplate } from './typeMethods';

const openingMethods: MethodTemplate[] = [
  {
    id: 'arrival',
    title: 'Arrival and setting up',
    steps: [
      'Report to the client or site manager, take the induction and collect any permits.',
      'The supervisor walks the job, checks the ground and overhead, and briefs the gang on this document.',
      'Set out barriers and signs around the work area and the lorry.',
      'Check harnesses, tools and lifting gear, then unload and stack materials clear of walkways.',
    ],
  },
  {
    id: 'tube',
    title: 'Working in tube and fitting',
    triggers: ['Tube and fitting'],
    steps: [
      'Fix ledgers to standards with load-bearing right-angle couplers, and stagger the joints in both.',
      'Tighten each coupler as it is fitted. Leave none hand-tight.',
      'Space transoms to suit the boards, and secure boards that could lift or tip.',
    ],
  },
  {
    id: 'allround',
    title: 'Working in Layher Allround',
    triggers: ALLROUND_SYSTEMS,
    steps: [
      'Start at the highest ground. Set out base jacks and collars, join them with ledgers, then level and square the base.',
      'Drive each wedge with a 500 g metal hammer until the blow rebounds. Tighten bolted couplers to 50 Nm.',
      'Secure decks against lift-off as they are laid.',
      'Clip on only at the points that Layher shows. Rosettes are anchors on steel Allround only, never on aluminium.',
    ],
  },
  {
    id: 'speedyScaf',
    title: 'Working in Layher SpeedyScaf',
    triggers: SPEEDYSCAF_SYSTEMS,
    steps: [
      'Start at the highest ground. Stand the first two frames on base jacks, and fit the guardrail, brace and decks.',
      'Plumb and level that bay, then build outwards from it.',
      'Follow Layher’s brace and tie pattern, and secure the top decks against lift-off.',
    ],
  },
];

const closingMethods: MethodTemplate[] = [
  {
    id: 'anchors',
    title: 'Drilled ties',
    triggers: ['Drilled anchors'],
    steps: [
      'Choose an anchor that suits the wall. Drill into sound material away from edges and joints, and clean the hole.',
      'Proof test a sample of the anchors to NASC TG4 and record the results.',
      'If one fails, stop, find the cause and test more before relying on the rest.',
    ],
  },
  {
    id: 'handover',
    title: 'Inspection and handover',
    steps: [
      'Complete double guardrails and toe boards on every working platform, and clear away spare materials.',
      'A competent person inspects the scaffold against its design, fits the tag and issues the handover certificate.',
      'Tell the user the load class, that only we may alter the scaffold, and that it needs inspecting every 7 days and after alteration or bad weather.',
    ],
  },
  {
    id: 'alteration',
    title: 'Alterations',
    steps: [
      'Alter only on the office’s instruction, after checking that the design still holds.',
      'Close the affected part, and fit any new ties or braces before removing the old ones.',
      'Inspect it and record the inspection before it is used again.',
    ],
  },
  {
    id: 'dismantling',
    title: 'Dismantling',
    steps: [
      'Close the scaffold and set out the exclusion zone. Check that ties and braces are all still there and platforms are clear.',
      'Work from the top down in the reverse order of erection, staying behind a guardrail and moving towards the access.',
      'Leave each tie until everything above it is down.',
      'Lower materials hand to hand or by rope. Do not stockpile them on the scaffold.',
      'Load and strap the lorry, check roofs and gutters for fittings, and leave the site tidy.',
    ],
  },
];

/** In the order of the work. */
export const methodLibrary: Suggestion<MethodSection>[] = [...openingMethods, ...typeMethods, ...closingMethods].map(
  ({ triggers, steps, ...section }) => ({ triggers, entry: { ...section, steps: steps.join('\n') } }),
);
