import type { PickedFile } from './files';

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
