import { copyFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import { describe, expect, it } from 'vitest';
import {
  createTemporaryDirectory,
  createTemporaryPath,
  drawPicture,
  generatePhoto,
  generateVideo,
} from '../../../test/support';
import { parseBatchOptions } from '../batch-options';
import { runBatch } from '../run-batch';

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../../..');

function runCommand(commandArguments: string[], cwd = createTemporaryDirectory()) {
  const npmArguments = ['--prefix', REPOSITORY_DIRECTORY, 'run', '-s', 'batch', '--'];
  return execa('npm', [...npmArguments, ...commandArguments], { cwd, reject: false });
}

function runInProcess(commandArguments: string[], outputDirectory = createTemporaryDirectory()) {
  return runBatch(parseBatchOptions(['--out', outputDirectory, ...commandArguments]));
}

describe('npm run batch', () => {
  it('prints one JSON line an asset in the given order, and exits 0 despite a failure', async () => {
    const directory = createTemporaryDirectory();
    const videoPath = await generateVideo(path.join(directory, 'clip.mp4'));

    const { stdout, exitCode } = await runCommand(
      ['--out', 'out', 'gone.jpg', 'clip.mp4'],
      directory,
    );

    const results = stdout.split('\n').map((line) => JSON.parse(line));
    expect(exitCode).toBe(0);
    expect(results).toEqual([
      expect.objectContaining({ source: 'gone.jpg', state: 'failed', error: 'File not found' }),
      {
        source: 'clip.mp4',
        mediaKind: 'video',
        state: 'saved',
        skipReason: null,
        error: null,
        sourceBytes: (await stat(videoPath)).size,
        outputBytes: (await stat(results[1].output)).size,
        output: expect.stringMatching(/^\/.*\/out\/.*\/clip_[^/]+\.mp4$/),
        noSaving: false,
        losses: [],
      },
    ]);
  });

  it('exits 1 with one line on stderr for invalid settings', async () => {
    const result = await runCommand(['--out', 'out', '--settings', '{"fps":30}', 'a.jpg']);
    expect(result).toMatchObject({
      exitCode: 1,
      stdout: '',
      stderr: '--settings has the unknown field "fps"',
    });
  });
});

describe('runBatch', () => {
  it('takes a still and a .mov with one stem as one Live Photo', async () => {
    const directory = createTemporaryDirectory();
    const videoPath = await generateVideo(path.join(directory, 'IMG_1.MOV'));
    const stillPath = await generatePhoto(path.join(directory, 'IMG_1.jpg'));
    expect(await runInProcess([videoPath, stillPath])).toMatchObject([
      { source: stillPath, mediaKind: 'live', state: 'saved', losses: ['motion'] },
    ]);
  });

  it('judges each file but encodes none under --plan-only', async () => {
    const photoPath = await generatePhoto(createTemporaryPath('photo.jpg'));
    const smallPath = await generateVideo(createTemporaryPath('small.mp4'), {
      videoBitsPerSec: 50_000,
    });
    const emptyPath = createTemporaryPath('empty.jpg');
    await writeFile(emptyPath, '');
    expect(await runInProcess(['--plan-only', photoPath, smallPath, emptyPath])).toMatchObject([
      { state: 'queued', output: null },
      { state: 'skipped', skipReason: 'already-smaller' },
      { state: 'failed', error: expect.stringMatching(/empty/i) },
    ]);
  });

  it.each([[[]], [['--plan-only']]])("names a photo sphere's loss, given %j", async (options) => {
    const xmp = '<rdf:Description GPano:ProjectionType="equirectangular"/>';
    const sourcePath = await generatePhoto(
      createTemporaryPath('sphere.jpg'),
      drawPicture().withXmp(xmp),
    );
    expect(await runInProcess([...options, sourcePath])).toMatchObject([
      { losses: ['spherical-view'] },
    ]);
  });

  it('saves a copy that is no smaller, and flags it', async () => {
    const sourcePath = await generatePhoto(createTemporaryPath('compact.avif'));
    const settings = '{"photoFormat":"jpeg","photoQuality":1}';
    expect(await runInProcess(['--settings', settings, sourcePath])).toMatchObject([
      { state: 'saved', noSaving: true },
    ]);
  });

  it('reports a directory on its own line', async () => {
    expect(await runInProcess([createTemporaryDirectory()])).toMatchObject([
      { state: 'failed', error: expect.stringContaining('directory') },
    ]);
  });

  it('makes two copies of a file that is given twice', async () => {
    const photoPath = await generatePhoto(createTemporaryPath('photo.jpg'));
    const results = await runInProcess([photoPath, photoPath]);
    expect(results).toMatchObject([{ state: 'saved' }, { state: 'saved' }]);
    expect(results[0].output).not.toBe(results[1].output);
  });

  it("keeps an earlier run's copy when the directory is reused", async () => {
    const photoPath = await generatePhoto(createTemporaryPath('photo.jpg'));
    const outputDirectory = createTemporaryDirectory();
    const [first] = await runInProcess([photoPath], outputDirectory);
    const [second] = await runInProcess([photoPath], outputDirectory);
    expect(second.state).toBe('saved');
    expect((await stat(first.output!)).size).toBe(first.outputBytes);
  });

  it.each([
    { extension: 'mp4', generateFile: generateVideo },
    { extension: 'heic', generateFile: generatePhoto },
  ])('treats the name of a .$extension file as text', async ({ extension, generateFile }) => {
    const sourcePath = await generateFile(createTemporaryPath(`source.${extension}`));
    const stems = [`-i concat:%03d 'a' "b" $HOME 🌄[1]`, 'x'.repeat(254 - extension.length)];
    const filePaths = stems.map((stem) => createTemporaryPath(`${stem}.${extension}`));
    await Promise.all(filePaths.map((filePath) => copyFile(sourcePath, filePath)));
    expect(await runInProcess(filePaths)).toMatchObject([{ state: 'saved' }, { state: 'saved' }]);
  });
});
