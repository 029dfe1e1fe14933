export function alignUp(byteCount: number, alignment: number): number {
  return Math.ceil(byteCount / alignment) * alignment;
}

/** The start of each part when they are concatenated, followed by the total length. */
export function listOffsets(parts: readonly ArrayLike<number>[], alignment = 1): number[] {
  const offsets = [0];
  for (let index = 0; index < parts.length; index++) {
    offsets.push(offsets[index]! + alignUp(parts[index]!.length, alignment));
  }
  return offsets;
}

/** Pads each part with zeros to a multiple of `alignment` bytes. */
export function concatenateBytes(parts: readonly ArrayLike<number>[], alignment = 1): Uint8Array {
  const offsets = listOffsets(parts, alignment);
  const bytes = new Uint8Array(offsets[parts.length]!);
  parts.forEach((part, index) => bytes.set(part, offsets[index]));
  return bytes;
}
