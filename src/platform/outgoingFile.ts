export interface OutgoingFile {
  /** With its extension. It may hold a site's or a device's name as typed. */
  name: string;
  mimeType: string;
  text: string;
  /** For a file that is not text. Only a phone's `saveFile` takes one. */
  encoding?: 'base64';
}

/** At four bytes a character, this stays within the 255 bytes that file systems allow. */
const MAX_STEM_LENGTH = 60;
/**
 * Android cannot make a URI of a name with square brackets. The last two ranges turn the direction
 * of writing, which can disguise an extension.
 */
const UNSAFE = /[\u0000-\u001f"#%*/:<>?[\\\]|\u202a-\u202e\u2066-\u2069]/g;

/** A name that every file system takes and that no one reads as a path. Copy 2 gets " (2)". */
export function safeFileName(name: string, copy = 1): string {
  const [, stem = '', extension = ''] = /^([^]*?)(\.\w{1,5})?$/.exec(name) ?? [];
  const plain = stem.replace(UNSAFE, '-').replace(/^[\s.]+/, '');
  const short = [...plain].slice(0, MAX_STEM_LENGTH).join('').trim() || '-';
  return `${short}${copy > 1 ? ` (${copy})` : ''}${extension}`;
}
