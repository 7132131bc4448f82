import type {
  CaptureMetadata,
  EncoderPlan,
  ImageInfo,
  PhotoPlan,
  VideoInfo,
  VideoPlan,
} from '@pare/contracts';
import { inspectUri } from '@pare/core';
import { describe, expect, it } from 'vitest';
import { buildExif } from '../stand-ins/media/tiff';
import { expectRejection, type HarnessFactory, openFixture, recordEvents } from './harness';

const RUN_ID = 'encode-run';
const OUTPUT_SIZE = { width: 128, height: 96 };
const METADATA: CaptureMetadata = {
  capturedAt: '2019-05-04T10:00:00-04:00',
  location: { latitude: -33.86, longitude: -70.65, altitudeMeters: null },
  cameraMake: null,
  cameraModel: null,
};
const EXPECTED_METADATA = {
  capturedAt: METADATA.capturedAt,
  location: { latitude: expect.closeTo(-33.86, 4), longitude: expect.closeTo(-70.65, 4) },
};

export function describeEncoderContract(
  createHarness: HarnessFactory<'encoder' | 'files' | 'library' | 'addAsset'>,
): void {
  async function setUpRun(kind: 'video' | 'photo') {
    const harness = await createHarness();
    const { encoder, files } = harness;
    const sourceUri = await openFixture(harness, { kind });
    const sourceWorkPaths = await files.listWorkPaths();
    const source = (await inspectUri(files, sourceUri)) as VideoInfo | ImageInfo;
    const capabilities = await encoder.getCapabilities();
    const basePlan =
      source.type === 'video'
        ? createVideoPlan(source, capabilities.videoContainer)
        : createPhotoPlan(source);

    function startRun(changes: Partial<EncoderPlan> = {}) {
      const plan = { ...basePlan, ...changes } as EncoderPlan;
      const extension = plan.type === 'video' ? plan.container : plan.format.replace('jpeg', 'jpg');
      return encoder.start({ runId: RUN_ID, sourceUri, outputPath: `output.${extension}`, plan });
    }

    async function inspectOutput(changes: Partial<EncoderPlan> = {}) {
      return inspectUri(files, (await startRun(changes)).uri);
    }

    /** Leaves out the source, which iOS writes to the work directory if it is a photo. */
    async function listNewWorkPaths() {
      return (await files.listWorkPaths()).filter((path) => !sourceWorkPaths.includes(path));
    }

    return { encoder, files, sourceUri, capabilities, startRun, inspectOutput, listNewWorkPaths };
  }

  describe('Encoder', () => {
    describe.each(['video', 'photo'] as const)('given a %s', (kind) => {
      it('resolves with the uri and size of outputPath, its only file', async () => {
        const { files, startRun, listNewWorkPaths } = await setUpRun(kind);
        const result = await startRun();
        const workPaths = await listNewWorkPaths();
        expect(workPaths).toEqual([expect.stringMatching(/^output\.\w+$/)]);
        const uri = await files.resolveUri(workPaths[0]);
        expect(result).toEqual({ uri, bytes: await files.getSize(uri) });
      });

      it('leaves the source unchanged', async () => {
        const { files, sourceUri, startRun } = await setUpRun(kind);
        const digest = await files.computeDigest(sourceUri);
        await startRun();
        expect(await files.computeDigest(sourceUri)).toBe(digest);
      });

      it('rejects a cancelled run with cancelled and leaves no file', async () => {
        const { encoder, startRun, listNewWorkPaths } = await setUpRun(kind);
        await Promise.all([expectRejection(startRun(), 'cancelled'), encoder.cancel(RUN_ID)]);
        expect(await listNewWorkPaths()).toEqual([]);
      });
    });

    it('emits progress from 0 to 1 under the id of the run', async () => {
      const { encoder, startRun } = await setUpRun('video');
      const events = recordEvents(encoder);
      await startRun();
      expect(new Set(events.map(({ runId }) => runId))).toEqual(new Set([RUN_ID]));
      expect(events.every(({ progress }) => progress >= 0 && progress <= 1)).toBe(true);
    });

    it('ignores the cancellation of an unknown run', async () => {
      const { encoder, startRun } = await setUpRun('photo');
      const [result] = await Promise.all([startRun(), encoder.cancel('unknown-run')]);
      expect(result.bytes).toBeGreaterThan(0);
    });

    it('ignores the cancellation of a finished run', async () => {
      const { encoder, files, startRun } = await setUpRun('photo');
      const result = await startRun();
      await encoder.cancel(RUN_ID);
      expect(await files.getSize(result.uri)).toBe(result.bytes);
    });

    it('writes the planned size and metadata in each video codec that it lists', async () => {
      const { capabilities, inspectOutput } = await setUpRun('video');
      expect(capabilities.videoCodecs).toContain('h264');
      for (const codec of capabilities.videoCodecs) {
        const expectedInfo = { codec, displaySize: OUTPUT_SIZE, metadata: EXPECTED_METADATA };
        expect(await inspectOutput({ codec })).toMatchObject(expectedInfo);
      }
    });

    it('writes the planned size and Exif block in each photo format that it lists', async () => {
      const { capabilities, inspectOutput } = await setUpRun('photo');
      expect(capabilities.photoFormats).toContain('jpeg');
      for (const format of capabilities.photoFormats) {
        const expectedInfo = { format, displaySize: OUTPUT_SIZE, metadata: EXPECTED_METADATA };
        expect(await inspectOutput({ format })).toMatchObject(expectedInfo);
      }
    });

    it('drops the frames above frameRateLimit', async () => {
      const { inspectOutput } = await setUpRun('video');
      const output = await inspectOutput({ frameRateLimit: 24, framesPerSec: 24 });
      expect(output).toMatchObject({ frameCount: 48 });
    });

    it('encodes only the timeRange', async () => {
      const { inspectOutput } = await setUpRun('video');
      const output = await inspectOutput({ timeRange: { startSec: 0.5, durationSec: 1 } });
      expect(output).toMatchObject({ frameCount: 30, durationSec: expect.closeTo(1, 1) });
    });

    it.each<[VideoPlan['audio'], object[]]>([
      [{ mode: 'none' }, []],
      [{ mode: 'copy', trackIndex: 0 }, [{ codec: 'aac', channelCount: 2 }]],
      [
        { mode: 'aac', trackIndex: 0, bitsPerSec: 64_000, channelCount: 1, sampleRateHz: 44_100 },
        [{ codec: 'aac', channelCount: 1, sampleRateHz: 44_100 }],
      ],
    ])('carries out the audio plan %j', async (audio, audioTracks) => {
      const { inspectOutput } = await setUpRun('video');
      expect(await inspectOutput({ audio })).toMatchObject({ audioTracks });
    });
  });
}

function createVideoPlan(source: VideoInfo, container: VideoPlan['container']): VideoPlan {
  return {
    type: 'video',
    source,
    container,
    codec: 'h264',
    displaySize: OUTPUT_SIZE,
    videoBitsPerSec: 300_000,
    framesPerSec: source.framesPerSec,
    frameRateLimit: null,
    keyFrameIntervalSec: 2,
    bitDepth: 8,
    color: source.color,
    hdrTransfer: null,
    audio: { mode: 'none' },
    timeRange: null,
    metadata: METADATA,
  };
}

function createPhotoPlan(source: ImageInfo): PhotoPlan {
  return {
    type: 'photo',
    source,
    format: 'jpeg',
    displaySize: OUTPUT_SIZE,
    quality: 0.7,
    keepGainMap: false,
    keepAlpha: false,
    keepColorProfile: false,
    metadata: METADATA,
    exif: buildExif(METADATA),
  };
}
