import type { AssetDetails } from '@pare/contracts';

// A copy is named `<stem>_pare-<source hash><job hash>.<extension>`. The job hash finds a save that
// was interrupted, and the source hash links a copy to its original after a reinstall.
const TOKEN_MARKER = '_pare-';
const SOURCE_HASH_LENGTH = 4;
const JOB_HASH_LENGTH = 6;

/** Without vowels or digits, so that no word, date or counter reads as a token. */
const HASH_ALPHABET = 'bcdfghjklmnpqrstvwxz';

const COPY_NAME_PATTERN = new RegExp(
  `^((.*)${TOKEN_MARKER}[${HASH_ALPHABET}]{${SOURCE_HASH_LENGTH}})` +
    `[${HASH_ALPHABET}]{${JOB_HASH_LENGTH}}(?![a-z0-9])`,
);

/** At three UTF-8 bytes per UTF-16 unit, the whole name stays under the 255-byte limit. */
const MAX_STEM_LENGTH = 72;
const FALLBACK_STEM = 'media';

/** Control characters, bidirectional overrides and what FAT file systems reject. */
// eslint-disable-next-line no-control-regex
const UNSAFE_CHARACTERS = /[\u0000-\u001f\u007f\u2028-\u202e\u2066-\u2069"*/:<>?\\|]/g;

type SourceName = Pick<AssetDetails, 'id' | 'fileName'>;

/** 32-bit FNV-1a, written in `HASH_ALPHABET`. */
function hashText(text: string, length: number): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193) >>> 0;
  }
  let encoded = '';
  while (encoded.length < length) {
    encoded += HASH_ALPHABET[hash % HASH_ALPHABET.length];
    hash = Math.floor(hash / HASH_ALPHABET.length);
  }
  return encoded;
}

function getSafeStem(fileName: string): string {
  // A copy of a copy replaces the token, so that names do not grow.
  const stem = COPY_NAME_PATTERN.exec(fileName)?.[2] ?? fileName.replace(/\.[a-z0-9]{1,5}$/i, '');
  const safeStem = stem
    .replace(UNSAFE_CHARACTERS, '_')
    // Android's media scanner ignores a name that starts with a dot.
    .replace(/^[.\s]+/, '')
    .slice(0, MAX_STEM_LENGTH)
    .replace(/[\ud800-\udbff]$/, '');
  return safeStem || FALLBACK_STEM;
}

export function createCopyToken(sourceAssetId: string, jobId: string): string {
  return (
    TOKEN_MARKER + hashText(sourceAssetId, SOURCE_HASH_LENGTH) + hashText(jobId, JOB_HASH_LENGTH)
  );
}

export function createCopyFileName(
  sourceFileName: string,
  token: string,
  outputPath: string,
): string {
  return getSafeStem(sourceFileName) + token + outputPath.slice(outputPath.lastIndexOf('.'));
}

/** How the name of every copy of `source` begins. */
export function getCopyNamePrefix(source: SourceName): string {
  return getSafeStem(source.fileName) + TOKEN_MARKER + hashText(source.id, SOURCE_HASH_LENGTH);
}

/** The `getCopyNamePrefix` of this copy's source, or `null` if `fileName` is not a copy's. */
export function parseCopyNamePrefix(fileName: string): string | null {
  // The substring test spares the pattern for nearly every name in a large library.
  return fileName.includes(TOKEN_MARKER) ? (COPY_NAME_PATTERN.exec(fileName)?.[1] ?? null) : null;
}

export function isCopyFileName(fileName: string): boolean {
  return parseCopyNamePrefix(fileName) !== null;
}
