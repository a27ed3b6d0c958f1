import { getEngine } from '@/services/sync/activeEngine';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { ClientPagesStandIn } from '../support/ClientPagesStandIn';
import { createFakeDevice, mountApp, openLink, pressButton, unmountApp } from './support';

const erection = { desc: 'Erect', qty: 1, unitPence: 100_000 };
let standIn;
let job;

beforeEach(async () => {
  standIn = await new ClientPagesStandIn().start();
  const client = standIn.addRecord('clients', { name: 'Kirk Homes', email: 'accounts@example.com', isPrivate: false });
  job = standIn.addRecord('jobs', {
    clientId: client.id,
    siteAddress: 'Plot 4',
    postcode: 'LS6 2QF',
    hireStart: '2020-03-02',
    offHireDate: '2020-03-30',
    includedWeeks: 4,
    weeklyHireRate: 6000,
  });
});

afterEach(async () => {
  await unmountApp();
  await standIn.stop();
});

async function openMoney() {
  mountApp({ device: { ...createFakeDevice(), serverUrl: standIn.url } });
  await screen.findByLabelText('E-mail address');
  await openLink(`${standIn.url}/app/sign-in?token=link-token`);
  await pressButton('Sign in');
  fireEvent.press(await screen.findByRole('tab', { name: /Money/ }));
}

function addInvoice(lines) {
  return standIn.addRecord('invoices', { jobId: job.id, number: 7, dueDate: '2020-04-30', lines });
}

it('warns of a scaffold handed over after the off-hire date', async () => {
  standIn.addRecord('scaffolds', { jobId: job.id, description: 'Rear', handedOverAt: '2020-04-20T12:00:00.000Z' });
  await openMoney();
  fireEvent.press(await screen.findByRole('tab', { name: /Hire weeks/ }));
  await pressButton('Open job: Plot 4');
  expect(await screen.findByText('Check the hire dates')).toBeOnTheScreen();
});

it('zero-rates a discount with the line that it reduces', async () => {
  const { id } = addInvoice([erection, { desc: 'Goodwill', qty: 1, unitPence: -10_000 }]);
  await openMoney();
  await openLink(`${standIn.url}/app/invoice-form/${job.id}/${id}`);
  fireEvent.press(await screen.findByText('Erect'));
  fireEvent.press(within(await screen.findByLabelText('VAT on this line')).getByRole('radio', { name: '0%' }));
  await pressButton('Done');
  // The subtotal and the total.
  await waitFor(() => expect(screen.getAllByText('£900.00')).toHaveLength(2));
});

it('queues an e-mail reminder with the balance that it names', async () => {
  addInvoice([erection]);
  await openMoney();
  await pressButton(/Send reminder/);
  const enqueue = jest.spyOn(getEngine(), 'enqueue');
  await pressButton('Send e-mail');
  await waitFor(() => expect(enqueue.mock.lastCall[0].body.cashDuePence).toBe(120_000));
});
