import type { RecordOf } from '@soleboard/core/records/registry';
import type { ApiClient } from '../ApiClient';

// Phone numbers are in Ofcom's ranges reserved for fiction.
const clients = {
  okafor: {
    name: 'Grace Okafor',
    phone: '07700 900123',
    email: 'grace.okafor@example.com',
    address: '14 Albion Terrace, Leeds',
    postcode: 'LS6 2QF',
  },
  whitlow: {
    name: 'Peter Whitlow',
    phone: '07700 900412',
    email: 'p.whitlow@example.com',
    address: '2 Chapel Row, Leeds',
    postcode: 'LS12 3HD',
  },
  nowak: {
    name: 'Agnieszka Nowak',
    phone: '07700 900377',
    email: 'a.nowak@example.com',
    address: '9 Park View, Pudsey',
    postcode: 'LS28 7RT',
  },
  calder: {
    name: 'Calder Homes Ltd',
    isPrivate: false,
    phone: '0113 496 0140',
    email: 'accounts@calderhomes.example',
    address: 'Navigation House, Wakefield',
    postcode: 'WF1 5RH',
    reverseCharge: true,
    cisRate: 20,
  },
  wharfe: {
    name: 'Wharfedale Roofing Ltd',
    isPrivate: false,
    phone: '0113 496 0788',
    email: 'office@wharfedaleroofing.example',
    address: '3 Leeds Road, Otley',
    postcode: 'LS21 1DL',
  },
  heritage: {
    name: 'Kirkgate Heritage Trust',
    isPrivate: false,
    phone: '0113 496 0255',
    email: 'estates@kirkgatetrust.example',
    address: '40 Call Lane, Leeds',
    postcode: 'LS1 6DT',
  },
};

/** Each comment says where the later steps leave the job. */
const jobs = {
  /** Handed over ten weeks ago and dismantled today at 14:00; its invoice is part-paid and overdue. */
  chapelRow: {
    client: 'whitlow',
    siteAddress: '2 Chapel Row',
    town: 'Leeds',
    postcode: 'LS12 3HD',
    description: 'Front and rear for repointing',
  },
  /** A birdcage handed over ten weeks ago; its inspection is due today and four hire weeks are unbilled. */
  cornExchange: {
    client: 'heritage',
    siteAddress: 'Corn Exchange',
    town: 'Leeds',
    postcode: 'LS1 7BR',
    description: 'Birdcage in the main hall for ceiling repairs',
  },
  /** Handed over three weeks ago and altered today at 11:00; its inspection is two days overdue and its CIS invoice unpaid. */
  millLane: {
    client: 'calder',
    siteAddress: 'Mill Lane, plot 3',
    town: 'Wakefield',
    postcode: 'WF1 4DR',
    description: 'New build, all round',
    siteContactName: 'Dean Foster',
    siteContactPhone: '07700 900634',
  },
  /** Handed over two weeks ago, altered yesterday and not yet inspected; paid. */
  parkView: {
    client: 'nowak',
    siteAddress: '9 Park View',
    town: 'Pudsey',
    postcode: 'LS28 7RT',
    description: 'Front and gable for rendering',
  },
  /** Quote accepted with an early start and not invoiced; erected today at 07:30. */
  albionTerrace: {
    client: 'okafor',
    siteAddress: '14 Albion Terrace',
    town: 'Leeds',
    postcode: 'LS6 2QF',
    description: 'Front and gable for a new roof',
  },
  /** Drawn in Layher; the quote is sent and opened. */
  oldBakery: {
    client: 'wharfe',
    siteAddress: 'The Old Bakery',
    town: 'Otley',
    postcode: 'LS21 1BQ',
    description: 'Re-roof, with a stairtower',
  },
  /** An enquiry with nothing else. */
  stationRoad: {
    client: 'wharfe',
    siteAddress: '71 Station Road',
    town: 'Ilkley',
    postcode: 'LS29 8HA',
    description: 'Chimney repair',
  },
};

export type SampleJobs = Record<keyof typeof jobs, RecordOf<'jobs'>>;

export async function addJobs(owner: ApiClient): Promise<SampleJobs> {
  const clientIds: Record<string, string> = {};
  for (const [key, client] of Object.entries(clients)) {
    clientIds[key] = (await owner.createRecord('clients', client)).id;
  }
  const created: Record<string, RecordOf<'jobs'>> = {};
  for (const [key, { client, ...job }] of Object.entries(jobs)) {
    created[key] = await owner.createRecord('jobs', { ...job, clientId: clientIds[client] });
  }
  return created as SampleJobs;
}
