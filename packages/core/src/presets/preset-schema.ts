import {
  PHOTO_FORMATS,
  PHOTO_QUALITY_RANGE,
  type Preset,
  TARGET_MODES,
  VIDEO_CODECS,
} from '@pare/contracts';
import * as v from 'valibot';

import { isTargetInRange } from './parse-target-value';

const limitSchema = v.nullable(v.pipe(v.number(), v.integer(), v.minValue(1)));

export const presetSchema: v.GenericSchema<Preset> = v.pipe(
  v.object({
    id: v.pipe(v.string(), v.nonEmpty()),
    name: v.string(),
    targetMode: v.picklist(TARGET_MODES),
    targetValue: v.number(),
    targetCoversPhotos: v.boolean(),
    videoCodec: v.picklist(VIDEO_CODECS),
    audioKbps: limitSchema,
    maxFps: limitSchema,
    maxVideoShortEdge: limitSchema,
    photoFormat: v.picklist(PHOTO_FORMATS),
    photoQuality: v.pipe(
      v.number(),
      v.minValue(PHOTO_QUALITY_RANGE.min),
      v.maxValue(PHOTO_QUALITY_RANGE.max),
    ),
    maxLongEdge: limitSchema,
    allowSdrCopy: v.boolean(),
    pngLossless: v.boolean(),
    builtIn: v.boolean(),
  }),
  v.check(
    (preset) => isTargetInRange(preset.targetMode, preset.targetValue),
    'targetValue is outside the range of targetMode',
  ),
);
