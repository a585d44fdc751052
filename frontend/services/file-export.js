import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const LETTER_SIZE_POINTS = {
  portrait: { width: 612, height: 792 },
  landscape: { width: 792, height: 612 },
};
// iOS ignores the stylesheet's `@page` margins.
const IOS_MARGIN_POINTS = { top: 36, right: 36, bottom: 36, left: 36 };

/** Returns a file in an emptied cache directory, so that only the latest export stays on the device. */
function createExportFile(fileName) {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName);
}

/** Opens the share sheet with the CSV `bytes`, an ArrayBuffer. */
export async function exportCsv({ bytes, fileName }) {
  const file = createExportFile(fileName);
  file.create();
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

/** Renders `html` to a PDF and opens the share sheet, which also offers printing. */
export async function exportPdf({ html, fileName, orientation = 'portrait' }) {
  const { uri } = await printToFileAsync({
    html,
    ...LETTER_SIZE_POINTS[orientation],
    margins: IOS_MARGIN_POINTS,
  });
  const file = createExportFile(fileName);
  new File(uri).move(file);
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
