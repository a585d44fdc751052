// Draws the PDF that the app hands over as `{base64, failureText}`. It never sees a token.
const pdfjs = await import(new URL('pdfjs/pdf.min.mjs', location.href));
pdfjs.GlobalWorkerOptions.workerSrc = new URL('pdfjs/pdf.worker.min.mjs', location.href).href;

// Sharp enough to zoom into small print.
const PAGE_PIXELS = 1600;
const pages = document.querySelector('main');

async function show(base64) {
  const pdf = await pdfjs.getDocument({
    data: atob(base64),
    standardFontDataUrl: new URL('fonts/', location.href).href,
    cMapUrl: new URL('cmaps/', location.href).href,
    wasmUrl: new URL('wasm/', location.href).href,
  }).promise;
  pages.replaceChildren();
  for (let number = 1; number <= pdf.numPages; number += 1)
    await addPage(await pdf.getPage(number));
}

async function addPage(page) {
  const viewport = page.getViewport({ scale: PAGE_PIXELS / page.getViewport({ scale: 1 }).width });
  const canvas = document.createElement('canvas');
  canvas.style.aspectRatio = `${viewport.width} / ${viewport.height}`;
  // A canvas's own content is what a screen reader reads.
  canvas.textContent = (await page.getTextContent()).items.map((item) => item.str).join(' ');
  pages.append(canvas);

  // Only pages in view hold pixels, or a long lease would exhaust a phone's memory.
  let drawing;
  new IntersectionObserver((entries) => {
    const isInView = entries.at(-1).isIntersecting;
    drawing?.cancel();
    canvas.width = isInView ? viewport.width : 0;
    canvas.height = isInView ? viewport.height : 0;
    drawing = isInView ? page.render({ canvas, viewport }) : null;
    drawing?.promise.catch((error) => {
      if (!(error instanceof pdfjs.RenderingCancelledException)) throw error;
    });
  }).observe(canvas);
}

function receive({ origin, data }) {
  if (origin && origin !== location.origin) return;
  const { base64, failureText } = JSON.parse(data);
  show(base64).catch(() => {
    pages.replaceChildren(Object.assign(document.createElement('p'), { textContent: failureText }));
  });
}

// Android's WebView sends messages to the document, so they are caught on their way down.
window.addEventListener('message', receive, { capture: true });
if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage('ready');
else window.parent.postMessage('ready', location.origin);
