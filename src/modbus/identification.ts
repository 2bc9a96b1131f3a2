// Function 43/14, Read Device Identification: Modbus Application Protocol 1.1b3, section 6.21.

/** What a device says of itself. An object that it leaves out is empty. */
export interface DeviceIdentification {
  vendor: string;
  product: string;
  revision: string;
}

/** The interface type, and the code for the three basic objects. */
export const BASIC_IDENTIFICATION = [0x0e, 0x01];

const BASIC_OBJECTS = ['vendor', 'product', 'revision'] as const;
const MORE_FOLLOWS_AT = 4;
const NEXT_OBJECT_AT = 5;
const OBJECT_COUNT_AT = 6;

interface Span {
  id: number;
  start: number;
  end: number;
}

/** Each object is its ID, its length and its text. A PDU that is cut off gives spans past its end. */
function spansOf(pdu: ArrayLike<number>): Span[] {
  let at = OBJECT_COUNT_AT + 1;
  return Array.from({ length: pdu[OBJECT_COUNT_AT] ?? 0 }, () => {
    const span = { id: pdu[at] ?? 0, start: at + 2, end: at + 2 + (pdu[at + 1] ?? 0) };
    at = span.end;
    return span;
  });
}

export function identificationSize(pdu: Uint8Array): number {
  return spansOf(pdu).at(-1)?.end ?? OBJECT_COUNT_AT + 1;
}

/** The standard asks for ASCII; devices pad it with NUL, FF or spaces. */
function textOf(bytes: number[]): string {
  const [text = ''] = String.fromCharCode(...bytes).split('\0');
  return text.replace(/[^ -~]/g, '').trim();
}

/** `ask` gives the reply PDU that starts at an object. A device may take several replies. */
export async function collectIdentification(
  ask: (objectId: number) => Promise<number[]>
): Promise<DeviceIdentification> {
  const found = { vendor: '', product: '', revision: '' };
  for (let objectId = 0; objectId < BASIC_OBJECTS.length;) {
    const pdu = await ask(objectId);
    for (const { id, start, end } of spansOf(pdu)) {
      const name = BASIC_OBJECTS[id];
      if (name) found[name] = textOf(pdu.slice(start, end));
    }
    const next = pdu[NEXT_OBJECT_AT] ?? 0;
    if (!pdu[MORE_FOLLOWS_AT] || next <= objectId) break;
    objectId = next;
  }
  return found;
}
