import { describe, expect, it } from 'vitest';
import {
  buildBox,
  buildSamsungTrailer,
  type BytePart,
  createPadding,
  encodeInt32,
  encodeInt8,
  joinBytes,
} from '../../../../../test/file-builders/bytes';
import { AV1_CONFIG, HEVC_CONFIG } from '../../../../../test/file-builders/codec-configs';
import { buildHeif } from '../../../../../test/file-builders/heif';
import { buildJpeg, buildXmpSegment, EMBEDDED_VIDEO } from '../../../../../test/file-builders/jpeg';
import {
  buildMovieBox,
  buildMp4,
  buildVideoEntry,
  FILE_TYPE_BOX,
} from '../../../../../test/file-builders/mp4';
import { buildElement, buildWebm } from '../../../../../test/file-builders/webm';
import { inspectBytes, inspectImageBytes } from './builders/sources';

const SPHERICAL_UUID = Buffer.from('ffcc8263f8554a938814587a02521fdd', 'hex');
const HDR10_PLUS_MESSAGE = Buffer.from('b5003c00010401', 'hex');
const OTHER_MESSAGE = Buffer.from('b5003144544731', 'hex');

const buildXmpJpeg = (xmp: string) => buildJpeg(buildXmpSegment(xmp));

async function listFlags(...parts: BytePart[]) {
  const entries = Object.entries(await inspectBytes(parts));
  return entries.filter(([, value]) => value === true).map(([name]) => name);
}

function buildClip(entryBox: BytePart, firstSample: BytePart = []) {
  const movieBox = buildMovieBox({ tracks: [{ sampleEntry: buildVideoEntry('hvc1', entryBox) }] });
  return [FILE_TYPE_BOX, buildBox('mdat', firstSample, createPadding(600)), movieBox];
}

function buildUserDataSei(message: Uint8Array) {
  const unit = joinBytes(encodeInt8(0x4e, 1, 4, message.length), message, encodeInt8(0x80));
  return [encodeInt32(unit.length), unit];
}

function buildSphericalClip(xml: string) {
  return buildMp4({ tracks: [{ trackBoxes: buildBox('uuid', SPHERICAL_UUID, xml) }] });
}

describe('what a photo holds beside its picture', () => {
  it.each([
    [
      'a GPano projection',
      ['isSpherical'],
      buildXmpJpeg('<d GPano:ProjectionType="equirectangular"/>'),
    ],
    [
      'a GPano extent alone',
      ['isSpherical'],
      buildXmpJpeg('<d GPano:FullPanoWidthPixels="8000"/>'),
    ],
    [
      'a panorama that asks to be shown flat',
      [],
      buildXmpJpeg('<d GPano:ProjectionType="cylindrical" GPano:UsePanoramaViewer="False"/>'),
    ],
    ['sound in the XMP', ['hasSoundClip'], buildXmpJpeg('<d GAudio:Data="AAAA"/>')],
    ['an appended WAV file', ['hasSoundClip'], [buildJpeg(), 'RIFF\0\0\0\0WAVEfmt ']],
    ['an appended AMR file', ['hasSoundClip'], [buildJpeg(), '#!AMR-WB\n']],
    [
      'a sound item in a container',
      ['hasSoundClip'],
      [buildXmpJpeg('<d I:Mime="audio/mp4"/>'), 'item'],
    ],
    ['XMP that announces sound that is gone', [], buildXmpJpeg('<d I:Mime="audio/mp4"/>')],
  ])('reads %s as %j', async (_, flags, parts) => {
    expect(await listFlags(parts)).toEqual(flags);
  });

  describe.each([
    ['JPEG', (trailer: BytePart) => [buildJpeg(), trailer]],
    ['HEIC', (trailer: BytePart) => [buildHeif(), buildBox('sefd', trailer)]],
  ])('in the Samsung trailer of a %s', (_, appendTrailer) => {
    it.each([
      ['SoundShot_000', ['hasSoundClip'], 0x0100],
      ['FlipPhoto_002', ['hasExtraImages'], 0x0a20],
      ['SingeShot_DepthMap_1', ['hasDepth'], 0x0b41],
      ['PhotoEditor_Re_Edit_Data', ['hasEditHistory'], 0x0ba1],
      ['Image_UTC_Data', [], 0x0a01],
    ])('reads %s as %j', async (name, flags, type) => {
      expect(await listFlags(appendTrailer(buildSamsungTrailer(type, name, 'data')))).toEqual(
        flags,
      );
    });

    it('measures a video in a block of any type', async () => {
      const trailer = buildSamsungTrailer(0x0201, 'Interactive_Panorama_000', EMBEDDED_VIDEO);
      const info = await inspectImageBytes(appendTrailer(trailer));
      expect(info.embeddedVideoBytes).toBe(EMBEDDED_VIDEO.length);
    });
  });
});

describe('what a video holds beside its picture and sound', () => {
  const chapterReference = buildBox('tref', buildBox('chap', encodeInt32(2)));

  it.each([
    ['an sv3d box', ['isSpherical'], buildClip(buildBox('sv3d'))],
    ['spherical XML', ['isSpherical'], buildSphericalClip('<G:StereoMode>mono</G:StereoMode>')],
    [
      'stereoscopic spherical XML',
      ['isSpatial', 'isSpherical'],
      buildSphericalClip('<G:StereoMode>top-bottom</G:StereoMode>'),
    ],
    [
      'a WebM projection',
      ['isSpherical'],
      buildWebm({ videoElements: buildElement('7670', buildElement('7671', encodeInt8(1))) }),
    ],
    [
      'HDR10+ before other HEVC user data',
      ['hasHdr10Plus'],
      buildClip(HEVC_CONFIG, [HDR10_PLUS_MESSAGE, OTHER_MESSAGE].map(buildUserDataSei)),
    ],
    ['other HEVC user data', [], buildClip(HEVC_CONFIG, buildUserDataSei(OTHER_MESSAGE))],
    [
      'HDR10+ in AV1',
      ['hasHdr10Plus'],
      buildClip(AV1_CONFIG, [encodeInt8(0x2a, 8, 4), HDR10_PLUS_MESSAGE]),
    ],
    ['Apple Log', ['hasLogTransfer'], buildClip(buildBox('logs', 'com.apple.rec2020.apple-log'))],
    ['a subtitle track', ['hasSubtitles'], buildMp4({ tracks: [{}, { handler: 'sbtl' }] })],
    [
      'a chapter track',
      [],
      buildMp4({ tracks: [{ trackBoxes: chapterReference }, { handler: 'text' }] }),
    ],
    ['a metadata track', [], buildMp4({ tracks: [{}, { handler: 'meta' }] })],
    [
      "Samsung's edit record",
      ['hasEditHistory'],
      [buildMp4(), buildBox('sefd', buildSamsungTrailer(0x0ba1, 'VideoEditor_Re_Edit_Data', '{}'))],
    ],
  ])('reads %s as %j', async (_, flags, parts) => {
    expect(await listFlags(parts)).toEqual(flags);
  });
});
