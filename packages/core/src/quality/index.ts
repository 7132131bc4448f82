export { scoreVideo } from './score-video';
export { searchAuto } from './search-auto';
