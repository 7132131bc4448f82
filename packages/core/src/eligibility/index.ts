export { getLosses } from './losses';
export { getExceededLimit } from './media-limits';
export { getSkipReason } from './skip-reason';
export { getItemFacts, getOpenedFacts, type SourceFacts } from './source-facts';
