import { fireEvent, screen } from '@testing-library/react-native';
import { ownerLogin } from '../../dev/sample/logins';
import { mountApp, pressButton, requestLink, signInApp, unmountApp } from './support';

afterEach(unmountApp);

it('signs a new address in with a pasted link and creates its company', async () => {
  mountApp();
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), 'new@example.com');
  await pressButton('E-mail me a link');
  fireEvent.changeText(await screen.findByLabelText('Sign-in link'), await requestLink('new@example.com'));
  await pressButton('Sign in');
  fireEvent.changeText(await screen.findByLabelText('Company name'), 'New Scaffolding');
  await pressButton('Create company');
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

it('reopens with its records when the server is unreachable', async () => {
  const device = mountApp();
  await signInApp(ownerLogin.email);
  await unmountApp();

  // The inbox site answers every API path with a 404 that is not the API's.
  mountApp({ device: { ...device, serverUrl: process.env.TEST_INBOX_URL } });
  fireEvent.press(await screen.findByRole('tab', { name: 'Jobs' }));
  expect(await screen.findByText('71 Station Road')).toBeOnTheScreen();
  expect(await screen.findByText(/^No signal\./)).toBeOnTheScreen();
});
