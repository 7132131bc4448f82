export { createSpacePlanner } from './space-planner';
