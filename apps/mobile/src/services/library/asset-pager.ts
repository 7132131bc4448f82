import { type MediaLibrary, PareError } from '@pare/contracts';
import type { NativeLibraries } from '../native-libraries';
import { convertNodes, INCLUDED_FIELDS, type PhotoNode } from './listed-assets';

// camera-roll's cursor is an offset on Android and an asset on iOS. After a deletion between two
// pages, the former skips assets and the latter ends the listing early; an insertion repeats assets.
// So pages overlap: one that shares no asset with those before it restarts from the top.
const OVERLAP_COUNT = 16;

interface Listing {
  listedIds: Set<string>;
  /** camera-roll's cursor. `undefined` is the top of the library. */
  after: string | undefined;
}

export function createAssetPager(libraries: NativeLibraries): MediaLibrary['listAssets'] {
  const { cameraRoll, platform } = libraries;
  const listingsByCursor = new Map<string, Listing>();
  let cursorCount = 0;

  function takeListing(cursor: string | null): Listing {
    if (cursor === null) return { listedIds: new Set(), after: undefined };
    const listing = listingsByCursor.get(cursor);
    if (!listing) throw new PareError('unexpected', `cursor ${cursor} is unknown or already used`);
    listingsByCursor.delete(cursor);
    return listing;
  }

  function createCursor(listing: Listing): string {
    const cursor = String(++cursorCount);
    listingsByCursor.set(cursor, listing);
    return cursor;
  }

  /** camera-roll's cursor for the position `count` assets into a page. */
  function advanceCursor(after: string | undefined, nodes: PhotoNode[], count: number): string {
    return platform.os === 'ios' ? nodes[count - 1].image.uri : String(Number(after ?? 0) + count);
  }

  return async (cursor, limit) => {
    const { listedIds, after } = takeListing(cursor);
    const page = await cameraRoll.getPhotos({
      first: limit + OVERLAP_COUNT,
      after,
      assetType: 'All',
      include: INCLUDED_FIELDS[platform.os],
    });
    const nodes = page.edges.map((edge) => edge.node);
    const newNodes = nodes.filter((node) => !listedIds.has(node.id));
    newNodes.forEach((node) => listedIds.add(node.id));
    const assets = await convertNodes(libraries, newNodes);

    const hasGap = after !== undefined && newNodes.length === nodes.length;
    if (!hasGap && !page.page_info.has_next_page) return { assets, nextCursor: null };
    const nextAfter = hasGap ? undefined : advanceCursor(after, nodes, limit);
    return { assets, nextCursor: createCursor({ listedIds, after: nextAfter }) };
  };
}
