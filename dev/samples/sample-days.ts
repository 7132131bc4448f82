import type { SampleDay } from './sample-types';

const HD_VIDEO = { width: 1280, height: 720 };
const PORTRAIT_VIDEO = { width: 576, height: 1024 };
const PORTRAIT_PHOTO = { width: 1200, height: 1600 };
const TWELVE_MEGAPIXELS = { width: 4032, height: 3024 };
const PANORAMA = { width: 4800, height: 1000 };
/** Pare never encodes these clips, so they can be quick to generate. */
const SKIPPED_CLIP = { size: { width: 640, height: 360 }, durationSec: 2 };

/** Newest first. */
export const SAMPLE_DAYS: SampleDay[] = [
  {
    daysAgo: 0,
    location: { latitude: 46.6946, longitude: 12.0851, altitudeMeters: 1496 },
    albumTitles: ['Mountains'],
    samples: [
      {
        format: 'h264',
        landscape: ['lake', 'noon', 23],
        size: HD_VIDEO,
        durationSec: 8,
        isFavorite: true,
      },
      { format: 'jpeg', landscape: ['forest', 'dawn', 15], size: TWELVE_MEGAPIXELS },
      { format: 'live-photo', landscape: ['peaks', 'sunset', 4] },
      { format: 'heic', landscape: ['hills', 'noon', 9] },
      { format: 'hevc', landscape: ['lake', 'sunset', 25], framesPerSec: 24 },
      { format: 'raw', landscape: ['forest', 'golden', 17] },
    ],
  },
  {
    daysAgo: 3,
    location: { latitude: 39.1218, longitude: 9.5251, altitudeMeters: 3 },
    albumTitles: ['Seaside'],
    samples: [
      { format: 'hlg-video', landscape: ['coast', 'sunset', 32], durationSec: 4, framesPerSec: 24 },
      { format: 'jpeg', landscape: ['coast', 'noon', 30], isFavorite: true },
      { format: 'h264', landscape: ['coast', 'dawn', 29], ...SKIPPED_CLIP, isSlowMotion: true },
      { format: 'h264', landscape: ['dunes', 'noon', 37], isCloudOnly: true },
      { format: 'gain-map-jpeg', landscape: ['coast', 'night', 34] },
      { format: 'screenshot', landscape: ['coast', 'golden', 31] },
    ],
  },
  {
    daysAgo: 16,
    location: { latitude: 41.8663, longitude: -87.6068, altitudeMeters: 181 },
    albumTitles: [],
    samples: [
      { format: 'h264', landscape: ['city', 'dusk', 47], durationSec: 5, framesPerSec: 60 },
      { format: 'jpeg', landscape: ['city', 'noon', 44] },
      { format: 'sticker', landscape: ['city', 'sunset', 46] },
    ],
  },
  {
    daysAgo: 41,
    location: { latitude: 31.1458, longitude: -3.9678, altitudeMeters: 760 },
    albumTitles: ['Morocco'],
    samples: [
      { format: 'h264', landscape: ['dunes', 'sunset', 39], durationSec: 20, framesPerSec: 24 },
      { format: 'heic', landscape: ['dunes', 'golden', 38], isFavorite: true },
      { format: 'jpeg', landscape: ['dunes', 'night', 41], size: PORTRAIT_PHOTO },
      { format: 'jpeg', landscape: ['peaks', 'noon', 2], isCloudOnly: true },
      { format: 'hlg-photo', landscape: ['hills', 'dusk', 12] },
      { format: 'jpeg', landscape: ['dunes', 'dawn', 36] },
    ],
  },
  {
    daysAgo: 78,
    location: { latitude: 67.9325, longitude: 13.0887, altitudeMeters: 12 },
    albumTitles: ['Lofoten'],
    samples: [
      { format: 'jpeg', landscape: ['lake', 'aurora', 28], isFavorite: true },
      { format: 'h264', landscape: ['forest', 'noon', 16], size: PORTRAIT_VIDEO },
      { format: 'spatial-video', landscape: ['peaks', 'dusk', 5], ...SKIPPED_CLIP },
      { format: 'jpeg', landscape: ['lake', 'golden', 24] },
      { format: 'jpeg', landscape: ['peaks', 'night', 6] },
      { format: 'jpeg', landscape: ['coast', 'aurora', 35] },
    ],
  },
  {
    daysAgo: 124,
    location: { latitude: -33.8587, longitude: 151.2225, altitudeMeters: 8 },
    albumTitles: ['Seaside'],
    samples: [
      { format: 'jpeg', landscape: ['city', 'dawn', 43] },
      { format: 'jpeg', landscape: ['coast', 'golden', 52], isCloudOnly: true },
      { format: 'jpeg', landscape: ['hills', 'sunset', 11] },
      { format: 'jpeg', landscape: ['coast', 'dusk', 33] },
      { format: 'jpeg', landscape: ['city', 'golden', 45], size: PORTRAIT_PHOTO },
      { format: 'jpeg', landscape: ['city', 'night', 48] },
    ],
  },
  {
    daysAgo: 171,
    location: { latitude: -51.0936, longitude: -72.9881, altitudeMeters: 45 },
    albumTitles: ['Mountains'],
    samples: [
      { format: 'jpeg', landscape: ['lake', 'dawn', 22], size: PANORAMA, isFavorite: true },
      { format: 'jpeg', landscape: ['forest', 'sunset', 18] },
      { format: 'h264', landscape: ['peaks', 'golden', 3], durationSec: 7, framesPerSec: 24 },
      { format: 'jpeg', landscape: ['hills', 'golden', 10] },
      { format: 'jpeg', landscape: ['lake', 'dusk', 26], isCloudOnly: true },
      { format: 'jpeg', landscape: ['peaks', 'dawn', 1] },
    ],
  },
];
