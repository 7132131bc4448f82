import { symlink } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import { afterEach, expect, it, vi } from 'vitest';
import { createTemporaryDirectory, openTestSandbox } from '../../../test/support';
import { findMediaTools } from '../tools/media-tools';

afterEach(() => {
  vi.unstubAllEnvs();
});

it('rejects with one line that names FFmpeg when it is not on PATH', async () => {
  vi.stubEnv('PATH', createTemporaryDirectory());
  await expect(findMediaTools()).rejects.toThrow(/^FFmpeg was not found[^\n]*$/);
});

it("acts as a phone without HEIC when libheif's tools are not on PATH", async () => {
  const programDirectory = createTemporaryDirectory();
  const { stdout: ffmpegPath } = await execa('which', ['ffmpeg']);
  await symlink(ffmpegPath, path.join(programDirectory, 'ffmpeg'));
  vi.stubEnv('PATH', programDirectory);

  const capabilities = await (await openTestSandbox()).services.encoder.getCapabilities();

  expect(capabilities.photoFormats).toEqual(['jpeg']);
  expect(capabilities.decodableImageFormats).not.toContain('heic');
});
