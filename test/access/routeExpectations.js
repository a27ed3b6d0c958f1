/** Who may call each route. It restates the product's rules and imports nothing from the server, so the two can disagree. */

/** Needs no session. */
export const PUBLIC = 'public';
/** Needs no session, but must refuse a guessed token or signature. */
export const TOKEN = 'token';
/** Needs a session, with or without a company. */
export const SESSION = 'session';

const OWNER = ['owner'];
const OFFICE = ['owner', 'manager'];
const OFFICE_AND_LEAD = [...OFFICE, 'lead'];
const OFFICE_AND_INSPECTOR = [...OFFICE, 'inspector'];
export const STAFF = [...OFFICE, 'lead', 'inspector'];

/**
 * One row per collection. `read` covers the list and one record, and with `hasPdf` also `/pdf` and `/email`. `write`
 * covers PUT and DELETE. `actions` are `POST /<path>/:id/<action>`. `isShared` marks records that a site role may reach
 * without being booked on any job.
 */
export const collectionRules = {
  companies: { read: STAFF, write: OWNER, isShared: true },
  messages: { read: OFFICE },
  users: { read: STAFF, write: OWNER, isShared: true },
  invites: { read: OFFICE, write: OWNER, actions: { resend: OWNER } },
  clients: { read: STAFF, write: OFFICE },
  jobs: { read: STAFF, write: OFFICE, hasPdf: true },
  drawings: { read: STAFF, write: OFFICE, hasPdf: true, actions: { tick: OFFICE_AND_LEAD } },
  prices: { read: OFFICE, write: OWNER },
  quotes: {
    read: OFFICE,
    write: OFFICE,
    hasPdf: true,
    actions: { send: OFFICE, sign: OFFICE, decline: OFFICE, void: OFFICE, convert: OFFICE },
  },
  'terms-templates': { read: OFFICE, write: OWNER },
  'hire-terms': {
    read: OFFICE,
    write: OFFICE,
    hasPdf: true,
    actions: { send: OFFICE, withdraw: OFFICE, sign: OFFICE, void: OFFICE, cancel: OFFICE, reinstate: OFFICE },
  },
  bookings: { read: STAFF, write: OFFICE, actions: { done: STAFF, reopen: STAFF } },
  scaffolds: { read: STAFF, write: STAFF, hasPdf: true },
  handovers: {
    read: STAFF,
    write: OFFICE_AND_LEAD,
    hasPdf: true,
    actions: { sign: OFFICE_AND_LEAD, send: OFFICE_AND_LEAD, void: OFFICE },
  },
  inspections: {
    read: STAFF,
    write: OFFICE_AND_INSPECTOR,
    hasPdf: true,
    actions: { sign: OFFICE_AND_INSPECTOR, void: OFFICE },
  },
  alterations: { read: STAFF, write: STAFF, actions: { void: OFFICE } },
  photos: { read: STAFF, write: STAFF },
  'reminder-preferences': { read: STAFF, write: STAFF },
  invoices: {
    read: OFFICE,
    write: OFFICE,
    hasPdf: true,
    actions: { remind: OFFICE, 'mark-sent': OFFICE, 'refresh-details': OFFICE },
  },
  'cancelled-invoices': { read: OFFICE, hasPdf: true },
  payments: { read: OFFICE, write: OFFICE },
  'safety-docs': {
    read: STAFF,
    write: STAFF,
    hasPdf: true,
    isShared: true,
    actions: { sign: STAFF, 'follow-up': STAFF, void: OFFICE },
  },
  'equipment-items': { read: STAFF, write: STAFF, hasPdf: true, isShared: true },
  'training-records': { read: STAFF, write: OFFICE, hasPdf: true, isShared: true },
  timesheets: { read: STAFF, write: STAFF, hasPdf: true, actions: { sign: OFFICE_AND_LEAD, void: OFFICE } },
  'wallet-items': { read: OFFICE, write: OFFICE, hasPdf: true },
  'wallet-links': { read: OFFICE },
};

const otherRoutes = {
  'GET /': PUBLIC,
  'GET /app': PUBLIC,
  'GET /health': PUBLIC,
  'GET /openapi.json': PUBLIC,
  'GET /assets/inter.woff2': PUBLIC,
  'GET /assets/signer.js': PUBLIC,
  'GET /assets/signature-pad.js': PUBLIC,
  'GET /assets/viewer.js': PUBLIC,
  'POST /auth/link': PUBLIC,
  'POST /auth/verify': TOKEN,
  'POST /auth/sign-out': SESSION,
  'GET /auth/invites': SESSION,
  'POST /auth/join': SESSION,
  'POST /auth/leave': STAFF,
  'POST /companies': SESSION,
  'POST /invites': OWNER,
  'POST /wallet/share': OFFICE,
  'DELETE /wallet/share': OFFICE,
  'POST /imports/clients': OFFICE,
  'POST /imports/prices': OWNER,
  'POST /exports': OWNER,
  'GET /exports/:companyId/:userId': TOKEN,
  'GET /sync': STAFF,
  'POST /media': STAFF,
  'GET /media/:key': STAFF,
  'GET /postcodes/:postcode': SESSION,
  'GET /files/:companyId/:key': TOKEN,
  'GET /signed-copies/:companyId/:collection/:id': TOKEN,
  'GET /q/:token': TOKEN,
  'POST /q/:token/accept': TOKEN,
  'GET /q/:token/decline': TOKEN,
  'POST /q/:token/decline': TOKEN,
  'GET /q/:token/drawings/:index/scene.json': TOKEN,
  'GET /q/:token/drawings/:index/picture.svg': TOKEN,
  'GET /q/:token/photos/:index': TOKEN,
  'GET /q/:token/pdf': TOKEN,
  'GET /terms/:token': TOKEN,
  'POST /terms/:token/accept': TOKEN,
  'GET /h/:token': TOKEN,
  'POST /h/:token/sign': TOKEN,
  'GET /t/:tagCode': TOKEN,
  'GET /t/:tagCode/report': TOKEN,
  'GET /w/:token': TOKEN,
  'GET /w/:token/files/:id': TOKEN,
};

function expandCollectionRule([path, { read, write, hasPdf, actions = {} }]) {
  const recordPath = `/${path}/:id`;
  return {
    [`GET /${path}`]: read,
    [`GET ${recordPath}`]: read,
    ...(write && { [`PUT ${recordPath}`]: write, [`DELETE ${recordPath}`]: write }),
    ...(hasPdf && { [`GET ${recordPath}/pdf`]: read, [`POST ${recordPath}/email`]: read }),
    ...Object.fromEntries(Object.entries(actions).map(([action, roles]) => [`POST ${recordPath}/${action}`, roles])),
  };
}

/** Keyed by `METHOD /path`, with any content hash left out of an asset's name. */
export const routeExpectations = Object.assign(
  {},
  otherRoutes,
  ...Object.entries(collectionRules).map(expandCollectionRule),
);
