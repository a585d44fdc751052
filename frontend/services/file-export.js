import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const LETTER_SIZE_POINTS = {
  portrait: { width: 612, height: 792 },
  landscape: { width: 792, height: 612 },
};
// iOS ignores the stylesheet's `@page` margins.
const IOS_MARGIN_POINTS = { top: 36, right: 36, bottom: 36, left: 36 };
// On iOS `shareAsync` never settles if the user picks a target, such as Mail, and cancels there.
// A failure to open the share sheet is reported well within this time.
const SHARE_TIMEOUT_MS = 1000;

const IOS_TYPE_IDENTIFIERS = {
  'text/csv': 'public.comma-separated-values-text',
  'application/pdf': 'com.adobe.pdf',
};

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

const shareFile = ({ uri }, mimeType) =>
  Promise.race([
    shareAsync(uri, { mimeType, UTI: IOS_TYPE_IDENTIFIERS[mimeType] }),
    new Promise((resolve) => setTimeout(resolve, SHARE_TIMEOUT_MS)),
  ]);

export async function deleteExportedFiles() {
  if (getExportDirectory().exists) getExportDirectory().delete();
}

/** Returns a file in an emptied cache directory, so that only the latest export stays on the device. */
async function createExportFile(fileName) {
  await deleteExportedFiles();
  const directory = getExportDirectory();
  directory.create();
  return new File(directory, fileName);
}

/** Opens the share sheet with `bytes`, the ArrayBuffer of a CSV or PDF file. */
export async function exportFile({ bytes, fileName, mimeType }) {
  const file = await createExportFile(fileName);
  file.create();
  file.write(new Uint8Array(bytes));
  await shareFile(file, mimeType);
}

/** Renders `html` to a PDF and opens the share sheet, which also offers printing. */
export async function exportPdf({ html, fileName, orientation = 'portrait' }) {
  const { uri } = await printToFileAsync({
    html,
    ...LETTER_SIZE_POINTS[orientation],
    margins: IOS_MARGIN_POINTS,
  });
  const file = await createExportFile(fileName);
  new File(uri).move(file);
  await shareFile(file, 'application/pdf');
}
