import { PareError } from '@pare/contracts';
import { describe, expect, it } from 'vitest';
import { getAssetFlags, inspectMedia } from '..';
import { buildBox, encodeInt32, joinBytes } from '../../../../../test/file-builders/bytes';
import { buildColorBox, buildHeif } from '../../../../../test/file-builders/heif';
import { buildJpeg } from '../../../../../test/file-builders/jpeg';
import { buildMp4, buildVideoEntry } from '../../../../../test/file-builders/mp4';
import { buildTiff, TAG } from '../../../../../test/file-builders/tiff';
import { createRecordingSource, inspectBytes } from './builders/sources';

describe('inspectMedia', () => {
  it('rejects an empty file', async () => {
    await expect(inspectBytes('')).rejects.toMatchObject({ code: 'empty-file' });
  });

  it('reports a web page saved under a media name as unrecognized', async () => {
    expect(await inspectBytes('<html>Not found</html>')).toEqual({
      type: 'unrecognized',
      bytes: 22,
    });
  });

  it('passes on the failure of a read for an optional structure', async () => {
    const source = createRecordingSource(buildHeif([{ data: new Uint8Array(200_000) }]), 16);
    const read = (offset: number, length: number) =>
      offset === 0
        ? source.read(offset, length)
        : Promise.reject(new PareError('file-missing', 'Removed'));
    await expect(inspectMedia({ ...source, read })).rejects.toMatchObject({ code: 'file-missing' });
  });

  it.each([
    ['CR2', joinBytes('II*\0\x10\0\0\0CR\x02\0')],
    ['CR3', buildBox('ftyp', 'crx ', encodeInt32(1), 'crx isom')],
    ['CRW', joinBytes('II\x1a\0\0\0HEAPCCDR')],
    ['RAF', joinBytes('FUJIFILMCCD-RAW ', buildJpeg())],
    ['ORF', joinBytes('IIRO\x08\0\0\0')],
    ['RW2', joinBytes('IIU\0\x18\0\0\0')],
    ['MRW', joinBytes('\0MRM\0\0\0\0')],
    ['X3F', joinBytes('FOVb\0\0\0\0')],
    ['IIQ', joinBytes('II*\0\0\0\0\x01IIIICwaR')],
    ['DNG', buildTiff({ [TAG.dngVersion]: Uint8Array.of(1, 6, 0, 0) })],
    ['PEF', buildTiff({ [TAG.compression]: 65535 })],
    ['NEF or ARW', buildTiff({ [TAG.make]: 'Acme', [TAG.subDirectories]: 9_000_000 })],
    ['TIFF/EP', buildTiff({ [TAG.subDirectories]: { [TAG.photometric]: 32803 } })],
  ])('recognises %s as RAW by its header alone', async (_, bytes) => {
    expect((await inspectBytes(bytes)).type).toBe('raw');
  });
});

describe('getAssetFlags', () => {
  it('does not count a gain map as HDR', async () => {
    const info = await inspectBytes(buildHeif([{}, { type: 'tmap' }]));
    expect(getAssetFlags(info)).toMatchObject({ hasGainMap: 'yes', isHdr: 'no', isRaw: 'no' });
  });

  it('flags an HLG video as HDR', async () => {
    const sampleEntry = buildVideoEntry('hvc1', buildColorBox(9, 18, 9));
    const info = await inspectBytes(buildMp4({ tracks: [{ sampleEntry }] }));
    expect(getAssetFlags(info)).toMatchObject({ isHdr: 'yes', isSlowMotion: 'no' });
  });

  it('flags RAW', () => {
    expect(getAssetFlags({ type: 'raw', bytes: 1 }).isRaw).toBe('yes');
  });
});
