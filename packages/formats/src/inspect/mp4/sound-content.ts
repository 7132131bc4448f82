import type { ByteSource, VideoInfo } from '@pare/contracts';
import { createBufferedSource } from '../../binary/byte-source';
import { readBoxBody, requireFileBox } from '../../containers/boxes';
import type { ByteRange } from '../image/motion-photo';
import { parseMovie } from './movie';
import {
  CHUNK_RUN_ENTRY_BYTES,
  getChunkOffset,
  type SampleTable,
  sumDurationTicks,
  sumSampleBytes,
} from './sample-table';

// Digital silence is zeros in PCM, and in AAC a few header bytes, which a constant-bitrate encoder
// pads with one repeated value. Coded sound is close to random. So the number of distinct byte
// values in a packet tells the two apart, which its size does not.
const MAX_SILENCE_VALUE_COUNT = 16;
const MIN_SIGNAL_VALUE_COUNT = 48;

const PROBE_COUNT = 12;
const MAX_PROBE_BYTES = 512;
/** Below this, the probes would mostly describe sound that the edit list leaves out. */
const MIN_PRESENTED_SHARE = 0.8;

type SoundContent = 'signal' | 'silence' | 'unknown';

/** Evenly spread packets. Constant-size samples, as in PCM, extend to the end of their chunk. */
function locateProbes(table: SampleTable): ByteRange[] {
  const { chunkRuns, sampleCount } = table;
  const totalChunkCount = table.chunkOffsets.byteLength / table.offsetFieldBytes;
  const getFirstChunkIndex = (runOffset: number): number =>
    runOffset < chunkRuns.byteLength
      ? Math.min(Math.max(chunkRuns.getUint32(runOffset) - 1, 0), totalChunkCount)
      : totalChunkCount;
  const sampleIndexes = Array.from({ length: PROBE_COUNT }, (_, index) =>
    Math.floor(((index + 0.5) * sampleCount) / PROBE_COUNT),
  );

  const ranges: ByteRange[] = [];
  let runStartIndex = 0;
  for (let runOffset = 0; runOffset < chunkRuns.byteLength; runOffset += CHUNK_RUN_ENTRY_BYTES) {
    const firstChunkIndex = getFirstChunkIndex(runOffset);
    const chunkCount = getFirstChunkIndex(runOffset + CHUNK_RUN_ENTRY_BYTES) - firstChunkIndex;
    const samplesPerChunk = chunkRuns.getUint32(runOffset + 4);
    const runEndIndex = runStartIndex + Math.max(chunkCount, 0) * samplesPerChunk;
    while (ranges.length < PROBE_COUNT && sampleIndexes[ranges.length] < runEndIndex) {
      const sampleIndex = sampleIndexes[ranges.length];
      const indexInRun = sampleIndex - runStartIndex;
      const indexInChunk = indexInRun % samplesPerChunk;
      const chunkOffset = getChunkOffset(
        table,
        firstChunkIndex + Math.floor(indexInRun / samplesPerChunk),
      );
      const probedCount = table.constantSampleBytes > 0 ? samplesPerChunk - indexInChunk : 1;
      ranges.push({
        offset: chunkOffset + sumSampleBytes(table, sampleIndex - indexInChunk, indexInChunk),
        length: Math.min(sumSampleBytes(table, sampleIndex, probedCount), MAX_PROBE_BYTES),
      });
    }
    runStartIndex = runEndIndex;
  }
  return ranges;
}

/**
 * Classifies the first of `info.audioTracks` without decoding it: `silence` if every probed packet
 * is digitally silent, `signal` if most hold sound. Reads AAC and PCM in an unfragmented MP4 or MOV.
 */
export async function probeSoundContent(file: ByteSource, info: VideoInfo): Promise<SoundContent> {
  const [audio] = info.audioTracks;
  if (info.container === 'webm' || (audio?.codec !== 'aac' && audio?.codec !== 'pcm')) {
    return 'unknown';
  }
  const source = createBufferedSource(file);
  const movie = parseMovie(await readBoxBody(source, await requireFileBox(source, 'moov')));
  const track = movie.tracks.filter(({ handler }) => handler === 'soun')[audio.trackIndex];
  const storedDurationSec = sumDurationTicks(track.samples) / track.timescale;
  if (movie.isFragmented || audio.durationSec < storedDurationSec * MIN_PRESENTED_SHARE) {
    return 'unknown';
  }

  let signalCount = 0;
  let silenceCount = 0;
  for (const { offset, length } of locateProbes(track.samples)) {
    const valueCount = new Set(await source.read(offset, length)).size;
    if (valueCount >= MIN_SIGNAL_VALUE_COUNT) signalCount += 1;
    if (valueCount <= MAX_SILENCE_VALUE_COUNT) silenceCount += 1;
  }
  if (silenceCount === PROBE_COUNT) return 'silence';
  return signalCount > PROBE_COUNT / 2 ? 'signal' : 'unknown';
}
