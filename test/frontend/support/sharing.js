import { waitFor } from '@testing-library/react-native';
import { createCacheFile, deviceFiles } from './file-system';

export const sharingMock = { shareAsync: jest.fn(async () => {}) };

/** The "PDF" holds the HTML itself, so that a test can read what was printed. */
export const printMock = { printToFileAsync: async ({ html }) => ({ uri: createCacheFile(html) }) };

/** Waits for the share sheet, and returns the shared file's `{name, mimeType, text}`. */
export async function waitForSharedFile() {
  await waitFor(() => expect(sharingMock.shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = sharingMock.shareAsync.mock.lastCall;
  return { name: uri.split('/').at(-1), mimeType, text: deviceFiles.get(uri).toString() };
}
