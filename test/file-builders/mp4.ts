import {
  buildBox,
  buildFullBox,
  type BytePart,
  createPadding,
  encodeInt16,
  encodeInt32,
  encodeInt64,
  encodeInt8,
  joinBytes,
} from './bytes';

/** Of the movie and of every track. A frame at 30 frames per second lasts 20 ticks. */
const TIMESCALE = 600;
const SAMPLE_BYTES = 10;
export const FILE_TYPE_BOX = buildBox('ftyp', 'isom', encodeInt32(0));

type Run = [sampleCount: number, ticks: number];

export interface TrackOptions {
  handler?: string;
  sampleEntry?: Uint8Array;
  isEnabled?: boolean;
  /** The terms a, b, c and d. */
  matrix?: number[];
  durations?: Run[];
  compositionOffsets?: Run[];
  edits?: [durationTicks: number, startTicks: number, rate?: number][];
  sampleBytes?: number;
  chunkOffset?: number;
  /** Takes precedence over the generated tables. */
  tableBoxes?: BytePart;
  trackBoxes?: BytePart;
}

export interface MovieOptions {
  tracks?: TrackOptions[];
  creationTime?: number;
  movieBoxes?: BytePart;
}

export function buildVideoEntry(type: string, ...boxes: BytePart[]) {
  return buildBox(
    type,
    createPadding(24),
    encodeInt16(1920, 1080),
    createPadding(46),
    encodeInt16(24, -1),
    boxes,
  );
}

/** Says stereo at 48 kHz. */
export function buildAudioEntry(type: string, ...boxes: BytePart[]) {
  return buildBox(type, createPadding(16), encodeInt16(2, 16, 0, 0, 48000, 0), boxes);
}

export function buildAacEntry(audioConfig = encodeInt8(0x11, 0x90)) {
  const decoderConfig = [
    encodeInt8(4, 17, 0x40),
    createPadding(12),
    encodeInt8(5, audioConfig.length),
  ];
  return buildAudioEntry(
    'mp4a',
    buildFullBox('esds', encodeInt8(3, 22, 0, 0, 0), decoderConfig, audioConfig),
  );
}

/** Numbers are stored as 32-bit floats. */
export function buildKeyedMetadata(values: Record<string, string | number>) {
  const keys = Object.keys(values).map((key) => buildBox('mdta', key));
  const items = Object.values(values).map((value, index) => {
    const content =
      typeof value === 'string'
        ? [encodeInt32(1, 0), value]
        : [encodeInt32(23, 0), Buffer.from(Float32Array.of(value).buffer).reverse()];
    return buildBox(encodeInt32(index + 1).toString('latin1'), buildBox('data', content));
  });
  return buildBox(
    'meta',
    buildFullBox('keys', encodeInt32(keys.length), keys),
    buildBox('ilst', items),
  );
}

function buildMatrix([a, b, c, d]: number[] = [1, 0, 0, 1]) {
  return encodeInt32(...[a, b, 0, c, d, 0, 0, 0, 0x4000].map((term) => term * 0x10000));
}

function buildTable(type: string, entries: number[][] | undefined) {
  return entries ? buildFullBox(type, encodeInt32(entries.length, ...entries.flat())) : [];
}

function buildTrack(options: TrackOptions, index: number) {
  const { handler = 'vide', isEnabled = true, durations = [[60, 20]] } = options;
  const sampleCount = durations.reduce((total, [count]) => total + count, 0);
  const defaultEntry = handler === 'soun' ? buildAacEntry() : buildVideoEntry('avc1');
  const sampleTable = buildBox(
    'stbl',
    options.tableBoxes ?? [],
    buildFullBox('stsd', encodeInt32(1), options.sampleEntry ?? defaultEntry),
    buildTable('stts', durations),
    buildTable('ctts', options.compositionOffsets),
    buildFullBox('stsz', encodeInt32(options.sampleBytes ?? SAMPLE_BYTES, sampleCount)),
    buildTable('stsc', [[1, sampleCount, 1]]),
    buildFullBox(
      'co64',
      encodeInt32(1),
      encodeInt64(options.chunkOffset ?? FILE_TYPE_BOX.length + 8),
    ),
  );
  const edits = options.edits?.map(([duration, start, rate = 1]) => [
    duration,
    start,
    rate * 0x10000,
  ]);
  const identity = encodeInt32(Number(isEnabled), 0, 0, index + 1);
  return buildBox(
    'trak',
    buildBox(
      'tkhd',
      identity,
      createPadding(24),
      buildMatrix(options.matrix),
      encodeInt16(1920, 0, 1080, 0),
    ),
    buildBox('edts', buildTable('elst', edits)),
    options.trackBoxes ?? [],
    buildBox(
      'mdia',
      buildFullBox('mdhd', encodeInt32(0, 0, TIMESCALE, 0, 0)),
      buildFullBox('hdlr', encodeInt32(0), handler),
      buildBox('minf', sampleTable),
    ),
  );
}

export function buildMovieBox({ tracks = [{}], creationTime = 0, movieBoxes = [] }: MovieOptions) {
  const header = [encodeInt32(creationTime, 0, TIMESCALE, 0), createPadding(16), buildMatrix()];
  return buildBox('moov', buildFullBox('mvhd', header), tracks.map(buildTrack), movieBoxes);
}

/** By default, 2 seconds of 1920x1080 at 30 frames per second, with the movie box last. */
export function buildMp4(options: MovieOptions = {}) {
  return joinBytes(
    FILE_TYPE_BOX,
    buildBox('mdat', createPadding(120 * SAMPLE_BYTES)),
    buildMovieBox(options),
  );
}

/** Each fragment holds one second at 30 frames per second. */
export function buildFragmentedMp4(fragmentCount: number) {
  const buildFragmentBox = (index: number, dataOffset: number) =>
    buildBox(
      'moof',
      buildBox(
        'traf',
        buildBox('tfhd', encodeInt32(0x20000, 1)),
        buildFullBox('tfdt', encodeInt32(index * TIMESCALE)),
        buildBox('trun', encodeInt32(0x201, 30, dataOffset, ...Array(30).fill(SAMPLE_BYTES))),
      ),
    );
  const fragments = Array.from({ length: fragmentCount }, (_, index) => [
    buildFragmentBox(index, buildFragmentBox(0, 0).length + 8),
    buildBox('mdat', createPadding(30 * SAMPLE_BYTES)),
  ]);
  const movieBoxes = buildBox('mvex', buildFullBox('trex', encodeInt32(1, 1, 20, 0, 0)));
  return joinBytes(
    FILE_TYPE_BOX,
    buildMovieBox({ tracks: [{ durations: [] }], movieBoxes }),
    fragments,
  );
}
