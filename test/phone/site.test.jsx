import { signOut } from '@/services/sessionService';
import { useRecordStore } from '@/stores/recordStore';
import { getLondonTime } from '@soleboard/core/rules/calendar';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { useCameraPermission, useObjectOutput } from 'react-native-vision-camera';
import { scanner } from '../../app/native/scanner';
import { inspectorLogin } from '../../dev/sample/logins';
import { createFakeDevice, mountApp, pressButton, signInApp, unmountApp } from './support';

jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  isScannedCode: (object) => 'value' in object,
  useCameraPermission: jest.fn(),
  useObjectOutput: jest.fn(),
}));

const ONE_PIXEL_PNG =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

// React Native defines this at start-up, and pdfmake reads it. The Jest preset omits it.
globalThis.navigator ??= { product: 'ReactNative' };

afterEach(unmountApp);

async function signInInspector() {
  const SignaturePad = (props) => <View testID="signature-pad" {...props} />;
  const device = mountApp({ device: { ...createFakeDevice(), scanner, SignaturePad } });
  await signInApp(inspectorLogin.email);
  return device;
}

function findScaffold(description) {
  return [...useRecordStore.getState().scaffolds.values()].find((scaffold) => scaffold.description === description);
}

it('schedules a reminder for 08:00 that opens its scaffold, and cancels it at sign-out', async () => {
  const { push } = await signInInspector();
  const { id } = findScaffold('House, all round');
  await waitFor(() => expect(push.pending.has(id)).toBe(true));
  expect(getLondonTime(push.pending.get(id))).toBe('08:00');

  await act(async () => push.press(id));
  expect(await screen.findByText('INSPECTION OVERDUE')).toBeOnTheScreen();

  await act(() => signOut());
  await waitFor(() => expect(push.pending.size).toBe(0));
});

it('opens the scaffold whose tag the camera reads', async () => {
  useCameraPermission.mockReturnValue({ hasPermission: true });
  await signInInspector();
  await pressButton('Scan tag');
  await screen.findByLabelText('Tag code');
  const [{ onObjectsScanned }] = useObjectOutput.mock.lastCall;
  await act(async () => onObjectsScanned([{ value: `https://example.com/t/${findScaffold('Garage').tagCode}` }]));
  expect(await screen.findByText('DO NOT USE')).toBeOnTheScreen();
});

it('offers the settings when the camera is refused', async () => {
  useCameraPermission.mockReturnValue({
    hasPermission: false,
    canRequestPermission: true,
    requestPermission: async () => false,
  });
  await signInInspector();
  await pressButton('Scan tag');
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

it('signs an inspection and makes its PDF with no signal', async () => {
  const device = await signInInspector();
  await unmountApp();
  // The inbox site answers every API path with a 404 that is not the API's.
  mountApp({ device: { ...device, serverUrl: process.env.TEST_INBOX_URL } });

  await pressButton(/Birdcage, main hall/);
  await pressButton('Mark all OK');
  await pressButton('Next: result and signature');
  fireEvent.press(await screen.findByRole('radio', { name: 'Safe to use' }));
  await pressButton('Sign and save');
  const strokes = [
    [
      { x: 0, y: 0 },
      { x: 90, y: 40 },
    ],
  ];
  fireEvent(await screen.findByTestId('signature-pad'), 'change', { pngDataUri: ONE_PIXEL_PNG, strokes });
  await pressButton('Use signature');
  await pressButton('View PDF');
  await pressButton('Save');

  const [{ filename, bytes }] = device.share.saveFile.mock.lastCall;
  expect(filename).toMatch(/^Inspection-report-/);
  expect(Buffer.from(bytes).toString('latin1')).toMatch(/^%PDF-.*\/Subtype \/Image.*%%EOF/s);
});
