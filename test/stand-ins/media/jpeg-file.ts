import type { PixelSize } from '@pare/contracts';
import { encodeInt16, encodeInt32, joinBytes } from '../../file-builders/bytes';
import { buildSegment } from '../../file-builders/jpeg';
import { serializeContent } from './content';
import { createMemoryFile, type MemoryFile } from './memory-file';
import type { PhotoSpec } from './photo-spec';

const START_OF_IMAGE = [0xff, 0xd8];
const END_OF_IMAGE = [0xff, 0xd9];
const MARKERS = { frame: 0xc0, scan: 0xda, app1: 0xe1, app2: 0xe2 };
const GAIN_MAP_XMP =
  'http://ns.adobe.com/xap/1.0/\0<x:xmpmeta xmlns:x="adobe:ns:meta/">' +
  '<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><rdf:Description ' +
  'xmlns:hdrgm="http://ns.adobe.com/hdr-gain-map/1.0/" hdrgm:Version="1.0" ' +
  'hdrgm:GainMapMax="2" hdrgm:HDRCapacityMax="2"/></rdf:RDF></x:xmpmeta>';
/** Image offsets count from the index's TIFF header, and the index is the first segment. */
const IMAGE_INDEX_ORIGIN = 10;

export function buildJpegFile(spec: PhotoSpec): MemoryFile {
  const { contentId, displaySize } = spec;
  const gainMap = spec.hasGainMap ? buildGainMapImage() : [];
  const head = joinBytes(
    START_OF_IMAGE,
    spec.hasGainMap ? buildImageIndex(spec.bytes - gainMap.length, gainMap.length) : [],
    buildSegment(MARKERS.app1, 'Exif\0\0', spec.exif),
    buildFrameAndScanHeaders(displaySize),
    serializeContent({ contentId, displaySize, isTransparent: false, timeline: null }),
  );
  return createMemoryFile(head, spec.bytes, joinBytes(END_OF_IMAGE, gainMap));
}

function buildFrameAndScanHeaders({ width, height }: PixelSize): Buffer {
  const components = [3, 1, 0x22, 0, 2, 0x11, 1, 3, 0x11, 1];
  return joinBytes(
    buildSegment(MARKERS.frame, [8], encodeInt16(height, width), components),
    buildSegment(MARKERS.scan, [3, 1, 0, 2, 0x11, 3, 0x11, 0, 63, 0]),
  );
}

function buildGainMapImage(): Buffer {
  return joinBytes(
    START_OF_IMAGE,
    buildSegment(MARKERS.app1, GAIN_MAP_XMP),
    buildFrameAndScanHeaders({ width: 16, height: 16 }),
    END_OF_IMAGE,
  );
}

function buildImageIndex(primaryBytes: number, gainMapBytes: number): Buffer {
  return buildSegment(
    MARKERS.app2,
    joinBytes('MPF\0MM\0*', encodeInt32(8), encodeInt16(3)),
    joinBytes(encodeInt16(0xb000, 7), encodeInt32(4), '0100'),
    joinBytes(encodeInt16(0xb001, 4), encodeInt32(1, 2)),
    joinBytes(encodeInt16(0xb002, 7), encodeInt32(32, 50, 0)),
    encodeInt32(0x030000, primaryBytes, 0, 0),
    encodeInt32(0, gainMapBytes, primaryBytes - IMAGE_INDEX_ORIGIN, 0),
  );
}
