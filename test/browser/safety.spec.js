import { addDays, getLondonDate } from '@soleboard/core/rules/calendar';
import { drawSitePhoto } from '../../dev/sample/pictures';
import { bookMember, createJob, createMember } from '../support/fixtures';
import { signSafetyDoc } from '../support/safety';
import { chooseOptions, fillFields, openNextStep, readViewedPdf, signSafetyForm, tickOptions } from './steps/safety';
import {
  chooseFiles,
  chooseMenuItem,
  disconnectApi,
  drawOnSignaturePad,
  expect,
  getButton,
  getField,
  getText,
  signInBrowser,
  test,
} from './support';

const getToday = () => getLondonDate(new Date());

async function expectInPdf(page, phrases) {
  const text = await readViewedPdf(page);
  for (const phrase of phrases) expect(text).toContain(phrase);
}

test('a lead and the gang sign a Safe Start offline, filled from today’s booking', async ({ page, server, owner }) => {
  const lead = await createMember(server, owner, 'lead', 'Danny Marsh');
  const labourer = await owner.createRecord('users', { name: 'Lee Dawson' });
  const job = await createJob(owner, { description: 'Front and gable' });
  await bookMember(owner, job, lead, { date: getToday(), gangUserIds: [lead.user.id, labourer.id] });
  await signInBrowser(page, server, lead);
  await getButton(page, 'Safety').click();
  const reconnect = await disconnectApi(page);

  await getButton(page, 'Safe Start for 14 Albion Terrace: Start').click();
  await chooseOptions(page, 'Windy');
  await openNextStep(page);
  await openNextStep(page);
  await chooseOptions(page, 'Work area is closed off: No');
  await fillFields(page, { 'Note on Work area is closed off': 'Barriers going out first' });
  await getButton(page, 'Tick the rest').click();
  await chooseFiles(page, getButton(page, 'Choose photos'), [await drawSitePhoto()]);
  await expect(getButton(page, 'Photo 1')).toBeVisible();
  await signSafetyForm(page);
  await getButton(page, 'Sign as Lee Dawson').click();
  await drawOnSignaturePad(page);
  await expect(page.getByRole('dialog')).toBeHidden();
  await reconnect();

  await expect
    .poll(async () => (await owner.listRecords('safetyDocs'))[0]?.signedBy)
    .toEqual(['Danny Marsh', 'Lee Dawson']);
  await expectInPdf(page, [
    'Type of work Erect',
    'Weather Windy',
    'Front and gable',
    'Barriers going out first No',
    'Photo 1',
    'Lee Dawson Briefed',
  ]);
});

test('a RAMS is built from a drawing and by hand, and signed once there is a rescue plan', async ({
  page,
  server,
  owner,
}) => {
  const job = await createJob(owner, { description: 'Access for re-roofing' });
  await owner.createRecord('drawings', { jobId: job.id, name: 'Front elevation', type: 'independent' });
  await owner.createRecord('trainingRecords', { userId: owner.user.id, course: 'First aid', cardNumber: 'FA-2231' });
  await bookMember(owner, job, owner);
  await signInBrowser(page, server, owner, `jobs/${job.id}?tab=safety`);

  await getButton(page, 'New RAMS').click();
  await fillFields(page, { 'Expected duration': 'Two days' });
  await openNextStep(page);
  await getButton(page, 'Add scaffold').click();
  await fillFields(page, { Name: 'Rear stair' });
  await chooseOptions(page, 'Layher', 'Manufacturer’s instructions');
  await tickOptions(page, 'Allround Lightweight', 'Stairtower 500');
  await getButton(page, 'Save scaffold').click();
  await tickOptions(page, 'Overhead lines');
  await openNextStep(page);
  await getButton(page, 'Edit Overhead power lines').click();
  await fillFields(page, { Controls: 'Supply shrouded by the network operator' });
  await chooseOptions(page, 'After controls: Rare, serious injury');
  await getButton(page, 'Save hazard').click();
  await openNextStep(page);
  await openNextStep(page);
  await fillFields(page, { 'Nearest A&E': 'Leeds General Infirmary' });
  await getButton(page, 'Sign').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Add rescue plan').click();
  await fillFields(page, { 'Rescue plan': 'Raise the alarm.\nLower the casualty.' });
  await getButton(page, 'Save plan').click();
  await signSafetyForm(page);

  await expectInPdf(page, [
    'Access for re-roofing',
    'First aid, no. FA-2231',
    'Scaffold 1: Front elevation System Tube and fitting',
    'Layher: Allround Lightweight',
    'Type Stairtower 500',
    'Supply shrouded by the network operator 4 Low',
    'Stairs and stairtowers',
    'Appendix: rescue plan Raise the alarm. Lower the casualty.',
  ]);
});

test('a POWRA is signed before the work and reviewed after it', async ({ page, server, owner }) => {
  await createJob(owner, { description: 'Chimney scaffold' });
  await signInBrowser(page, server, owner, 'safety');
  await getButton(page, 'New POWRA').click();
  await page.getByRole('dialog').getByText('14 Albion Terrace').click();
  await getButton(page, 'Tick all').click();
  await openNextStep(page);
  await tickOptions(page, 'Fragile roof');
  await openNextStep(page);
  await fillFields(page, { 'Extra controls': 'Beams over the conservatory' });
  await chooseOptions(page, 'Low');
  await tickOptions(page, 'Sam Hartley');
  await signSafetyForm(page);
  await getButton(page, 'Add review').click();
  await chooseOptions(page, 'No');
  await fillFields(page, { 'Lessons for next time': 'Bring longer beams' });
  await getButton(page, 'Save and lock').click();
  await expectInPdf(page, ['Safe to start', 'Chimney scaffold', 'Beams over the conservatory', 'Bring longer beams']);
});

test('a toolbox talk is saved as a draft, reopened and signed with a visitor', async ({ page, server, owner }) => {
  await signInBrowser(page, server, owner, 'safety/list/toolbox');
  await getButton(page, 'New toolbox talk').first().click();
  await getText(page, 'Not on a job').click();
  await getButton(page, 'Topic: Choose').click();
  await getText(page, 'Ties and stability').click();
  await getButton(page, 'Save draft').click();
  await getText(page, 'Draft').click();
  await openNextStep(page);
  await fillFields(page, { 'Where it was held': 'The yard' });
  await getButton(page, 'Add person').click();
  await fillFields(page, { Name: 'Ștefan Popescu' });
  await getButton(page, 'Use this name').click();
  await signSafetyForm(page);
  await getButton(page, 'Sign as Ștefan Popescu').click();
  await drawOnSignaturePad(page);
  await expectInPdf(page, ['Ties and stability', 'Ties hold the scaffold up', 'The yard', 'Ștefan Popescu Attended']);
});

test('an accident report survives a reload and gives the RIDDOR deadline', async ({ page, server, owner }) => {
  await signInBrowser(page, server, owner, 'safety/new/accident');
  await fillFields(page, {
    Date: '2025-03-03',
    'Exactly where': 'Lorry bed',
    'What happened': 'Slipped while unloading',
  });
  await openNextStep(page);
  await page.reload();
  await openNextStep(page);
  await fillFields(page, { 'Full name': 'Lee Dawson', Occupation: 'Labourer' });
  await chooseOptions(page, 'Our employee');
  await openNextStep(page);
  await fillFields(page, { 'Injury and part of the body': 'Sprained ankle' });
  await chooseOptions(page, 'First aid on site', 'More than 7 days');
  await expect(getText(page, 'RIDDOR may apply: report by 18 Mar 2025')).toBeVisible();
  await openNextStep(page);
  await fillFields(page, { 'Action to stop it happening again': 'Fit steps to the lorry' });
  await signSafetyForm(page);
  await expectInPdf(page, [
    'report by 18 Mar 2025',
    'Slipped while unloading',
    'Lee Dawson',
    'Sprained ankle',
    'Fit steps to the lorry',
  ]);
});

test('an accident report is not addressed to the client when shared', async ({ page, server, owner }) => {
  const report = await signSafetyDoc(owner, 'accident', { jobId: (await createJob(owner)).id });
  await signInBrowser(page, server, owner, `safety/documents/${report.id}`);
  await getButton(page, 'Share').click();
  await expect(getField(page, 'To')).toHaveValue('');
});

test('a near miss is signed and then voided', async ({ page, server, owner }) => {
  await signInBrowser(page, server, owner, 'safety/new/nearMiss');
  await fillFields(page, { 'Exactly where': 'Gable', 'What happened': 'A coupler fell inside the barriers' });
  await openNextStep(page);
  await chooseOptions(page, 'Serious injury');
  await fillFields(page, { 'Action to stop it happening again': 'Fittings go up in bags' });
  await signSafetyForm(page);
  await chooseMenuItem(page, 'Void safety document');
  await fillFields(page, { Reason: 'Entered twice' });
  await getButton(page, 'Void').click();
  await expect(page.getByText('Entered twice')).toBeVisible();
  await expectInPdf(page, ['A coupler fell inside the barriers', 'Serious injury', 'Fittings go up in bags', 'VOID']);
});

test('a defect is open until it is closed out', async ({ page, server, owner }) => {
  await signInBrowser(page, server, owner, 'safety/new/defect');
  await chooseOptions(page, 'Ladder');
  await fillFields(page, { 'Which one, and where': '4 m ladder on lorry 1', 'What is wrong': 'Cracked rung' });
  await openNextStep(page);
  await chooseOptions(page, 'Dangerous');
  await tickOptions(page, 'Taken out of use');
  await signSafetyForm(page);
  await expect(getText(page, 'Open')).toBeVisible();
  await getButton(page, 'Close out').click();
  await chooseOptions(page, 'Scrapped');
  await fillFields(page, { 'What was done': 'Cut up in the yard' });
  await getButton(page, 'Save and lock').click();
  await expectInPdf(page, ['Closed out on', '4 m ladder on lorry 1', 'Cracked rung', 'Cut up in the yard']);
});

test('a gin wheel is added to the LOLER register and examined for twelve months', async ({ page, server, owner }) => {
  await signInBrowser(page, server, owner, 'safety/registers/loler');
  await getButton(page, 'Add item').first().click();
  await fillFields(page, { 'Serial number': 'GW-14', 'Safe working load': '250' });
  await getButton(page, 'Save item').click();
  await getButton(page, 'Record examination').click();
  await fillFields(page, { 'Examined on': '2025-03-03' });
  await openNextStep(page);
  await getButton(page, 'Tick all').click();
  await openNextStep(page);
  await fillFields(page, { Qualifications: 'Lifting gear diploma' });
  await signSafetyForm(page);
  await expectInPdf(page, [
    'Safe to use',
    'GW-14',
    '250 kg',
    'Next examination due by 3 Mar 2026',
    'Lifting gear diploma',
  ]);
});

test('a failed harness check quarantines the harness', async ({ page, server, owner }) => {
  const item = await owner.createRecord('equipmentItems', { type: 'harness', serialNumber: 'H-31' });
  await signInBrowser(page, server, owner, `safety/equipment/${item.id}`);
  await getButton(page, 'Record check').click();
  await chooseOptions(page, 'No', 'Stitching: Fail');
  await fillFields(page, { 'Note on Stitching': 'Pulled at the left leg strap' });
  await getButton(page, 'Tick the rest').click();
  await signSafetyForm(page);
  await expectInPdf(page, ['Failed: quarantine it', 'H-31', 'Pulled at the left leg strap Fail']);
  await page.goto('/app/safety/registers/harness');
  await expect(getText(page, 'Quarantined')).toBeVisible();
});

test('a card that expires in 30 days is flagged in the training matrix and its PDF', async ({
  page,
  server,
  owner,
}) => {
  await signInBrowser(page, server, owner, 'safety/training');
  await getButton(page, 'Add training').click();
  await getButton(page, 'Person: Choose').click();
  await getButton(page, 'Sam Hartley').click();
  await chooseOptions(page, 'CISRS Advanced');
  await fillFields(page, { 'Card number': '4071200', Expires: addDays(getToday(), 30) });
  await getButton(page, 'Save training').click();
  await expect(getText(page, 'Expires soon')).toBeVisible();
  await expectInPdf(page, ['CISRS Advanced', 'Sam Hartley Expires soon', '4071200']);
});
