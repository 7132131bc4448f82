/** A video whose size exceeds its target or cap by a larger factor is encoded once more. */
export const MAX_VIDEO_OVERSHOOT = 1.05;
