export type IdWords = readonly [number, number, number, number];

const DASH = 45;
const bytes = Buffer.alloc(16);

/** A UUID as four 32-bit words, parsed by hand because loading does it a million times. */
export function idWords(userId: string): IdWords {
  const words: [number, number, number, number] = [0, 0, 0, 0];
  for (let at = 0, digits = 0; at < userId.length; at++) {
    const code = userId.charCodeAt(at);
    if (code === DASH) continue;
    const word = digits++ >> 3;
    words[word] = (words[word]! << 4) | ((code & 15) + (code >> 6) * 9);
  }
  return words;
}

/** UUIDs' bytes in a row, as Base64. A thousand cost far less to send and read this way than as text. */
export type PackedIds = string;

export function unpackIds(ids: PackedIds): IdWords[] {
  const packed = Buffer.from(ids, 'base64');
  const view = new DataView(packed.buffer, packed.byteOffset, packed.length);
  const unpacked: IdWords[] = [];
  for (let at = 0; at < packed.length; at += 16) {
    unpacked.push([
      view.getInt32(at),
      view.getInt32(at + 4),
      view.getInt32(at + 8),
      view.getInt32(at + 12),
    ]);
  }
  return unpacked;
}

export function idString(id: IdWords): string {
  for (let word = 0; word < 4; word++) bytes.writeInt32BE(id[word]!, word * 4);
  const hex = bytes.toString('hex');
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20)}`;
}

/** Orders ids as their strings, and as PostgreSQL does. */
export function compareIds(a: IdWords, b: IdWords): number {
  let word = 0;
  while (word < 3 && a[word] === b[word]) word++;
  return (a[word]! >>> 0) - (b[word]! >>> 0);
}
