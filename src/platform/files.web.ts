import type { PickedFile } from './files';
import { safeFileName, type OutgoingFile } from './outgoingFile';

export type { PickedFile };

/** Null when the user cancels. expo-file-system's picker always cancels in a browser. */
export function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    const settle = (): void => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? toPickedFile(file) : null);
    };
    input.type = 'file';
    input.hidden = true;
    input.addEventListener('change', settle);
    input.addEventListener('cancel', settle);
    // Safari sends no events to an input outside the document.
    document.body.append(input);
    input.click();
  });
}

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    size: file.size,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

/** Safari has not begun to read a download's address when the click returns. */
const DOWNLOAD_START_MS = 60_000;

/** A download, which the browser puts where the user has told it to. */
export async function saveFile({
  name,
  mimeType,
  text,
}: OutgoingFile): Promise<'saved' | 'cancelled'> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
  return 'saved';
}
