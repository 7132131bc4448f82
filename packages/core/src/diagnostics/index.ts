export { createDiagnosticsLog, logFailure, type ManagedLog } from './diagnostics-log';
