export { forEachBatch, mapBatches } from './batches';
export { isShallowEqual } from './is-shallow-equal';
export { memoizeLoad } from './memoize-load';
export { sortDescending } from './sort-descending';
export { createThrottle } from './throttle';
