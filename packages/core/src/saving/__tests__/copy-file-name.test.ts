import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  createCopyFileName,
  createCopyToken,
  getCopyNamePrefix,
  isCopyFileName,
  parseCopyNamePrefix,
} from '../copy-file-name';

const TOKEN = createCopyToken('asset-1', 'job-1');

function getCopyName(sourceFileName: string) {
  return createCopyFileName(sourceFileName, TOKEN, 'run-1.heic');
}

test.each([
  ['IMG_0001.JPG', 'IMG_0001'],
  ['Café 2019.05.04 海.png', 'Café 2019.05.04 海'],
  ['no extension', 'no extension'],
  ['../../etc/passwd.jpg', '_.._etc_passwd'],
  ['a:b*c?"d"\n.jpg', 'a_b_c__d__'],
  ['.pending-123-IMG.jpg', 'pending-123-IMG'],
  ['photo\u202egpj.png', 'photo_gpj'],
  ['.jpg', 'media'],
  [`IMG_0001${createCopyToken('asset-0', 'job-0')}.heic`, 'IMG_0001'],
])('the copy of %j has the stem %j', (sourceFileName, stem) => {
  expect(getCopyName(sourceFileName)).toBe(`${stem}${TOKEN}.heic`);
});

test('any source name gives a well-formed name of at most 255 bytes that leads back to it', () => {
  const nameArbitrary = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
    fc.string({ unit: 'binary-ascii' }),
    fc.constant('海'.repeat(200)),
  );
  fc.assert(
    fc.property(nameArbitrary, (fileName) => {
      const copyName = getCopyName(fileName);
      expect(Buffer.byteLength(copyName)).toBeLessThanOrEqual(255);
      expect(copyName.isWellFormed()).toBe(true);
      expect(parseCopyNamePrefix(copyName)).toBe(getCopyNamePrefix({ id: 'asset-1', fileName }));
    }),
    { seed: 1 },
  );
});

test('a copy is still known after the system has numbered its name', () => {
  expect(isCopyFileName(`IMG_0001${TOKEN} (1).heic`)).toBe(true);
});

test.each([
  'IMG_0001.JPG',
  'compare-bcdfghjklm.jpg',
  'ambroise_pare-2019050410.jpg',
  'ambroise_pare-exhibition.jpg',
  'scan_pare-bcdfghjklmn.jpg',
])('%s is not a copy', (fileName) => {
  expect(isCopyFileName(fileName)).toBe(false);
});

test('two jobs of one source have different tokens', () => {
  expect(createCopyToken('asset-1', 'job-2')).not.toBe(TOKEN);
});
