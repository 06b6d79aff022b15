import {
  attachDocument,
  loadDocumentUri,
} from '../../../src/actions/documents/documentActions';
import { listDocuments } from '../../../src/database/documentRepository';
import { createDevice } from '../../support/device';

const PAGE_BYTES = 120;

/** Two pages. Each has pixels, an XMP block, and a GPS directory with one value. */
function buildTiff(isLittleEndian) {
  const bytes = Buffer.alloc(8 + 2 * PAGE_BYTES);
  const writeInteger = (value, offset, length) =>
    bytes[isLittleEndian ? 'writeUIntLE' : 'writeUIntBE'](
      value,
      offset,
      length,
    );
  function writeDirectory(offset, entries, nextOffset) {
    writeInteger(entries.length, offset, 2);
    entries.forEach(([tag, type, count, value], index) => {
      const entryOffset = offset + 2 + index * 12;
      writeInteger(tag, entryOffset, 2);
      writeInteger(type, entryOffset + 2, 2);
      writeInteger(count, entryOffset + 4, 4);
      writeInteger(value, entryOffset + 8, 4);
    });
    writeInteger(nextOffset, offset + 2 + entries.length * 12, 4);
  }
  bytes.write(isLittleEndian ? 'II*\0' : 'MM\0*');
  writeInteger(8, 4, 4);
  for (const page of [8, 8 + PAGE_BYTES]) {
    const entries = [
      [273, 4, 1, page + 60],
      [700, 1, 8, page + 70],
      [34853, 4, 1, page + 42],
    ];
    // The last page points back to the first, as in a damaged file.
    writeDirectory(page, entries, page === 8 ? 8 + PAGE_BYTES : 8);
    writeDirectory(page + 42, [[2, 5, 1, page + 80]], 0);
    bytes.write('PIXELS', page + 60);
    bytes.write('LOCATION', page + 70);
    bytes.write('LATITUDE', page + 80);
  }
  return bytes;
}

async function attachFile(name, type, content) {
  const { fakes, session } = await createDevice();
  fakes.environment.isAirplaneMode.set(true);
  fakes.documents.queuedPicks.push({
    name,
    blob: new Blob([content], { type }),
  });
  await attachDocument(session, 'patient-id', 'files');
  const { entries } = await listDocuments(session.database, 'patient-id', 1);
  const [{ record }] = entries;
  const response = await fetch(await loadDocumentUri(session, record));
  return { record, storedText: await response.text() };
}

test.each([
  ['Fax.tif', 'image/tiff', true],
  ['Fax.TIFF', '', false],
  ['Wound', 'image/x-adobe-dng', false],
])(
  '%s keeps its pages and loses its location',
  async (name, type, isLittleEndian) => {
    const content = buildTiff(isLittleEndian);

    const { storedText } = await attachFile(name, type, content);

    expect(storedText.match(/[A-Z]{6,}/g)).toEqual(['PIXELS', 'PIXELS']);
  },
);

test('a file that is only named like a TIFF is refused', async () => {
  await expect(
    attachFile('Wound.tif', 'image/tiff', 'JFIF with GPS tags'),
  ).rejects.toMatchObject({ code: 'unreadable' });
});

test('a GIF is encoded again like any photo', async () => {
  const { record } = await attachFile('Wound.gif', 'image/gif', 'GIF89a');

  expect(record).toMatchObject({ fileName: 'Wound.jpg', mime: 'image/jpeg' });
});
