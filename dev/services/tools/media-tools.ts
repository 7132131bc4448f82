import { execa } from 'execa';

export interface MediaTools {
  canEncodeHevc: boolean;
  canEncodeHeic: boolean;
  /** `null` without libheif's tools. libheif 1.18 renamed `heif-convert` to `heif-dec`. */
  heicDecoder: 'heif-dec' | 'heif-convert' | null;
}

/** Empty when the program is not on PATH. */
async function readProgramOutput(program: string, option: string): Promise<string> {
  const result = await execa(program, [option], { reject: false });
  return result.failed ? '' : result.stdout;
}

async function findHeicDecoder(): Promise<MediaTools['heicDecoder']> {
  for (const program of ['heif-dec', 'heif-convert'] as const) {
    // Some distributions package libheif's codecs apart from its tools.
    if (/libde265|ffmpeg/.test(await readProgramOutput(program, '--list-decoders'))) {
      return program;
    }
  }
  return null;
}

async function probeMediaTools(): Promise<MediaTools> {
  const [videoEncoders, heifEncoders, heicDecoder] = await Promise.all([
    readProgramOutput('ffmpeg', '-encoders'),
    readProgramOutput('heif-enc', '--list-encoders'),
    findHeicDecoder(),
  ]);
  if (!videoEncoders.includes('libx264')) {
    throw new Error('FFmpeg was not found on PATH. Install FFmpeg 5.1 or later, with libx264.');
  }
  return {
    canEncodeHevc: videoEncoders.includes('libx265'),
    // A copy that cannot be decoded cannot be verified.
    canEncodeHeic: heifEncoders.includes('x265') && heicDecoder !== null,
    heicDecoder,
  };
}

// Probing starts four processes, and a test file opens many sandboxes.
const toolsBySearchPath = new Map<string | undefined, Promise<MediaTools>>();

/** Looks on PATH. Rejects with a one-line message if FFmpeg is missing; libheif is optional. */
export function findMediaTools(): Promise<MediaTools> {
  const tools = toolsBySearchPath.get(process.env.PATH) ?? probeMediaTools();
  toolsBySearchPath.set(process.env.PATH, tools);
  return tools;
}
