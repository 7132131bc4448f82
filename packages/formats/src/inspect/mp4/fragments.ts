import type { ByteSource } from '@pare/contracts';
import {
  type Box,
  filterBoxes,
  findBoxBody,
  findFileBox,
  parseBoxes,
  parseFullBox,
  readBoxBody,
  requireBoxBody,
} from '../../containers/boxes';
import type { Movie } from './movie';
import type { TrackTimeline } from './track-timeline';

const HEADER_FLAG = {
  baseOffset: 0x1,
  description: 0x2,
  duration: 0x8,
  size: 0x10,
  baseIsFragment: 0x20000,
};
const RUN_FLAG = {
  dataOffset: 0x1,
  firstSampleFlags: 0x4,
  duration: 0x100,
  size: 0x200,
  sampleFlags: 0x400,
  compositionOffset: 0x800,
};
const PER_SAMPLE_FLAGS = RUN_FLAG.duration | RUN_FLAG.size | RUN_FLAG.compositionOffset;

interface SampleDefaults {
  durationTicks: number;
  sampleBytes: number;
}

interface FragmentContext {
  defaultsByTrackId: Map<number, SampleDefaults>;
  timelinesByTrackId: Map<number, TrackTimeline>;
  fragmentOffset: number;
}

interface TrackFragment extends SampleDefaults {
  baseOffset: number;
  /** Absent for a track that is not measured. */
  timeline: TrackTimeline | undefined;
}

function parseTrackDefaults({ body }: Box): [trackId: number, SampleDefaults] {
  const { reader } = parseFullBox(body);
  const trackId = reader.readUint32();
  return [
    trackId,
    { durationTicks: reader.skip(4).readUint32(), sampleBytes: reader.readUint32() },
  ];
}

function parseTrackFragmentHeader(
  body: Uint8Array,
  context: FragmentContext,
  previousDataEnd: number,
): TrackFragment {
  const { flags, reader } = parseFullBox(body);
  const trackId = reader.readUint32();
  const defaults = context.defaultsByTrackId.get(trackId) ?? { durationTicks: 0, sampleBytes: 0 };
  const implicitOffset =
    flags & HEADER_FLAG.baseIsFragment ? context.fragmentOffset : previousDataEnd;
  const baseOffset = flags & HEADER_FLAG.baseOffset ? reader.readUint(8) : implicitOffset;
  if (flags & HEADER_FLAG.description) reader.skip(4);
  return {
    baseOffset,
    durationTicks: flags & HEADER_FLAG.duration ? reader.readUint32() : defaults.durationTicks,
    sampleBytes: flags & HEADER_FLAG.size ? reader.readUint32() : defaults.sampleBytes,
    timeline: context.timelinesByTrackId.get(trackId),
  };
}

/** Adds the body of a `trun` box, and returns the file offset at which its data ends. */
function addTrackRun(body: Uint8Array, fragment: TrackFragment, previousDataEnd: number): number {
  const { timeline, baseOffset } = fragment;
  const { flags, reader } = parseFullBox(body);
  const sampleCount = reader.readUint32();
  const start = flags & RUN_FLAG.dataOffset ? baseOffset + reader.readInt32() : previousDataEnd;
  if (flags & RUN_FLAG.firstSampleFlags) reader.skip(4);

  // Without per-sample fields the box's size does not bound `sampleCount`, so it is one step.
  const samplesPerStep = flags & PER_SAMPLE_FLAGS ? 1 : sampleCount;
  let end = start;
  for (let index = 0; index < sampleCount; index += samplesPerStep) {
    const durationTicks = flags & RUN_FLAG.duration ? reader.readUint32() : fragment.durationTicks;
    const sampleBytes = flags & RUN_FLAG.size ? reader.readUint32() : fragment.sampleBytes;
    if (flags & RUN_FLAG.sampleFlags) reader.skip(4);
    const offsetTicks = flags & RUN_FLAG.compositionOffset ? reader.readInt32() : 0;
    timeline?.addRun(samplesPerStep, durationTicks, offsetTicks, (_, count) => count * sampleBytes);
    end += sampleBytes * samplesPerStep;
  }
  if (timeline && sampleCount > 0)
    timeline.dataRange = { start: timeline.dataRange?.start ?? start, end };
  return end;
}

function addFragment(body: Uint8Array, context: FragmentContext): void {
  let dataEnd = context.fragmentOffset;
  for (const trackFragmentBox of filterBoxes(parseBoxes(body), 'traf')) {
    const boxes = parseBoxes(trackFragmentBox.body);
    const fragment = parseTrackFragmentHeader(requireBoxBody(boxes, 'tfhd'), context, dataEnd);
    const decodeTime = findBoxBody(boxes, 'tfdt');
    if (decodeTime && fragment.timeline) {
      const { version, reader } = parseFullBox(decodeTime);
      fragment.timeline.decodeTicks = reader.readUint(version === 1 ? 8 : 4);
    }
    dataEnd = fragment.baseOffset;
    for (const run of filterBoxes(boxes, 'trun'))
      dataEnd = addTrackRun(run.body, fragment, dataEnd);
  }
}

/** Feeds the samples of every movie fragment to the timelines, at one read per fragment. */
export async function addFragmentRuns(
  source: ByteSource,
  movie: Movie,
  timelinesByTrackId: Map<number, TrackTimeline>,
): Promise<void> {
  const defaultsBoxes = filterBoxes(parseBoxes(findBoxBody(movie.boxes, 'mvex')), 'trex');
  const defaultsByTrackId = new Map(defaultsBoxes.map(parseTrackDefaults));
  let box = await findFileBox(source, 'moof');
  while (box) {
    const context = { defaultsByTrackId, timelinesByTrackId, fragmentOffset: box.start };
    addFragment(await readBoxBody(source, box), context);
    box = await findFileBox(source, 'moof', box.end);
  }
}
