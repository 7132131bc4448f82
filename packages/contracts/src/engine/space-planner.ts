import type { Subscribable } from '../subscription';

/** Frees a chosen amount of space, in rounds that fit the phone. It deletes nothing by itself. */
export type SpacePlanner = Subscribable;
