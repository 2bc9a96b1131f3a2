import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { saveFile } from './files';

/** A4 in points. */
const PAGE = { width: 595, height: 842 };
/** For iOS. Android takes the margins from the page's own style. */
const MARGINS = { top: 45, right: 45, bottom: 51, left: 45 };

/** `printing` is a browser's dialog, which does not say what the user chose. */
export type PdfOutcome = 'saved' | 'cancelled' | 'printing';

export async function savePdf(title: string, html: string): Promise<PdfOutcome> {
  const { uri } = await printToFileAsync({ html, ...PAGE, margins: MARGINS });
  const printed = new File(uri);
  const text = await printed.base64().finally(() => printed.delete());
  return saveFile({ name: `${title}.pdf`, mimeType: 'application/pdf', text, encoding: 'base64' });
}
