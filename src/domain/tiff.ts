export interface ByteRange {
  offset: number;
  length: number;
}

const ENTRY_BYTES = 12;
const INLINE_VALUE_BYTES = 4;
// Indexed by an entry's field type (TIFF 6.0, section 2).
const TYPE_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];
const GPS_DIRECTORY_TAG = 34853;
// XMP, IPTC and Photoshop blocks, each of which can repeat the location.
const METADATA_TAGS = [700, 33723, 34377];

/**
 * The ranges that hold a TIFF or DNG file's location, which can be set to zero without changing
 * a page. `content` has one character per byte. Returns null if it is not a TIFF file.
 */
export function findLocationRanges(content: string): ByteRange[] | null {
  const isLittleEndian = content.startsWith('II*\0');
  if (!isLittleEndian && !content.startsWith('MM\0*')) {
    return null;
  }

  function readInteger(offset: number, length: number): number {
    const bytes = [...content.slice(offset, offset + length)];
    return (isLittleEndian ? bytes.reverse() : bytes).reduce(
      (value, byte) => value * 256 + byte.charCodeAt(0),
      0,
    );
  }

  function readEntry(offset: number) {
    const typeBytes = TYPE_BYTES[readInteger(offset + 2, 2)] ?? 0;
    const length = typeBytes * readInteger(offset + 4, 4);
    const pointer = readInteger(offset + 8, 4);
    const valueOffset = length > INLINE_VALUE_BYTES ? pointer : offset + 8;
    return {
      tag: readInteger(offset, 2),
      pointer,
      value: { offset: valueOffset, length },
    };
  }

  function readDirectory(offset: number) {
    const entryCount = readInteger(offset, 2);
    const length = 2 + entryCount * ENTRY_BYTES;
    return {
      range: { offset, length },
      entries: Array.from({ length: entryCount }, (_, index) =>
        readEntry(offset + 2 + index * ENTRY_BYTES),
      ),
      nextOffset: readInteger(offset + length, 4),
    };
  }

  const ranges: ByteRange[] = [];
  const visitedOffsets = new Set([0]);
  let pageOffset = readInteger(4, 4);
  while (!visitedOffsets.has(pageOffset)) {
    visitedOffsets.add(pageOffset);
    const page = readDirectory(pageOffset);
    for (const { tag, pointer, value } of page.entries) {
      if (tag === GPS_DIRECTORY_TAG && pointer > 0) {
        const { range, entries } = readDirectory(pointer);
        ranges.push(range, ...entries.map(entry => entry.value));
      } else if (METADATA_TAGS.includes(tag)) {
        ranges.push(value);
      }
    }
    pageOffset = page.nextOffset;
  }
  return ranges.filter(
    ({ offset, length }) => length > 0 && offset + length <= content.length,
  );
}
