import { screen } from '@testing-library/react-native';
import { leadLogin } from '../../dev/sample/logins';
import { mountApp, pressButton, signInApp, unmountApp } from './support';

afterEach(unmountApp);

it('carries a signed RAMS into every step of its next revision', async () => {
  mountApp();
  await signInApp(leadLogin.email);
  await pressButton('Safety');
  await pressButton('RAMS for 14 Albion Terrace: Signed');
  await pressButton('More actions');
  await pressButton(/Start a new revision/);
  expect(await screen.findByLabelText('Revision')).toHaveDisplayValue('2');

  for (const [stepName, expectedText] of [
    ['scaffolds', '1. Front and gable'],
    ['hazards', 'Occupants and children'],
    ['method', '1. Arrival and setting up'],
    ['emergency', /^1\. Raising the alarm/],
  ]) {
    await pressButton(`Next: ${stepName}`);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  }
});
