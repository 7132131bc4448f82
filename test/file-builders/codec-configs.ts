import { buildBox } from './bytes';

// Configuration boxes that FFmpeg wrote for a 130x74 test pattern at 10 bits.

/** libx265, PQ. */
export const HEVC_CONFIG = buildBox(
  'hvcC',
  Buffer.from(
    'AQIgAAAAkAAAAAAAHvAA/P36+gAADwMgAAEAGEABDAH//wIgAAADAJAAAAMAAAMAHpWYCSEAAQAuQgEBAiAAAAMAkAAA' +
      'AwAAAwAeoBEgUckjZZWaSTK8BagQgBAgAAADACAAAAMDISIAAQAHRAHBcrRiQA==',
    'base64',
  ),
);

/** libx264, HLG. */
export const H264_CONFIG = buildBox(
  'avcC',
  Buffer.from('AfQACv/hAB5n9AAKkNmyhJfHz4C1AhICQAAAAwBAAAAPA8SJZYABAAZo6+PESET/+voA', 'base64'),
);

/** libaom, PQ. */
export const AV1_CONFIG = buildBox('av1C', Buffer.from('gQBMAAoNAAAAA7QMk2vlQIQAgQ==', 'base64'));
