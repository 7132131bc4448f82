import {
  getErrorCode,
  type LibraryItem,
  type Preset,
  type SelectionEstimate,
} from '@pare/contracts';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { getEngine } from '../../stores/engine-store';
import { runAction } from '../../stores/toast-store';

const ITEM_REFRESH_INTERVAL_MS = 1_000;
const CALIBRATION_DEBOUNCE_MS = 600;

function readItems(assetIds: readonly string[]): LibraryItem[] {
  const { libraryIndex } = getEngine();
  return assetIds.flatMap((assetId) => libraryIndex.getItem(assetId) ?? []);
}

/** The selected items, which gain sizes and header facts while those load. */
function useInspectedItems(assetIds: readonly string[]): {
  items: LibraryItem[];
  isInspected: boolean;
} {
  const [state, setState] = useState(() => ({ items: readItems(assetIds), isInspected: false }));
  useEffect(() => {
    const { libraryIndex } = getEngine();
    const controller = new AbortController();
    function refreshItems(isInspected: boolean): void {
      if (!controller.signal.aborted) {
        setState({ items: readItems(assetIds), isInspected });
      }
    }
    const refreshTimer = setInterval(() => refreshItems(false), ITEM_REFRESH_INTERVAL_MS);
    async function inspectItems(): Promise<void> {
      try {
        await libraryIndex.loadDetails(assetIds);
        refreshItems(false);
        await libraryIndex.inspectItems(assetIds, controller.signal);
        refreshItems(true);
      } finally {
        clearInterval(refreshTimer);
      }
    }
    runAction(inspectItems());
    return () => controller.abort();
  }, [assetIds]);
  return state;
}

/** A formula's estimate at once, then one that trial encodes have calibrated. */
export function useSelectionEstimate(
  assetIds: readonly string[],
  currentPreset: Preset,
): SelectionEstimate {
  const { items, isInspected } = useInspectedItems(assetIds);
  // Lets a slider keep up with the finger when thousands of items are selected.
  const preset = useDeferredValue(currentPreset);
  const estimate = useMemo(
    () => getEngine().estimator.estimateSelection(items, preset),
    [items, preset],
  );
  const [calibration, setCalibration] = useState({ before: estimate, after: estimate });

  useEffect(() => {
    if (!isInspected) {
      return undefined;
    }
    const { estimator, log } = getEngine();
    const controller = new AbortController();
    const debounceTimer = setTimeout(() => {
      estimator.calibrate(items, preset, controller.signal).then(
        () =>
          setCalibration({ before: estimate, after: estimator.estimateSelection(items, preset) }),
        (error: unknown) => {
          if (!controller.signal.aborted) {
            log.recordEvent('calibration-failed', { code: getErrorCode(error) });
          }
        },
      );
    }, CALIBRATION_DEBOUNCE_MS);
    return () => {
      clearTimeout(debounceTimer);
      controller.abort();
    };
  }, [estimate, isInspected, items, preset]);

  return calibration.before === estimate ? calibration.after : estimate;
}
