import { type ErrorCode, getErrorCode, getErrorMessage } from '@pare/contracts';

export const SIDES = ['original', 'copy'] as const;
export type Side = (typeof SIDES)[number];
export type Pair<Value> = Record<Side, Value>;

export const VIEW_MODES = [...SIDES, 'split', 'wipe'] as const;
export type ViewMode = (typeof VIEW_MODES)[number];

/** Tells which of the two files could not be opened or decoded. */
export class SideError extends Error {
  readonly side: Side;
  readonly code: ErrorCode;

  constructor(side: Side, cause: unknown) {
    super(getErrorMessage(cause), { cause });
    this.side = side;
    this.code = getErrorCode(cause);
  }
}

export function mapSides<Value>(getValue: (side: Side) => Value): Pair<Value> {
  return { original: getValue('original'), copy: getValue('copy') };
}

export function attributeFailure<Value>(side: Side, promise: Promise<Value>): Promise<Value> {
  return promise.catch((error: unknown) => {
    throw new SideError(side, error);
  });
}

/** Loads both sides concurrently. Rejects with a `SideError`. */
export async function loadPair<Value>(
  loadSide: (side: Side) => Promise<Value>,
): Promise<Pair<Value>> {
  const [original, copy] = await Promise.all(
    SIDES.map((side) => attributeFailure(side, loadSide(side))),
  );
  return { original, copy };
}
