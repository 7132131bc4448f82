export interface AppSettings {
  defaultPresetId: string;
  diagnosticsEnabled: boolean;
  albumId: string | null;
}

/** Codes and numbers only: never a file name, a location or an error's message. */
export type LogFields = Record<string, string | number | boolean | null>;

export interface LogEntry {
  loggedAt: string;
  event: string;
  fields: LogFields;
}
