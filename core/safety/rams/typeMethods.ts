import { BEAM_SYSTEMS, ROOF_SYSTEMS, STAIR_TYPES, type RamsTick } from './options';

export interface MethodTemplate {
  id: string;
  title: string;
  steps: string[];
  triggers?: readonly RamsTick[];
}

/** The erection sequence of each type of scaffold. */
export const typeMethods: MethodTemplate[] = [
  {
    id: 'independent',
    title: 'Erecting an independent scaffold',
    triggers: ['Independent'],
    steps: [
      'Set out sole boards and bases to the drawing. Stand the first bay, level and plumb it, then run out the base lift.',
      'Brace the lift, and steady it with rakers until the first ties are in.',
      'From below, board the next lift and fix its guardrail before anyone goes up.',
      'Repeat lift by lift, fitting braces and ties at the positions drawn as each is reached.',
    ],
  },
  {
    id: 'tower',
    title: 'Erecting a tower',
    triggers: ['Tower', 'Heavy-duty tower'],
    steps: [
      'Set out the base square and level, and check its diagonals.',
      'Brace every face and fit plan braces as drawn, guarding each lift from below.',
      'Fit the ties, rakers or ballast in the design before passing the free-standing height.',
    ],
  },
  {
    id: 'birdcage',
    title: 'Erecting a birdcage',
    triggers: ['Birdcage'],
    steps: [
      'Confirm that the floor will carry the leg loads, protect it, and set out the grid from one corner.',
      'Complete and brace each lift in both directions before starting the next.',
      'Work from boarded, guarded runs, and lay the top deck progressively from the access, clipped on at the leading edge.',
    ],
  },
  {
    id: 'liftShaft',
    title: 'Erecting in a lift shaft',
    triggers: ['Lift shaft'],
    steps: [
      'Collect the permit. Check that the pit is dry, the shaft is lit and every opening is guarded.',
      'Base out on the pit floor and butt or tie each lift to the shaft walls as drawn.',
      'Feed materials in at the nearest landing, closing its barrier each time.',
      'Deck the levels agreed with the lift installer and guard any gap to the wall.',
    ],
  },
  {
    id: 'plant',
    title: 'Erecting a platform on plant',
    triggers: ['Platform on plant'],
    steps: [
      'Collect the permit and see the isolation proved.',
      'Base out on the approved bearing points, spread the load, and fix the feet against sliding.',
      'Build from a guarded position, keeping clear of hot and moving parts, and close gaps around pipes and ducts.',
    ],
  },
  {
    id: 'mobile',
    title: 'Erecting a mobile tower',
    triggers: ['Mobile tower', 'Uni rolling tower'],
    steps: [
      'Lock the castors, level the base and fit the stabilisers or ballast that the instructions require.',
      'Fit the guardrails of each platform before standing on it, and climb only inside the tower.',
    ],
  },
  {
    id: 'loading',
    title: 'Erecting a loading tower',
    triggers: ['Loading tower'],
    steps: [
      'Found, brace and tie the tower to its own design, with the deck supports at the stated centres.',
      'Fit a gate that guards the edge both open and closed, mesh the sides and fix the safe-load sign.',
    ],
  },
  {
    id: 'shoring',
    title: 'Erecting shoring',
    triggers: ['Shoring', 'Allround Shoring TG 60'],
    steps: [
      'Set out to the engineer’s drawing, with legs plumb, loads central and jacks within their stated extension.',
      'Load it, and later strike it, only with the temporary works coordinator’s written permit.',
    ],
  },
  {
    id: 'circular',
    title: 'Erecting a circular scaffold',
    triggers: ['Circular or tank'],
    steps: [
      'Set out the whole ring before building, so that the bays close evenly.',
      'Close and brace each ring before the next, and cover the gaps between bays with secured infill.',
    ],
  },
  {
    id: 'suspended',
    title: 'Erecting a suspended scaffold',
    triggers: ['Suspended'],
    steps: [
      'Have the supporting structure approved by the engineer, and clear the area beneath.',
      'Fix the hangers and their check fittings while attached to an anchor independent of the scaffold.',
      'Deck and guard progressively outwards from the access.',
    ],
  },
  {
    id: 'craneUnit',
    title: 'Crane-lifted units',
    triggers: ['Crane-lifted unit'],
    steps: [
      'Build the unit on the ground, secure every joint against pulling apart and inspect it.',
      'Make a trial lift just clear of the ground. Tie the unit in its place before releasing the slings.',
    ],
  },
  {
    id: 'event',
    title: 'Stages and stands',
    triggers: ['Event system'],
    steps: [
      'Set out, brace and ballast the substructure to the engineer’s design.',
      'Lock down the decks, fit the public guardrails, and have the structure signed off before the public is admitted.',
    ],
  },
  {
    id: 'edge',
    title: 'Flat-roof edge protection',
    triggers: ['Flat-roof edge protection'],
    steps: [
      'Fit it from a scaffold or powered platform where possible. Otherwise use a restraint line that stops short of the edge.',
      'Work outwards from the access, fixing the counterweights or anchors, both rails and the toe board as you go.',
    ],
  },
  {
    id: 'ladders',
    title: 'Ladder access',
    triggers: ['Internal ladder', 'External ladder', 'Layher ladders'],
    steps: [
      'Fit the access with each lift. Set a leaning ladder at 1 out to 4 up, tie both stiles and leave 1 m above the landing.',
      'Protect each opening with a gate or hatch, and keep it shut when not in use.',
    ],
  },
  {
    id: 'stairs',
    title: 'Stairs and stairtowers',
    triggers: STAIR_TYPES,
    steps: [
      'Set the base so that the landings meet the working lifts.',
      'Lift each flight in with two people, and fit its handrails and landing guardrails before using it.',
      'Tie the stair at the levels in its design, and close any gap to the scaffold.',
    ],
  },
  {
    id: 'brackets',
    title: 'Brackets and cantilevers',
    triggers: ['Brackets or cantilever'],
    steps: ['Fit the extra ties first. Then fix, deck and guard the projection from the main platform, clipped on.'],
  },
  {
    id: 'beams',
    title: 'Beams and bridges',
    triggers: ['Beam bridge', ...BEAM_SYSTEMS],
    steps: [
      'Complete and tie the supports on both sides, then raise the beams with ropes or a crane.',
      'Fix, lace and brace the beams to the design before decking them or building above.',
    ],
  },
  {
    id: 'roofCatch',
    title: 'Roof catch',
    triggers: ['Roof catch'],
    steps: [
      'Set the top deck at the drawn level below the eaves, and fit the extra top ties.',
      'Fix the guard posts and mesh or nets along the whole run before roof work starts.',
    ],
  },
  {
    id: 'pedestrians',
    title: 'Pedestrian protection',
    triggers: ['Pedestrian protection'],
    steps: [
      'Divert the footway while the first lift is built, keeping the headroom and width that the licence requires.',
      'Double board and sheet the deck above it, pad the standards and fit lights before reopening it.',
    ],
  },
  {
    id: 'roof',
    title: 'Temporary roof',
    triggers: ['Temporary roof', ...ROOF_SYSTEMS],
    steps: [
      'Complete, tie and inspect the supporting scaffold first.',
      'Assemble braced bays on the ground or a guarded gable platform, then crane or roll them into place.',
      'Fix each bay against uplift before the next, and sheet it only in calm weather.',
    ],
  },
  {
    id: 'cladding',
    title: 'Sheeting, netting and panels',
    triggers: ['Sheeting or netting', 'Protect System'],
    steps: [
      'Check that the ties for a clad scaffold are all in, then fix the cladding outside the standards from guarded platforms.',
    ],
  },
];
