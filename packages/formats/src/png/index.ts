export { hasSamePngSamples } from './compare-samples';
export { optimizePng } from './optimize-png';
