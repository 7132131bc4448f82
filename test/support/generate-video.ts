import { execa } from 'execa';

export interface VideoOptions {
  width?: number;
  height?: number;
  durationSec?: number;
  framesPerSec?: number;
  codec?: 'h264' | 'hevc';
  /** Constant. The default leaves every preset's target above the bitrate floor. */
  videoBitsPerSec?: number;
  /** A lavfi source that takes `size` and `rate`, such as `smptehdbars`. */
  pattern?: string;
  videoFilter?: string;
  /** A lavfi source, by default a 1 kHz tone. `null` writes no audio track. */
  audioSource?: string | null;
  /** FFmpeg output options, which override the defaults. */
  outputArguments?: string[];
}

/** Resolves with the standard output. */
export async function runFfmpeg(ffmpegArguments: string[]): Promise<Uint8Array> {
  const options = { encoding: 'buffer', stripFinalNewline: false } as const;
  const commonArguments = ['-nostdin', '-y', '-loglevel', 'error'];
  return (await execa('ffmpeg', [...commonArguments, ...ffmpegArguments], options)).stdout;
}

/** Writes a clip with stereo AAC at 192 kbps, and resolves with `filePath`. */
export async function generateVideo(filePath: string, options: VideoOptions = {}): Promise<string> {
  const {
    width = 160,
    height = 120,
    durationSec = 2,
    framesPerSec = 30,
    codec = 'h264',
    videoBitsPerSec = 2_000_000,
    pattern = 'testsrc2',
    videoFilter = 'null',
    audioSource = 'sine=frequency=1000:sample_rate=48000',
    outputArguments = [],
  } = options;
  // Both encoders pad a simple picture up to the bitrate in these modes.
  const codecArguments = {
    h264: ['-c:v', 'libx264', '-x264-params', 'filler=1'],
    hevc: ['-c:v', 'libx265', '-tag:v', 'hvc1', '-x265-params', 'strict-cbr=1:log-level=error'],
  };
  const durationArguments = ['-t', `${durationSec}`];
  await runFfmpeg(
    [
      [
        ...durationArguments,
        '-f',
        'lavfi',
        '-i',
        `${pattern}=size=${width}x${height}:rate=${framesPerSec}`,
      ],
      audioSource ? [...durationArguments, '-f', 'lavfi', '-i', audioSource] : [],
      ['-vf', videoFilter, '-pix_fmt', 'yuv420p', ...codecArguments[codec], '-preset', 'superfast'],
      ['-b:v', '-maxrate', '-bufsize'].flatMap((option) => [option, `${videoBitsPerSec}`]),
      ['-c:a', 'aac', '-aac_coder', 'fast', '-ac', '2', '-b:a', '192k'],
      [...outputArguments, filePath],
    ].flat(),
  );
  return filePath;
}
