export { planCrops, spreadSampleTimes } from './sampling';
export { scoreStill, scoreVideoFrame } from './score-frame';
