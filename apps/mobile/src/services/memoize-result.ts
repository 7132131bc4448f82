/** Calls `load` on first use, and again only after it has rejected. */
export function memoizeResult<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let result: Promise<Value> | null = null;
  return () => {
    result ??= load().catch((error: unknown) => {
      result = null;
      throw error;
    });
    return result;
  };
}
