import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Node 20 and 22 decode Windows-1252 as Latin-1, which loses "€" and "–". Hermes and browsers
// follow the standard, and so does this decoder.
Object.assign(globalThis, { TextDecoder });
