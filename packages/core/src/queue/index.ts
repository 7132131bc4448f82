export { getRequiredBytes } from './free-space';
export { MIN_AUTO_SAVE_SAVING } from './job-rules';
export { QueueRegistry } from './queue-registry';
export { createQueueService } from './queue-service';
