// Installs the mocks for picking, storing, uploading, downloading and sharing files.
import { http } from '@/services/http';
import { deviceFiles } from './file-system';
import { DataUrlFileReader, NativeFormData, emulateBlobResponse } from './file-transfer';

jest.mock('expo-file-system', () => jest.requireActual('./file-system').fileSystemMock);
jest.mock('expo-image-picker', () => jest.requireActual('./pickers').imagePickerMock);
jest.mock('expo-image-manipulator', () => jest.requireActual('./pickers').imageManipulatorMock);
jest.mock('expo-document-picker', () => jest.requireActual('./pickers').documentPickerMock);
jest.mock('expo-print', () => jest.requireActual('./sharing').printMock);
jest.mock('expo-sharing', () => jest.requireActual('./sharing').sharingMock);

globalThis.FormData = NativeFormData;
globalThis.FileReader = DataUrlFileReader;
http.interceptors.request.use(emulateBlobResponse);

beforeEach(() => deviceFiles.clear());
