// Each picker returns one small valid file by default. Override a call with `mockResolvedValueOnce`.
import { createCacheFile } from './file-system';

export const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);
const MINIMAL_PDF = '%PDF-1.4\n%%EOF\n';

const pickImage = async () => ({
  assets: [{ uri: createCacheFile(ONE_PIXEL_PNG), width: 4032, height: 3024 }],
});

export const imagePickerMock = {
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(pickImage),
  launchImageLibraryAsync: jest.fn(pickImage),
};

export const documentPickerMock = {
  getDocumentAsync: jest.fn(async () => ({
    assets: [{ uri: createCacheFile(MINIMAL_PDF), name: 'document.pdf', size: MINIMAL_PDF.length }],
  })),
};

export const resizeImageMock = jest.fn();

export const imageManipulatorMock = {
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate: () => ({
      resize: resizeImageMock,
      release() {},
      renderAsync: async () => ({
        release() {},
        saveAsync: async () => ({ uri: createCacheFile(ONE_PIXEL_PNG) }),
      }),
    }),
  },
};
