/** Runs `load` once and shares its promise. After a rejection, the next call runs it again. */
export function memoizeLoad(load: () => Promise<void>): () => Promise<void> {
  let promise: Promise<void> | null = null;
  return () => {
    promise ??= load().catch((error: unknown) => {
      promise = null;
      throw error;
    });
    return promise;
  };
}
