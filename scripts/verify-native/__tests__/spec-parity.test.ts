import { describe, expect, it } from 'vitest';
import { findMissingMethods, parseHybridObjects } from '../spec-parity';

const METHODS = parseHybridObjects(`
  export interface Reader extends HybridObject<{ ios: 'swift' }> {
    readRange(uri: string, offset: number): Promise<ArrayBuffer>;
  }
`).get('Reader');

describe('findMissingMethods', () => {
  it.each([
    'func readRange(uri: String, offset: Double) -> Promise<ArrayBuffer> {',
    'override fun readRange(\n  uri: String,\n  offset: Double\n): Promise<ArrayBuffer> =',
  ])('accepts %j', (classSource) => {
    expect(findMissingMethods(METHODS, classSource)).toEqual([]);
  });

  it.each([
    'func readRange(uri: String) -> Promise<ArrayBuffer> {',
    'func readRange(offset: Double, uri: String) -> Promise<ArrayBuffer> {',
    'func readRange(uri: String, offset: Double, length: Double) -> Promise<ArrayBuffer> {',
    '// func readRange(uri: String, offset: Double) -> Promise<ArrayBuffer> {',
    'fun readRange(uri: String, offset: Double): Promise<ArrayBuffer> =',
  ])('reports %j', (classSource) => {
    expect(findMissingMethods(METHODS, classSource)).toMatchObject([{ name: 'readRange' }]);
  });
});
