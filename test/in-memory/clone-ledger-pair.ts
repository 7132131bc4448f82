import type { LedgerAsset, LedgerEntry } from '@pare/contracts';

import type { MemorySystem } from '../stand-ins';

/** Fills the library and the stored ledger with copies of one pair, without encoding them. */
export async function cloneLedgerPair(system: MemorySystem, jobId: string, count: number) {
  const { library, services } = system;
  const record = (await services.store.get(`ledger/${jobId}`)) as { value: { entry: LedgerEntry } };
  const { entry } = record.value;
  const cloneAsset = (ledgerAsset: LedgerAsset) => {
    const { id, ...asset } = library.getAsset(ledgerAsset.assetId);
    return { ...ledgerAsset, assetId: library.addAsset({}, asset) };
  };

  const jobIds = Array.from({ length: count }, (_, index) => `${jobId}-${index}`);
  for (const cloneJobId of jobIds) {
    const assets = { original: cloneAsset(entry.original), copy: cloneAsset(entry.copy) };
    const value = { ...record.value, entry: { ...entry, ...assets, jobId: cloneJobId } };
    await services.store.set(`ledger/${cloneJobId}`, { ...record, value });
  }
  return jobIds;
}
