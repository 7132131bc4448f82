import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';
import { findMediaTools, type MediaTools } from '../services/tools/media-tools';
import { ensureCachedDirectory } from './cached-directory';
import { SAMPLE_DAYS } from './sample-days';
import type { Sample, SampleFile } from './sample-types';
import { SAMPLE_WRITERS } from './writers';
import { getPairedVideoPath } from './writers/live-photo';

const TIMESTAMP_FILE_NAME = 'generated-at.txt';
const NEWEST_FILE_NUMBER = 4102;
const MS_PER_DAY = 24 * 60 * 60_000;
const CAPTURE_INTERVAL_MS = 4 * 60_000;

/**
 * Generates the sample library unless `cacheDirectory` holds it already. The samples come newest
 * first, and their dates count back from the time of generation.
 */
export async function ensureSampleFiles(cacheDirectory: string): Promise<SampleFile[]> {
  const tools = await findMediaTools();
  const cacheInputs = JSON.stringify([SAMPLE_DAYS, SAMPLE_WRITERS, tools]);
  const cacheKey = createHash('sha256').update(cacheInputs).digest('hex').slice(0, 12);
  const directory = path.resolve(cacheDirectory, cacheKey);
  await ensureCachedDirectory(directory, (stagingDirectory) =>
    generateSamples(stagingDirectory, tools),
  );
  const generatedAt = await readFile(path.join(directory, TIMESTAMP_FILE_NAME), 'utf8');
  return listSamples(directory, Date.parse(generatedAt), tools).map(toSampleFile);
}

async function generateSamples(directory: string, tools: MediaTools): Promise<void> {
  const generatedAt = new Date().toUTCString();
  const samples = listSamples(directory, Date.parse(generatedAt), tools);
  // Photos mostly occupy this thread and videos mostly FFmpeg, so two queues keep both busy.
  const photoQueue = pLimit(2);
  const videoQueue = pLimit(availableParallelism());
  await Promise.all(
    samples.map((sample) => {
      const writer = SAMPLE_WRITERS[sample.format];
      const enqueue = writer.extension === 'MOV' ? videoQueue : photoQueue;
      return enqueue(() => writer.writeFile(sample));
    }),
  );
  await writeFile(path.join(directory, TIMESTAMP_FILE_NAME), generatedAt);
}

function listSamples(directory: string, generatedAtMs: number, tools: MediaTools): Sample[] {
  return SAMPLE_DAYS.flatMap(({ daysAgo, samples, ...attributes }) =>
    samples.flatMap((definition, index) => {
      const { extension, defaultSize, requiredCapability } = SAMPLE_WRITERS[definition.format];
      if (requiredCapability && !tools[requiredCapability]) return [];
      const fileNumber = NEWEST_FILE_NUMBER - daysAgo * 7 - index;
      return {
        size: defaultSize,
        ...definition,
        ...attributes,
        filePath: path.join(directory, `IMG_${fileNumber}.${extension}`),
        capturedAtMs: generatedAtMs - daysAgo * MS_PER_DAY - index * CAPTURE_INTERVAL_MS,
      };
    }),
  );
}

function toSampleFile(sample: Sample): SampleFile {
  const { filePath, capturedAtMs, albumTitles, isFavorite, isCloudOnly, isSlowMotion } = sample;
  const pairedVideoPath = sample.format === 'live-photo' ? getPairedVideoPath(sample) : undefined;
  return {
    filePath,
    options: { capturedAtMs, albumTitles, isFavorite, isCloudOnly, isSlowMotion, pairedVideoPath },
  };
}
