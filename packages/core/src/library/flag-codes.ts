import type { AssetFlags, TriState } from '@pare/contracts';

const TRI_STATE_BY_INITIAL: Record<string, TriState> = { y: 'yes', n: 'no', u: 'unknown' };

export const FLAG_CODE_PATTERN = /^[ynu]{6}$/;

const flagsByCode = new Map<string, AssetFlags>();

/** The initial of each flag's value, such as `nnnnyu`. */
export function encodeFlags(flags: AssetFlags): string {
  const { isRaw, isSlowMotion, isSpatial, isAnimated, isHdr, hasGainMap } = flags;
  return isRaw[0] + isSlowMotion[0] + isSpatial[0] + isAnimated[0] + isHdr[0] + hasGainMap[0];
}

/** Returns one shared object per code: a library has few distinct combinations. */
export function decodeFlags(code: string): AssetFlags {
  let flags = flagsByCode.get(code);
  if (!flags) {
    const [isRaw, isSlowMotion, isSpatial, isAnimated, isHdr, hasGainMap] = [...code].map(
      (initial) => TRI_STATE_BY_INITIAL[initial],
    );
    flags = { isRaw, isSlowMotion, isSpatial, isAnimated, isHdr, hasGainMap };
    flagsByCode.set(code, flags);
  }
  return flags;
}
