import { useRecordStore } from '@/stores/recordStore';
import { act, screen } from '@testing-library/react-native';
import { leadLogin } from '../../dev/sample/logins';
import { mountApp, pressButton, signInApp, unmountApp } from './support';

afterEach(unmountApp);

async function startRamsRevision() {
  mountApp();
  await signInApp(leadLogin.email);
  await pressButton('Safety');
  await pressButton('RAMS for 14 Albion Terrace: Signed');
  await pressButton('More actions');
  await pressButton(/Start a new revision/);
}

it('carries a signed RAMS into every step of its next revision', async () => {
  await startRamsRevision();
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

it('warns once a scaffold in a RAMS differs from its drawing', async () => {
  const warning = 'Front and gable differs from its drawing';
  await startRamsRevision();
  await pressButton('Next: scaffolds');
  await screen.findByText('1. Front and gable');
  expect(screen.queryByText(warning)).toBeNull();

  const { drawings, jobs } = useRecordStore.getState();
  const drawing = [...drawings.values()].find(({ jobId }) => jobs.get(jobId).siteAddress === '14 Albion Terrace');
  const changedDrawing = { ...drawing, params: { ...drawing.params, dutyClass: 4 } };
  await act(async () => useRecordStore.setState({ drawings: new Map(drawings).set(drawing.id, changedDrawing) }));
  expect(screen.getByText(warning)).toBeOnTheScreen();
});
