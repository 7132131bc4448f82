import { execa } from 'execa';
import { runFfmpeg } from './generate-video';

export const AUDIO_SAMPLE_RATE_HZ = 48_000;

/** One entry of ffprobe's `streams`, under ffprobe's own field names. */
type ProbedStream = Record<string, unknown>;

async function runFfprobe(filePath: string, options: string[]) {
  const { stdout } = await execa('ffprobe', [
    '-loglevel',
    'error',
    '-of',
    'json',
    ...options,
    filePath,
  ]);
  return JSON.parse(stdout);
}

/** What ffprobe says of the file and of its first video and audio streams. */
export async function probeVideo(filePath: string) {
  const probe = await runFfprobe(filePath, ['-show_format', '-show_streams']);
  const streams: ProbedStream[] = probe.streams;
  const video = streams.find((stream) => stream.codec_type === 'video') ?? {};
  const [frameCount, secondCount] = String(video.avg_frame_rate).split('/').map(Number);
  return {
    bytes: Number(probe.format.size),
    durationSec: Number(probe.format.duration),
    framesPerSec: frameCount / secondCount,
    tags: (probe.format.tags ?? {}) as Record<string, string>,
    streams,
    video,
    audio: streams.find((stream) => stream.codec_type === 'audio'),
  };
}

/** The presentation time of each decoded frame, in seconds. */
export async function readFrameTimes(filePath: string): Promise<number[]> {
  const options = ['-select_streams', 'v:0', '-show_entries', 'frame=pts_time'];
  const { frames } = await runFfprobe(filePath, options);
  return frames.map((frame: { pts_time: string }) => Number(frame.pts_time));
}

/** RGBA of the first upright frame at or after `timeSec`. */
export function readFramePixels(filePath: string, timeSec = 0): Promise<Uint8Array> {
  const outputArguments = ['-frames:v', '1', '-pix_fmt', 'rgba', '-f', 'rawvideo', '-'];
  return runFfmpeg(['-ss', `${timeSec}`, '-i', filePath, ...outputArguments]);
}

/** Mono samples at `AUDIO_SAMPLE_RATE_HZ`, with sample 0 at presentation time 0. */
export async function readAudioSamples(filePath: string): Promise<Float32Array> {
  const filter = `aresample=${AUDIO_SAMPLE_RATE_HZ}:first_pts=0`;
  const bytes = await runFfmpeg(['-i', filePath, '-af', filter, '-ac', '1', '-f', 'f32le', '-']);
  return new Float32Array(bytes.slice().buffer);
}
