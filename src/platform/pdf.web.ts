import type { PdfOutcome } from './pdf';

let frame: HTMLIFrameElement | undefined;

/** Opens the browser's print dialog on the page. expo-print would print the app's own screen. */
export function savePdf(title: string, html: string): Promise<PdfOutcome> {
  // Some browsers are still printing when `print` returns, so a frame stays until the next.
  frame?.remove();
  const own = (frame = document.createElement('iframe'));
  return new Promise((resolve) => {
    own.addEventListener('load', () => {
      own.contentWindow?.print();
      resolve('printing');
    });
    document.body.append(Object.assign(own, { title, hidden: true, srcdoc: html }));
  });
}
