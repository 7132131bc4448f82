import { readFileSync } from 'node:fs';
import { ERROR_CODES, PareError } from '@pare/contracts';
import { describe, expect, it } from 'vitest';
import { parseNativeError } from '../native-error';

describe('parseNativeError', () => {
  it('reads the code and detail of a Swift error', () => {
    const error = parseNativeError(new Error('[pare:needs-internet] PHPhotosErrorDomain 3164'));
    expect(error).toMatchObject({ code: 'needs-internet', message: 'PHPhotosErrorDomain 3164' });
  });

  it('drops the class name and stack trace of a Kotlin error', () => {
    const message =
      'com.margelo.nitro.paremedia.MediaError: [pare:file-missing] path names no file\n' +
      '\tat com.margelo.nitro.paremedia.FileAccessKt.writeFileRange(FileAccess.kt:30)';
    expect(parseNativeError(new Error(message))).toMatchObject({
      code: 'file-missing',
      message: 'path names no file',
    });
  });

  it.each(['Cannot convert undefined to a number', '[pare:no-such-code] detail'])(
    'treats "%s" as unexpected',
    (message) => {
      expect(parseNativeError(new Error(message)).code).toBe('unexpected');
    },
  );

  it('passes a PareError through', () => {
    const error = new PareError('cancelled', 'The operation was cancelled');
    expect(parseNativeError(error)).toBe(error);
  });

  it.each([
    ['ios/MediaError.swift', /case \w+ = "(.+)"/g],
    ['android/src/main/java/com/margelo/nitro/paremedia/MediaError.kt', /[A-Z_]+\("(.+)"\)/g],
  ])('knows every code declared in %s', (path, pattern) => {
    const source = readFileSync(new URL(`../../${path}`, import.meta.url), 'utf8');
    const codes = [...source.matchAll(pattern)].map((match) => match[1]);
    expect(codes).toContain('cancelled');
    expect(ERROR_CODES).toEqual(expect.arrayContaining(codes));
  });
});
