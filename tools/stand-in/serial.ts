// The device's side of RTU framing, written apart from the client so that each checks the other.

const CRC_TABLE = Array.from({ length: 256 }, (_, byte) => {
  let entry = byte;
  for (let shift = 0; shift < 8; shift++) entry = (entry >>> 1) ^ (entry % 2 ? 0xa001 : 0);
  return entry;
});

const checksum = (bytes: Buffer): number =>
  bytes.reduce((sum, byte) => (sum >>> 8) ^ (CRC_TABLE[(sum ^ byte) & 0xff] ?? 0), 0xffff);

/** A serial frame as a Modbus TCP one; empty, as a unit ignores it, when its checksum is wrong. */
export function fromSerial(packet: Buffer): Buffer {
  const body = packet.subarray(0, -2);
  if (body.length < 2 || checksum(body) !== packet.readUInt16LE(body.length)) return Buffer.of();
  return Buffer.concat([Buffer.of(0, 0, 0, 0, 0, body.length), body]);
}

export function toSerial(frame: Buffer): Buffer {
  const packet = Buffer.concat([frame.subarray(6), Buffer.alloc(2)]);
  packet.writeUInt16LE(checksum(frame.subarray(6)), packet.length - 2);
  return packet;
}
