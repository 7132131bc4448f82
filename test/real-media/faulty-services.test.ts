import { copyFile, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import type { EncodeRequest, EncodeResult, Services } from '@pare/contracts';
import { BUILT_IN_PRESETS, createEngine } from '@pare/core';
import { describe, expect, it, onTestFinished } from 'vitest';

import { compressAssets } from '../../dev/batch/compress-assets';
import type { Sandbox } from '../../dev/services';
import {
  createTemporaryPath,
  drawPicture,
  generatePhoto,
  generateVideo,
  importUri,
  openTestSandbox,
  runFfmpeg,
} from '../support';

const PRESET = { ...BUILT_IN_PRESETS.balanced, videoCodec: 'h264', photoFormat: 'jpeg' } as const;

async function importVideo(sandbox: Sandbox) {
  const options = { durationSec: 3, videoFilter: 'noise=alls=20:allf=t' };
  return sandbox.importFile(await generateVideo(createTemporaryPath('clip.mp4'), options));
}

async function runJob(services: Services, assetId: string) {
  const engine = await createEngine(services);
  onTestFinished(() => engine.dispose());
  const [job] = await compressAssets(engine, [assetId], PRESET);
  return { engine, job };
}

function replaceEncoder(
  { services }: Sandbox,
  start: (request: EncodeRequest) => Promise<EncodeResult>,
): Services {
  return { ...services, encoder: { ...services.encoder, start } };
}

/** Runs a video job whose output FFmpeg rewrites, tags and all, before the encoder reports success. */
async function runJobWithFault(faultArguments: string[]) {
  const sandbox = await openTestSandbox();
  const services = replaceEncoder(sandbox, async (request) => {
    const { uri } = await sandbox.services.encoder.start(request);
    const outputPath = sandbox.resolvePath(uri);
    const intactPath = createTemporaryPath(path.basename(outputPath));
    await copyFile(outputPath, intactPath);
    await runFfmpeg([
      '-i',
      intactPath,
      '-c:a',
      'copy',
      '-preset',
      'ultrafast',
      '-movflags',
      'use_metadata_tags',
      ...faultArguments,
      outputPath,
    ]);
    return { uri, bytes: (await stat(outputPath)).size };
  });
  return { services, ...(await runJob(services, await importVideo(sandbox))) };
}

describe('an encoder that reports success', () => {
  it('passes when the rewritten output has no fault', async () => {
    expect((await runJobWithFault([])).job.state).toBe('saved');
  });

  it.each([
    ['audio only', ['-vn']],
    [
      'a green stretch between start and middle',
      ['-vf', "drawbox=color=green:thickness=fill:enable='between(t,0.5,1)'"],
    ],
  ])('field case: an output with %s fails and cannot be saved', async (_title, faultArguments) => {
    const { services, engine, job } = await runJobWithFault(faultArguments);
    await engine.queues.saveJob(job.id);

    expect(engine.queues.getJob(job.id)).toMatchObject({
      state: 'failed',
      error: 'verification-failed',
    });
    expect((await services.library.listAssets(null, 10)).assets).toHaveLength(1);
    expect(await services.files.listWorkPaths()).toEqual([]);
  });

  it.each([
    ['is mirrored', 'picture', ['-vf', 'hflip']],
    ['freezes', 'picture', ['-vf', 'trim=end=2,tpad=stop=30:stop_mode=clone']],
    ['has its chroma planes swapped', 'picture', ['-vf', 'swapuv']],
    ['has no sound', 'sound', ['-an']],
    ['has a muted sound track', 'sound', ['-af', 'volume=0', '-c:a', 'aac']],
    ['ends early', 'duration', ['-t', '2.5']],
  ])('fails an output that %s, naming the %s', async (_title, property, faultArguments) => {
    expect((await runJobWithFault(faultArguments)).job.mismatchedProperties).toContain(property);
  });

  it("field case: an answer with the input's path fails and leaves the input untouched", async () => {
    const sandbox = await openTestSandbox();
    const sourcePath = await generatePhoto(createTemporaryPath('photo.jpg'));
    const assetId = await sandbox.importFile(sourcePath);
    const services = replaceEncoder(sandbox, async ({ sourceUri }) => ({
      uri: sourceUri,
      bytes: (await stat(sourcePath)).size,
    }));

    expect((await runJob(services, assetId)).job).toMatchObject({
      state: 'failed',
      error: 'encode-failed',
    });
    expect(await readFile(sandbox.resolvePath(sandbox.getAssetUri(assetId)))).toEqual(
      await readFile(sourcePath),
    );
  });

  it('field case: a twofold overshoot gets one corrected run, then a visible miss', async () => {
    const sandbox = await openTestSandbox();
    const requestedBitrates: number[] = [];
    const services = replaceEncoder(sandbox, (request) => {
      requestedBitrates.push(request.plan.videoBitsPerSec);
      const plan = { ...request.plan, videoBitsPerSec: requestedBitrates[0] * 2 };
      return sandbox.services.encoder.start({ ...request, plan });
    });
    const { job } = await runJob(services, await importVideo(sandbox));

    expect(requestedBitrates).toHaveLength(2);
    expect(requestedBitrates[1] / requestedBitrates[0]).toBeLessThan(0.65);
    expect(job.report!.missedTargetBytes).toBe(Math.round(job.sourceBytes * 0.4));
  });
});

describe('a library with a small local version of a cloud original', () => {
  it('field case: the job fails when 1024 px open in place of 4032 px', async () => {
    const sandbox = await openTestSandbox();
    const originalPath = await generatePhoto(
      createTemporaryPath('original.jpg'),
      drawPicture().resize(4032),
    );
    const assetId = await sandbox.importFile(originalPath, { isCloudOnly: true });
    const uri = await importUri(
      sandbox,
      await generatePhoto(createTemporaryPath('local.jpg'), drawPicture().resize(1024)),
    );
    const library = { ...sandbox.services.library, open: async () => ({ uri, workPath: null }) };

    const { job } = await runJob({ ...sandbox.services, library }, assetId);
    expect(job).toMatchObject({ state: 'failed', error: 'download-failed' });
  });
});
