const PRINT_FRAME_ID = 'print-frame';
// Safari reads an object URL asynchronously after the click.
const REVOKE_DELAY_MS = 60_000;

/** Removes the hidden iframe that holds the last printed document. */
export async function deleteExportedFiles() {
  document.getElementById(PRINT_FRAME_ID)?.remove();
}

export async function exportFile({ bytes, fileName, mimeType }) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), REVOKE_DELAY_MS);
}

/** Prints `html` from a hidden iframe, because on the web `expo-print` prints the current page. */
export async function exportPdf({ html, fileName }) {
  await deleteExportedFiles();
  const frame = Object.assign(document.createElement('iframe'), {
    id: PRINT_FRAME_ID,
    srcdoc: html,
  });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  // Browsers derive the saved PDF's name from the top document's title.
  const pageTitle = document.title;
  document.title = fileName.replace(/\.pdf$/, '');
  frame.contentWindow.print();
  document.title = pageTitle;
}
