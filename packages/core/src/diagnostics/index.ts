export { createDiagnosticsLog, createFailureLogger, type ManagedLog } from './diagnostics-log';
