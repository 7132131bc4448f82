export { planCrops, spreadSampleTimes } from './sampling';
export { type FrameQuality, getScore, measureStill, measureVideoFrame } from './score-frame';
