import type { PickedFile, PickerService } from '@/device/types';
import { UserError } from '@/services/errors';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { limits } from '@soleboard/core/rules/limits';
import {
  launchCamera,
  launchImageLibrary,
  type CameraOptions,
  type ErrorCode,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';

const photoOptions: CameraOptions = {
  mediaType: 'photo',
  maxWidth: limits.photoEdgePixels,
  maxHeight: limits.photoEdgePixels,
  quality: 0.8,
  // Converts HEIC, which the server cannot decode, to JPEG.
  assetRepresentationMode: 'compatible',
};

const errorMessages: Record<ErrorCode, string> = {
  camera_unavailable: 'This device has no camera that Soleboard can use.',
  permission: 'Allow Soleboard to use the camera in your phone’s Settings, then try again.',
  others: 'That photo could not be added. Try again.',
};

/** `launchCamera` does not request the permission. Without it, Android fails and iOS shows a black viewfinder. */
async function takePhoto(): Promise<ImagePickerResponse> {
  const isGranted =
    VisionCamera.cameraPermissionStatus === 'authorized' || (await VisionCamera.requestCameraPermission());
  return isGranted ? launchCamera(photoOptions) : { errorCode: 'permission' };
}

/** Resolves with null where the document picker rejects because the user cancelled. */
export function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
  throw error;
}

export const picker: PickerService = {
  async pickPhotos(source, maxCount) {
    const { errorCode, assets = [] } =
      source === 'camera' ? await takePhoto() : await launchImageLibrary({ ...photoOptions, selectionLimit: maxCount });
    if (errorCode) throw new UserError(errorMessages[errorCode]);
    return assets.map(({ uri, type = 'image/jpeg', fileName = 'Photo', fileSize }): PickedFile => {
      // A cloud photo that could not be downloaded still has a `uri`, but its file is missing or empty.
      if (!uri || !fileSize) {
        throw new UserError('That photo could not be opened. If it is stored online, it needs signal.');
      }
      return { uri, contentType: type, name: fileName, byteCount: fileSize };
    });
  },

  async pickDocument(kind) {
    const picked = await pick({ type: kind === 'pdf' ? types.pdf : [types.csv, types.plainText].flat() }).catch(
      ignoreCancellation,
    );
    if (!picked) return null;
    const [{ uri, name, size }] = picked;
    // Android returns a content: URI, which is only readable for a short time.
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: `picked.${kind}` }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new UserError('That file could not be opened. Download it to this device and try again.');
    }
    return {
      uri: copy.localUri,
      contentType: kind === 'pdf' ? 'application/pdf' : 'text/csv',
      name: name ?? 'File',
      byteCount: size,
    };
  },
};
