import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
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
export type FilePart =
  Blob | { uri: string; name: string; type: string; size?: number | null };

/** Each resolves with null if the user cancels. */
export type Pickers = Record<
  'file' | 'camera' | 'library',
  () => Promise<FilePart | null>
>;

// Scaling makes the picker turn the camera's HEIC into a JPEG. A PNG stays one, which the server reads too.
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

/** A file in a cloud drive cannot be uploaded from where it is. */
async function localCopyOf(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'invoice' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  return copy.localUri;
}

export const nativePickers: Pickers = {
  async file() {
    try {
      // The server tells formats apart by content, and mail apps often mislabel attachments.
      const [{ uri, size }] = await pick({ type: [types.allFiles] });
      return {
        uri: await localCopyOf(uri),
        size,
        name: 'invoice',
        type: 'application/octet-stream',
      };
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
