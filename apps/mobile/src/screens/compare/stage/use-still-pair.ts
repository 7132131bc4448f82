import type { PixelSize } from '@pare/contracts';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { renderStill } from '../media/resources';
import { mapSides, type Pair } from '../sides';
import { createStillPairStore, type StillPairState } from './still-pair-store';
import {
  getVisibleRegion,
  type PaneLayout,
  type Zoom,
} from '../../../components/zoom/zoom-geometry';

export interface StillSource {
  uris: Pair<string>;
  fileSizes: Pair<PixelSize>;
  layout: PaneLayout;
  /** `null` for a photo. */
  timeSec: number | null;
  onError: (error: unknown) => void;
}

interface StillPairStatus extends StillPairState {
  isLoading: boolean;
}

/** Stills of what both panes show at `zoom`. `null` releases them. */
export function useStillPair(
  { uris, fileSizes, layout, timeSec, onError }: StillSource,
  zoom: Zoom | null,
): StillPairStatus {
  const [store] = useState(() => createStillPairStore(renderStill, onError));
  const state = useStore(store);
  const { requestPair, clearPairs } = state;
  const requests = useMemo(
    () =>
      zoom &&
      mapSides((side) => ({
        uri: uris[side],
        timeSec,
        ...getVisibleRegion(zoom, layout, fileSizes[side]),
      })),
    [fileSizes, layout, timeSec, uris, zoom],
  );

  useEffect(() => {
    if (requests === null) {
      clearPairs();
    } else {
      requestPair(requests);
    }
  }, [clearPairs, requestPair, requests]);
  useEffect(() => clearPairs, [clearPairs]);

  return { ...state, isLoading: requests !== null && state.visiblePair?.requests !== requests };
}
