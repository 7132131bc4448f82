export { createEstimator } from './estimator';
