import { findRecord } from '@/services/recordService';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { ClientPagesStandIn } from '../support/ClientPagesStandIn';
import { createFakeDevice, mountApp, openLink, pressButton, unmountApp } from './support';

const SignaturePad = (props) => <View testID="signature-pad" {...props} />;

let standIn;
let job;
let device;

beforeEach(async () => {
  standIn = await new ClientPagesStandIn().start();
  const client = standIn.addRecord('clients', { name: 'Grace Okafor', phone: '07700 900123' });
  job = standIn.addRecord('jobs', { clientId: client.id, siteAddress: '14 Albion Terrace', postcode: 'LS6 2QF' });
  standIn.addRecord('quotes', {
    jobId: job.id,
    number: 1042,
    lines: [{ desc: 'Edge protection', qty: 8.7, unitPence: 875 }],
  });

  device = mountApp({ device: { ...createFakeDevice(), SignaturePad, serverUrl: standIn.url } });
  await screen.findByLabelText('E-mail address');
  await openLink(`${standIn.url}/app/sign-in?token=link-token`);
  await pressButton('Sign in');
  fireEvent.press(await screen.findByRole('tab', { name: 'More' }));
  await pressButton('Quotes');
  await pressButton(/Q-1042/);
});

afterEach(async () => {
  await unmountApp();
  await standIn.stop();
});

/** Sends the open quote by WhatsApp and returns the link in the message. */
async function sendByWhatsApp() {
  await pressButton('Send link');
  await pressButton(/WhatsApp/);
  await waitFor(() => expect(device.share.openUrl).toHaveBeenCalledWith(expect.stringContaining('wa.me/447700900123')));
  return new URL(device.share.openUrl.mock.calls[0][0]).searchParams.get('text').split('\n')[1];
}

it('shows 8.7 × £8.75 as £76.13 + £15.23 = £91.36', async () => {
  expect(await screen.findByText('£15.23')).toBeOnTheScreen();
  expect(screen.getAllByText('£76.13')).toHaveLength(2);
  expect(screen.getByText('£91.36')).toBeOnTheScreen();
});

it('offers the invoice and the signed copy only once the client has accepted', async () => {
  const url = await sendByWhatsApp();
  await fetch(url);
  expect(await screen.findByText('Opened by the client')).toBeOnTheScreen();
  expect(screen.queryByText('Convert to invoice')).toBeNull();

  await fetch(`${url}/accept`, { method: 'POST' });
  expect(await screen.findByText('Convert to invoice')).toBeOnTheScreen();
  expect(screen.getByText('Quote-1042-signed.pdf')).toBeOnTheScreen();
});

it('shows why the client declined', async () => {
  const body = new URLSearchParams({ reason: 'The price is too high' });
  await fetch(`${await sendByWhatsApp()}/decline`, { method: 'POST', body });
  expect(await screen.findByText('The client declined')).toBeOnTheScreen();
  expect(screen.getAllByText('The price is too high')).toHaveLength(2);
});

describe('a signature left in a draft', () => {
  async function drawSignatureAndLeave() {
    fireEvent.press(await screen.findByText('Tap to sign'));
    const stroke = [0, 90].map((offset) => ({ x: offset, y: offset }));
    const signature = { pngDataUri: 'data:image/png;base64,AAAA', strokes: [stroke] };
    fireEvent(await screen.findByTestId('signature-pad'), 'change', signature);
    await pressButton('Use signature');
    await screen.findByText('Sign again');
    await pressButton(/^(Back|Close)/);
  }

  async function updateJob(values) {
    standIn.addRecord('jobs', { ...job, ...values }, job.id);
    await waitFor(() => expect(findRecord('jobs', job.id)).toMatchObject(values));
  }

  async function abandonHireTerms() {
    await openLink(`${standIn.url}/app/jobs/${job.id}?tab=terms`);
    await pressButton('Add hire terms');
    fireEvent.press(await screen.findByText('In person'));
    fireEvent.changeText(await screen.findByLabelText('Your name'), 'G. A. Okafor');
    await drawSignatureAndLeave();
  }

  it('is not offered on the quote to the job’s next client', async () => {
    await pressButton('Sign in person');
    await drawSignatureAndLeave();
    await updateJob({ clientId: standIn.addRecord('clients', { name: 'Larry Landlord' }).id });
    await pressButton('Sign in person');
    expect(await screen.findByText('Tap to sign')).toBeOnTheScreen();
  });

  it('is cleared from hire terms at another rate, which keep the typed name', async () => {
    await abandonHireTerms();
    await updateJob({ weeklyHireRate: 9000 });
    await pressButton('Add hire terms');
    expect(await screen.findByText('Tap to sign')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('G. A. Okafor')).toBeOnTheScreen();
  });

  it('is kept on unchanged hire terms', async () => {
    await abandonHireTerms();
    await pressButton('Add hire terms');
    expect(await screen.findByText('Sign again')).toBeOnTheScreen();
  });
});
