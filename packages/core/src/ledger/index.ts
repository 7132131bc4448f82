export { toWritableAttributes } from './compare-attributes';
export { isSameFingerprint } from './fingerprint';
export { Ledger } from './ledger';
export type { LedgerRecord } from './ledger-record';
export { createLedgerService } from './ledger-service';
export { readBackCopy } from './read-back';
