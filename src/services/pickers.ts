import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import {
  launchCamera,
  launchImageLibrary,
  type CameraOptions,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { cameraScanner } from './scanner';

/** What can be appended to a `FormData` as a file. */
export type FilePart = Blob | { uri: string; name: string; type: string };

/** Each resolves with null if the user cancels. */
export type Pickers = Record<
  'file' | 'camera' | 'library',
  () => Promise<FilePart | null>
>;

// Scaling makes the picker write a JPEG, whatever format the camera uses.
const PHOTO: CameraOptions = {
  mediaType: 'photo',
  maxWidth: 3500,
  maxHeight: 3500,
  quality: 0.9,
  assetRepresentationMode: 'compatible',
};

function photoIn({ assets, errorCode }: ImagePickerResponse): FilePart | null {
  if (errorCode) {
    throw new Error(`The image picker failed: ${errorCode}`);
  }
  const uri = assets?.[0]?.uri;
  return uri ? { uri, name: 'invoice.jpg', type: 'image/jpeg' } : null;
}

export const nativePickers: Pickers = {
  async file() {
    try {
      // The server tells formats apart by content, and mail apps often mislabel attachments.
      const [{ uri }] = await pick({ type: [types.allFiles] });
      return { uri, name: 'invoice', type: 'application/octet-stream' };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
  async camera() {
    if (!(await cameraScanner.requestPermission())) {
      throw new Error('The camera permission was refused');
    }
    return photoIn(await launchCamera(PHOTO));
  },
  library: async () => photoIn(await launchImageLibrary(PHOTO)),
};
