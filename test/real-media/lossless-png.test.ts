import sharp from 'sharp';
import { expect, it } from 'vitest';

import { compressFile, createTemporaryPath, runFfmpeg } from '../support';

const decodeWithFfmpeg = async (filePath: string) =>
  Buffer.from(await runFfmpeg(['-i', filePath, '-pix_fmt', 'rgba64be', '-f', 'rawvideo', '-']));

/** Alpha rises from left to right, and the fully transparent left part still has color. */
async function generateTransparentPng(pixelFormat: string) {
  const filePath = createTemporaryPath('transparent.png');
  const picture = "testsrc2=size=200x120,format=rgba,geq=r='r(X,Y)':g=X:b=Y:a='clip(2*X-80,0,255)'";
  const outputArguments = ['-frames:v', '1', '-pix_fmt', pixelFormat, '-compression_level', '1'];
  await runFfmpeg(['-f', 'lavfi', '-i', picture, ...outputArguments, filePath]);
  return filePath;
}

it.each(['rgba', 'rgba64be'])(
  'acceptance check 5: a lossless %s PNG keeps its dimensions, alpha and pixels',
  async (pixelFormat) => {
    const sourcePath = await generateTransparentPng(pixelFormat);

    const { job, outputPath } = await compressFile(sourcePath, { pngLossless: true });

    expect(await sharp(outputPath).metadata()).toMatchObject({
      format: 'png',
      width: 200,
      height: 120,
      hasAlpha: true,
    });
    expect((await decodeWithFfmpeg(outputPath)).equals(await decodeWithFfmpeg(sourcePath))).toBe(
      true,
    );
    expect(job.outputBytes).toBeLessThan(job.sourceBytes);
  },
);
