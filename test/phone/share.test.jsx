import { ShareDocumentSheet } from '@/components/documents/ShareDocumentSheet';
import { installDevice } from '@/device/current';
import { saveDocuments } from '@react-native-documents/picker';
import { render, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { share } from '../../app/native/share';
import { createFakeDevice, pressButton } from './support';

jest.mock('@dr.pogodin/react-native-fs', () => ({ CachesDirectoryPath: '/cache', writeFile: jest.fn() }));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-documents/picker', () => ({ saveDocuments: jest.fn() }));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({}));

const file = { filename: 'Invoice-1043.pdf', contentType: 'application/pdf', bytes: new Uint8Array(1) };

it('reports a dismissed share sheet as cancelled on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  Share.open.mockResolvedValue({ dismissedAction: true });
  expect(await share.shareFile(file)).toBe('cancelled');
});

it('lets the user confirm a share that Android reports as dismissed', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Share.open.mockResolvedValue({ dismissedAction: true });
  installDevice({ ...createFakeDevice(), share });
  const onFileShared = jest.fn();
  const address = { collection: 'invoices', id: 'invoice' };
  render(<ShareDocumentSheet address={address} file={file} onFileShared={onFileShared} onClose={jest.fn()} />);

  await pressButton(/WhatsApp/);
  await pressButton('Mark as sent');
  await waitFor(() => expect(onFileShared).toHaveBeenCalledTimes(1));
});

it('rejects when the file could not be written to the chosen directory', async () => {
  saveDocuments.mockResolvedValue([{ error: 'No data was copied to the destination file' }]);
  await expect(share.saveFile(file)).rejects.toThrow('could not be saved');
});
