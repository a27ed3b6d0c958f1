export interface ToolboxTalk {
  topic: string;
  /** Written to be read aloud. The last is a question for the gang. */
  points: string[];
}

export const toolboxTalks: readonly ToolboxTalk[] = [
  {
    topic: 'Working in the safe zone',
    points: [
      'A safe zone is a fully boarded platform with a guardrail. Make one before you do anything else on a lift.',
      'Put the guardrail up from below, with a step or an advance guardrail. Take it down last when you strike.',
      'If a board or the rail is missing, or you are reaching past it, clip on first.',
      'Use the ladder or stair. Never climb the outside.',
      'Ask the gang: where on today’s job will we be outside the safe zone?',
    ],
  },
  {
    topic: 'Harnesses and lanyards',
    points: [
      'Check yours before every shift. Feel the webbing for cuts, burns and hard patches, and try every buckle and hook.',
      'A nick of 1 mm in the edge is enough to fail it. So is an absorber that has started to pull out.',
      'Wear it snug. Clip on as high as you can, and check there is room below you to stop a fall.',
      'Hand in anything that has stopped a fall. Store the rest dry and away from fittings.',
      'Ask the gang: what will you clip to today?',
    ],
  },
  {
    topic: 'Rescue after a fall',
    points: [
      'Someone hanging in a harness can pass out within minutes. We cannot just wait for the fire service.',
      'Raise the alarm, ring 999 and send someone to meet the ambulance.',
      'Protect yourself first. Then get them to the nearest platform, the way our rescue plan says.',
      'If they are awake, keep them talking and moving their legs. Anyone who has fallen gets medical attention.',
      'Ask the gang: where is the rescue kit, and who is trained to use it?',
    ],
  },
  {
    topic: 'Falling objects',
    points: [
      'A fitting dropped from a few lifts up can kill someone, helmet or not.',
      'Close off the ground before you start, and stop if anyone walks in.',
      'Never throw anything up or down. Hold on until the next person says they have it.',
      'Keep fittings in bags, and clear every lift before you leave it.',
      'Ask the gang: who could walk underneath us today?',
    ],
  },
  {
    topic: 'Manual handling',
    points: [
      'Backs and shoulders wear out a little with every bad lift.',
      'Park close and clear your route before you carry.',
      'Find the balance point, keep the load close, and turn with your feet. Look for people and wires before you swing a tube.',
      'Beams and stair flights take two people. Boards catch the wind, so carry fewer.',
      'Ask the gang: what is today’s worst carry, and how can we shorten it?',
    ],
  },
  {
    topic: 'Ties and stability',
    points: [
      'Ties hold the scaffold up. Put each one in as you reach it, not at the end.',
      'Fix to sound structure. Gutters, pipes, railings and loose brickwork will not do.',
      'If a tie cannot go where it is drawn, ring the office. Sheets, nets and signs need more ties.',
      'Before striking, check that nobody has taken any out. Leave each until everything above it is down.',
      'Ask the gang: how many ties does this job have, and where?',
    ],
  },
  {
    topic: 'Ladders and access',
    points: [
      'Check the stiles, rungs and feet. A bent or cracked ladder goes back to the yard.',
      'Stand it on firm ground at one out to four up. Tie both stiles and leave a metre above the landing.',
      'Face it and keep three points of contact. Materials go up separately.',
      'Shut gates and hatches behind you. Take away or guard the bottom ladder at night.',
      'Ask the gang: could a child get up this scaffold tonight?',
    ],
  },
  {
    topic: 'Overhead power lines',
    points: [
      'Electricity can jump to a tube. You do not have to touch the line.',
      'Treat every wire as live until the network operator confirms otherwise in writing.',
      'Look up before you unload, and carry tubes level anywhere near a line.',
      'If something touches a line, keep everyone well back, do not touch the casualty, and ring 999 and then 105.',
      'Ask the gang: where does the power come into this building?',
    ],
  },
  {
    topic: 'Protecting the public',
    points: [
      'People passing are looking at their phones, not at us. Tape alone will not stop them.',
      'Give them a route that works for a pram or a wheelchair and keeps them out of the traffic.',
      'Keep one of us on the ground, and stop passing gear while anyone is beneath.',
      'Cap the tube ends, pad the standards, and check the lights before you go.',
      'Ask the gang: when is this street busiest?',
    ],
  },
  {
    topic: 'Wind, ice and heat',
    points: [
      'The wind is stronger at the top and around corners. If you are fighting a board, come down.',
      'Frost stays on shaded boards and rungs. Clear it before you work, and come down at the first thunder.',
      'In the heat, drink often and cover up. Confusion or dizziness needs help straight away.',
      'Tie down boards and sheets before a blow, and have the scaffold inspected after it.',
      'Ask the gang: what is today’s forecast, and who calls a stop?',
    ],
  },
  {
    topic: 'Gin wheels and ropes',
    points: [
      'The wheel and the rope each need a number, a safe working load and an examination that is in date.',
      'Check both before use. Hang the wheel on a braced support with a fitting each side of its ring.',
      'Use the right hitch for tubes and boards, and a rated bag for fittings.',
      'Stand clear of the load, and never wrap the rope round your hand.',
      'Ask the gang: who can show us a rolling hitch?',
    ],
  },
  {
    topic: 'Loading the lorry',
    points: [
      'A fall from the bed can end your working life. Work from the ground when you can, and never jump down.',
      'Load tight to the headboard, with fittings in bins, and keep within the plated weight.',
      'Strap every part of the load, and check the straps after the first few miles.',
      'Reverse with a banksman. If the driver loses sight of them, the lorry stops.',
      'Ask the gang: where will we park so that nobody carries across the road?',
    ],
  },
];
