import type { Preset, SelectionEstimate } from '@pare/contracts';

export interface SectionProps {
  preset: Preset;
  estimate: SelectionEstimate;
  onChange: (change: Partial<Preset>) => void;
}
