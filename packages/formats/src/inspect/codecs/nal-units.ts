import { ByteReader } from '../../binary/byte-reader';
import { concatBytes, hasSignature, indexOfSignature } from '../../binary/bytes';
import { parseOptional } from '../../binary/format-errors';
import { getHdrTransfer, UNSPECIFIED_COLOR } from '../color';
import { type BitstreamInfo, HDR10_PLUS_SIGNATURE } from './bitstream-info';
import { parseH264Sps } from './h264-sps';
import { parseHevcSps } from './hevc-sps';

const H264_SPS_TYPE = 7;
const HEVC_UNIT_TYPE = { sps: 33, prefixSei: 39 };
const SEI_TYPE = { registeredUserData: 4, alternativeTransfer: 147, alphaChannelInfo: 165 };
const EMULATION_PREVENTION_SEQUENCE = '\0\0\x03';
/** Parameter sets and SEI messages precede the first slice. */
const MAX_SAMPLE_UNIT_COUNT = 32;

function extractPayload(unit: Uint8Array, headerBytes: number): Uint8Array {
  const parts: Uint8Array[] = [];
  let start = headerBytes;
  let index = indexOfSignature(unit, EMULATION_PREVENTION_SEQUENCE, start);
  while (index >= 0) {
    parts.push(unit.subarray(start, index + 2));
    start = index + 3;
    index = indexOfSignature(unit, EMULATION_PREVENTION_SEQUENCE, start);
  }
  return concatBytes([...parts, unit.subarray(start)]);
}

function readConfigUnits(reader: ByteReader, unitCount: number): Uint8Array[] {
  const units: Uint8Array[] = [];
  while (units.length < unitCount) units.push(reader.readBytes(reader.readUint16()));
  return units;
}

/** `sample` may be only the start of a sample. */
function splitSampleUnits(sample: Uint8Array, lengthFieldBytes: number): Uint8Array[] {
  const reader = new ByteReader(sample);
  const units: Uint8Array[] = [];
  while (reader.remainingBytes > lengthFieldBytes && units.length < MAX_SAMPLE_UNIT_COUNT) {
    const length = reader.readUint(lengthFieldBytes);
    if (length > reader.remainingBytes) break;
    units.push(reader.readBytes(length));
  }
  return units;
}

function readSeiNumber(reader: ByteReader): number {
  let value = 0;
  let byte: number;
  do {
    byte = reader.readUint8();
    value += byte;
  } while (byte === 0xff);
  return value;
}

function parseSeiMessages(payload: Uint8Array): [type: number, body: Uint8Array][] {
  const reader = new ByteReader(payload);
  const messages: [number, Uint8Array][] = [];
  // The last byte holds the trailing bits.
  while (reader.remainingBytes > 1) {
    messages.push([readSeiNumber(reader), reader.readBytes(readSeiNumber(reader))]);
  }
  return messages;
}

/** `config` is the body of an `avcC` box. */
export function parseH264Bitstream(config: Uint8Array, firstSample: Uint8Array): BitstreamInfo {
  const reader = new ByteReader(config).skip(4);
  const lengthFieldBytes = (reader.readUint8() & 3) + 1;
  const units = [
    ...readConfigUnits(reader, reader.readUint8() & 0x1f),
    ...splitSampleUnits(firstSample, lengthFieldBytes),
  ];
  const sps = units.find((unit) => (unit[0] & 0x1f) === H264_SPS_TYPE);
  return sps ? parseH264Sps(extractPayload(sps, 1)) : {};
}

/** `config` is the body of an `hvcC` box. */
export function parseHevcBitstream(config: Uint8Array, firstSample: Uint8Array): BitstreamInfo {
  const reader = new ByteReader(config);
  const bitDepth = (reader.skip(17).readUint8() & 7) + 8;
  const lengthFieldBytes = (reader.skip(3).readUint8() & 3) + 1;
  const configUnits = Array.from({ length: reader.readUint8() }, () =>
    readConfigUnits(reader, reader.skip(1).readUint16()),
  );
  const units = [...configUnits.flat(), ...splitSampleUnits(firstSample, lengthFieldBytes)];
  const getPayloads = (type: number): Uint8Array[] =>
    units.filter((unit) => unit[0] >> 1 === type).map((unit) => extractPayload(unit, 2));

  const sps = parseOptional(getPayloads(HEVC_UNIT_TYPE.sps)[0], parseHevcSps);
  const messages = getPayloads(HEVC_UNIT_TYPE.prefixSei).flatMap(
    (sei) => parseOptional(sei, parseSeiMessages) ?? [],
  );
  const findMessage = (seiType: number, signature = ''): Uint8Array | undefined =>
    messages.find(([type, body]) => type === seiType && hasSignature(body, signature))?.[1];
  const info = {
    bitDepth,
    ...sps,
    hasAlphaLayer: findMessage(SEI_TYPE.alphaChannelInfo) !== undefined,
    hasHdr10Plus: findMessage(SEI_TYPE.registeredUserData, HDR10_PLUS_SIGNATURE) !== undefined,
  };
  // Backward-compatible HLG states an SDR transfer in the SPS and the real one in this message.
  const transfer = findMessage(SEI_TYPE.alternativeTransfer)?.[0];
  if (transfer === undefined || getHdrTransfer(transfer) === null) return info;
  return { ...info, color: { ...(info.color ?? UNSPECIFIED_COLOR), transfer } };
}
