import type { LibraryQuery } from '@pare/contracts';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '../../components/EmptyState';
import { getEngine, useEngineState } from '../../stores/engine-store';
import { deselectMissingAssets } from '../../stores/selection-store';
import { runAction } from '../../stores/toast-store';
import { NO_FILTERS } from './library-query';
import { LibraryEmptyState } from './LibraryEmptyState';
import { LibraryGrid } from './LibraryGrid';
import { LibraryHeader } from './LibraryHeader';
import { SelectionBar } from './SelectionBar';
import { useLibraryView } from './use-library-view';

export function LibraryScreen({ isActive }: { isActive: boolean }): ReactElement {
  const { t } = useTranslation('library');
  const [query, setQuery] = useState<LibraryQuery>({ ...NO_FILTERS, sortBy: 'date' });
  const view = useLibraryView(query);
  const isAlbumMissing = useEngineState(
    ({ libraryIndex }) =>
      query.albumId !== null && !libraryIndex.getAlbums().some(({ id }) => id === query.albumId),
  );

  function changeQuery(change: Partial<LibraryQuery>): void {
    setQuery({ ...query, ...change });
  }

  if (isAlbumMissing) {
    changeQuery({ albumId: null });
  }

  useEffect(() => {
    // On a return to the tab, this shows what was saved or deleted without the usual delay.
    if (isActive) {
      const { libraryIndex, spacePlanner } = getEngine();
      runAction(Promise.all([libraryIndex.load(), spacePlanner.load()]));
    }
  }, [isActive]);

  useEffect(() => {
    if (view?.isComplete) {
      deselectMissingAssets();
    }
  }, [view]);

  if (view === null) {
    return <LoadingState message={t('loading')} />;
  }
  return (
    <>
      <LibraryGrid
        view={view}
        isActive={isActive}
        header={<LibraryHeader view={view} query={query} onChange={changeQuery} />}
        emptyState={
          <LibraryEmptyState view={view} onClearFilters={() => changeQuery(NO_FILTERS)} />
        }
      />
      <SelectionBar />
    </>
  );
}
