import type { Catalog } from './catalog';

/** Stands in for the system's picker: the user adds the newer half of the unselected assets. */
export async function extendSelection(catalog: Catalog): Promise<void> {
  const unselectedIds = catalog
    .listRecords()
    .filter((record) => !record.isSelected && !record.isSavedByApp)
    .map((record) => record.id);
  const addedIds = unselectedIds.slice(0, Math.ceil(unselectedIds.length / 2));
  await catalog.updateRecords(addedIds, { isSelected: true });
}

/** Makes the first selection of a user who has just chosen limited access. */
export async function resetSelection(catalog: Catalog): Promise<void> {
  const selectedRecords = catalog.listRecords().filter((record) => record.isSelected);
  await catalog.updateRecords(
    selectedRecords.map((record) => record.id),
    { isSelected: false },
  );
  await extendSelection(catalog);
}
