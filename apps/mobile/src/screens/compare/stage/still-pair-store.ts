import type { RenderedStill, StillRequest } from '@pare/contracts';
import { createStore, type StoreApi } from 'zustand';
import { loadPair, type Pair, SIDES } from '../sides';

export interface StillPair {
  requests: Pair<StillRequest>;
  stills: Pair<RenderedStill>;
  /** Aborting it releases both stills. */
  controller: AbortController;
}

export interface StillPairState {
  visiblePair: StillPair | null;
  /** Mounted but transparent. It replaces `visiblePair` once both of its images have loaded. */
  pendingPair: StillPair | null;
  /** Renders one pair at a time, and drops a request that a later one has replaced. */
  requestPair(requests: Pair<StillRequest>): void;
  markLoaded(uri: string): void;
  clearPairs(): void;
}

/** Double-buffers the stills of both sides, so that neither side is ever sharper than the other. */
export function createStillPairStore(
  renderStill: (request: StillRequest, signal: AbortSignal) => Promise<RenderedStill>,
  onError: (error: unknown) => void,
): StoreApi<StillPairState> {
  let latestRequests: Pair<StillRequest> | null = null;
  let lastRender = Promise.resolve();
  const loadedUris = new Set<string>();

  return createStore<StillPairState>((setState, getState) => {
    async function renderPair(requests: Pair<StillRequest>): Promise<void> {
      if (requests !== latestRequests) {
        return;
      }
      const controller = new AbortController();
      try {
        const stills = await loadPair((side) => renderStill(requests[side], controller.signal));
        if (requests !== latestRequests) {
          controller.abort();
          return;
        }
        getState().pendingPair?.controller.abort();
        loadedUris.clear();
        setState({ pendingPair: { requests, stills, controller } });
      } catch (error) {
        controller.abort();
        if (requests === latestRequests) {
          onError(error);
        }
      }
    }

    return {
      visiblePair: null,
      pendingPair: null,
      requestPair(requests) {
        latestRequests = requests;
        lastRender = lastRender.then(() => renderPair(requests));
      },
      markLoaded(uri) {
        loadedUris.add(uri);
        const { visiblePair, pendingPair } = getState();
        if (pendingPair && SIDES.every((side) => loadedUris.has(pendingPair.stills[side].uri))) {
          setState({ visiblePair: pendingPair, pendingPair: null });
          visiblePair?.controller.abort();
        }
      },
      clearPairs() {
        const { visiblePair, pendingPair } = getState();
        latestRequests = null;
        setState({ visiblePair: null, pendingPair: null });
        visiblePair?.controller.abort();
        pendingPair?.controller.abort();
      },
    };
  });
}
