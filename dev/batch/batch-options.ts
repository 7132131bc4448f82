import { parseArgs } from 'node:util';
import { BUILT_IN_PRESET_IDS, getErrorMessage, type Preset } from '@pare/contracts';
import { applyPresetChange, BUILT_IN_PRESETS, presetSchema } from '@pare/core';
import * as v from 'valibot';

const USAGE =
  'npm run -s batch -- --out DIR [--preset high|balanced|small] [--settings JSON] [--plan-only] FILE...';

export interface BatchOptions {
  outputDirectory: string;
  preset: Preset;
  isPlanOnly: boolean;
  filePaths: string[];
}

function parseSettings(json: string): Partial<Preset> {
  let settings: unknown;
  try {
    settings = JSON.parse(json);
  } catch (error) {
    throw new Error(`--settings is not valid JSON: ${getErrorMessage(error)}`);
  }
  if (typeof settings !== 'object' || settings === null || Array.isArray(settings)) {
    throw new Error('--settings must be a JSON object');
  }
  return settings;
}

function applySettings(preset: Preset, settings: Partial<Preset>): Preset {
  const unknownField = Object.keys(settings).find((field) => !Object.hasOwn(preset, field));
  if (unknownField !== undefined) {
    throw new Error(`--settings has the unknown field ${JSON.stringify(unknownField)}`);
  }
  const result = v.safeParse(presetSchema, applyPresetChange(preset, settings));
  if (!result.success) {
    const [issue] = result.issues;
    throw new Error(
      `--settings has an invalid ${v.getDotPath(issue) ?? 'value'}: ${issue.message}`,
    );
  }
  return result.output;
}

/** Throws an error whose message names the invalid option. */
export function parseBatchOptions(commandArguments: string[]): BatchOptions {
  const { values, positionals } = parseArgs({
    args: commandArguments,
    allowPositionals: true,
    options: {
      out: { type: 'string' },
      preset: { type: 'string', default: 'balanced' },
      settings: { type: 'string' },
      'plan-only': { type: 'boolean', default: false },
    },
  });
  if (!values.out || positionals.length === 0) {
    throw new Error(`${values.out ? 'FILE' : '--out'} is missing. Usage: ${USAGE}`);
  }
  const presetId = BUILT_IN_PRESET_IDS.find((id) => id === values.preset);
  if (!presetId) {
    throw new Error(
      `--preset must be one of ${BUILT_IN_PRESET_IDS.join(', ')}, not ${values.preset}`,
    );
  }
  const preset = BUILT_IN_PRESETS[presetId];
  return {
    outputDirectory: values.out,
    preset:
      values.settings === undefined
        ? preset
        : applySettings(preset, parseSettings(values.settings)),
    isPlanOnly: values['plan-only'],
    filePaths: positionals,
  };
}
