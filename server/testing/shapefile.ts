import { zipSync } from 'fflate';

const CELL_WIDTH = 16;

function shpOf(rings) {
  const records = rings.map((ring, index) => {
    const record = Buffer.alloc(56 + ring.length * 16);
    record.writeInt32BE(index + 1, 0);
    record.writeInt32BE((record.length - 8) / 2, 4);
    record.writeInt32LE(5, 8);
    record.writeInt32LE(1, 44);
    record.writeInt32LE(ring.length, 48);
    ring.flat().forEach((value, position) => record.writeDoubleLE(value, 56 + position * 8));
    return record;
  });
  const header = Buffer.alloc(100);
  header.writeInt32LE(5, 32);
  return Buffer.concat([header, ...records]);
}

function dbfOf(rows, encoding) {
  const columns = Object.keys(rows[0].cells);
  const header = Buffer.alloc(33 + columns.length * 32);
  header.writeUInt32LE(rows.length, 4);
  header.writeUInt16LE(header.length, 8);
  header.writeUInt16LE(1 + columns.length * CELL_WIDTH, 10);
  columns.forEach((name, index) => {
    const offset = 32 + index * 32;
    header.write(name, offset, encoding);
    header.write(typeof rows[0].cells[name] === 'number' ? 'N' : 'C', offset + 11);
    header[offset + 16] = CELL_WIDTH;
  });
  header[header.length - 1] = 13;
  const lines = rows.map(
    ({ cells, deleted }) =>
      (deleted ? '*' : ' ') + columns.map((name) => `${cells[name]}`.padEnd(CELL_WIDTH)).join(''),
  );
  return Buffer.concat([header, Buffer.from(lines.join(''), encoding)]);
}

/** A zipped Shapefile of one-ring polygons, from rows of `{ ring, cells, deleted }`. */
export function zippedShapefile(rows, { encoding = 'latin1', files = {} } = {}) {
  const texts = Object.entries(files).map(([name, text]) => [name, Buffer.from(text)]);
  return zipSync({
    'plan/Stands.SHP': shpOf(rows.map((row) => row.ring)),
    'plan/Stands.DBF': dbfOf(rows, encoding),
    ...Object.fromEntries(texts),
  });
}
