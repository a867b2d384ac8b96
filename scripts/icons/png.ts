import { crc32, deflateSync } from 'node:zlib';
import { Resvg } from '@resvg/resvg-js';

const PNG_SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
const BIT_DEPTH = 8;
const COLOR_TYPE_RGB = 2;
const FILTER_TYPE_NONE = 0;

function rasterizeSvg(svg: string, pixelWidth: number) {
  return new Resvg(svg, {
    fitTo: { mode: 'width', value: pixelWidth },
    font: { loadSystemFonts: false },
  }).render();
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type, 'ascii'), data]);
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))]);
}

export function renderPng(svg: string, pixelWidth: number): Buffer {
  return rasterizeSvg(svg, pixelWidth).asPng();
}

/** App Store Connect rejects an icon with an alpha channel, and resvg only encodes RGBA. */
export function renderOpaquePng(svg: string, pixelWidth: number): Buffer {
  const { pixels, width, height } = rasterizeSvg(svg, pixelWidth);
  const rgbBytes = pixels.filter((_, index) => index % 4 !== 3);
  const rowByteCount = width * 3;
  const scanlines = Array.from({ length: height }, (_, rowIndex) =>
    Buffer.concat([
      Buffer.from([FILTER_TYPE_NONE]),
      rgbBytes.subarray(rowIndex * rowByteCount, (rowIndex + 1) * rowByteCount),
    ]),
  );
  const header = Buffer.concat([
    encodeUint32(width),
    encodeUint32(height),
    Buffer.from([BIT_DEPTH, COLOR_TYPE_RGB, 0, 0, 0]),
  ]);
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', header),
    encodeChunk('IDAT', deflateSync(Buffer.concat(scanlines))),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
