// The ranges that binary workbooks declare, after [MS-XLS] 2.1.4 and [MS-XLSB] 2.1.4.

interface BinaryRecord {
  type: number;
  body: DataView;
}

/** Where a record's first and last indexes start, and how many such pairs it has. */
interface RangeLayout {
  offset: number;
  axisCount: number;
}

const XLS_HEADER_BYTES = 4;

/** The records after it are encrypted, and SheetJS refuses the file there. */
const XLS_FILE_PASS = 0x002f;

const XLS_RANGES: Record<number, RangeLayout> = {
  0x007d: { offset: 0, axisCount: 1 }, // ColInfo
  0x01b8: { offset: 0, axisCount: 2 }, // HLink
  0x0800: { offset: 2, axisCount: 2 }, // HLinkTooltip
};

const XLSB_RANGES: Record<number, RangeLayout> = {
  0x003c: { offset: 0, axisCount: 1 }, // BrtColInfo
  0x01ee: { offset: 0, axisCount: 2 }, // BrtHLink
};

function viewBytes(bytes: Uint8Array, start: number, length: number): DataView {
  const slice = bytes.subarray(start, start + length);
  return new DataView(slice.buffer, slice.byteOffset, slice.length);
}

function* readXlsRecords(stream: Uint8Array): Generator<BinaryRecord> {
  const view = viewBytes(stream, 0, stream.length);
  for (let offset = 0; offset + XLS_HEADER_BYTES <= stream.length;) {
    const type = view.getUint16(offset, true);
    if (type === XLS_FILE_PASS) return;
    const length = view.getUint16(offset + 2, true);
    yield { type, body: viewBytes(stream, offset + XLS_HEADER_BYTES, length) };
    offset += XLS_HEADER_BYTES + length;
  }
}

function* readXlsbRecords(part: Uint8Array): Generator<BinaryRecord> {
  let offset = 0;

  /** Seven bits a byte, the lowest first. The high bit says that another byte follows. */
  function readVarint(maxByteCount: number): number {
    let value = 0;
    for (let index = 0; index < maxByteCount; index++) {
      const byte = part[offset++] ?? 0;
      value += (byte & 0x7f) << (7 * index);
      if (byte < 0x80) break;
    }
    return value;
  }

  while (offset < part.length) {
    const type = readVarint(2);
    const length = readVarint(4);
    yield { type, body: viewBytes(part, offset, length) };
    offset += length;
  }
}

/** A record that is too short for its range throws a RangeError. */
function countCells(
  records: Iterable<BinaryRecord>,
  layouts: Record<number, RangeLayout>,
  indexBytes: 2 | 4,
): number {
  let cellCount = 0;
  for (const { type, body } of records) {
    const layout = layouts[type];
    if (!layout) continue;
    const readIndex = (position: number): number => {
      const offset = layout.offset + position * indexBytes;
      return indexBytes === 2 ? body.getUint16(offset, true) : body.getUint32(offset, true);
    };
    const getExtent = (axis: number): number =>
      Math.abs(readIndex(2 * axis + 1) - readIndex(2 * axis)) + 1;
    cellCount += layout.axisCount === 1 ? getExtent(0) : getExtent(0) * getExtent(1);
  }
  return cellCount;
}

/** `stream` is the workbook stream of an .xls file, which holds all of its sheets. */
export function countXlsRangeCells(stream: Uint8Array): number {
  return countCells(readXlsRecords(stream), XLS_RANGES, 2);
}

/** `part` is one worksheet of an .xlsb file. */
export function countXlsbRangeCells(part: Uint8Array): number {
  return countCells(readXlsbRecords(part), XLSB_RANGES, 4);
}
