import { describe, expect, it } from 'vitest';
import { findMissingGlobals } from '../hermes-globals';

function findNames(...moduleBodies: string[]) {
  const bundle = moduleBodies.map((body) => `__d(function () { ${body} });`).join('\n');
  return findMissingGlobals(bundle).map(({ name }) => name);
}

describe('findMissingGlobals', () => {
  it.each(['TextDecoder', 'crypto', 'structuredClone', 'FinalizationRegistry'])(
    'finds %s',
    (name) => {
      expect(findNames(`const value = ${name};`)).toEqual([name]);
    },
  );

  it('accepts the globals of Hermes and React Native', () => {
    expect(findNames('new Map(); new AbortController(); setTimeout(() => {});')).toEqual([]);
  });

  it('accepts a use in a module that tests for the global', () => {
    expect(findNames("if (typeof crypto !== 'undefined') crypto.randomUUID();")).toEqual([]);
  });

  it("does not apply one module's test to another", () => {
    expect(findNames('typeof crypto;', 'crypto.randomUUID();')).toEqual(['crypto']);
  });

  it('throws for a bundle that does not parse', () => {
    expect(() => findNames('const = 1;')).toThrow('Parsing error');
  });
});
