import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';
import { picker } from '../../app/native/picker';

jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { cameraPermissionStatus: 'not-determined', requestCameraPermission: jest.fn() },
}));

it('returns the photo once the camera is allowed', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(true);
  launchCamera.mockResolvedValue({ assets: [{ uri: 'file:///tmp/photo.jpg', fileSize: 1000 }] });
  expect(await picker.pickPhotos('camera', 1)).toMatchObject([{ uri: 'file:///tmp/photo.jpg', byteCount: 1000 }]);
});

it('explains how to allow the camera when it is refused', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(false);
  await expect(picker.pickPhotos('camera', 1)).rejects.toThrow('Allow Soleboard to use the camera');
});

it('rejects a library photo that was not downloaded', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///tmp/missing.jpg' }] });
  await expect(picker.pickPhotos('library', 1)).rejects.toThrow('it needs signal');
});
