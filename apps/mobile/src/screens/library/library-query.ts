import type { LibraryQuery } from '@pare/contracts';

export const NO_FILTERS: Omit<LibraryQuery, 'sortBy'> = {
  albumId: null,
  kind: null,
  minBytes: 0,
  isCloudOnly: false,
  isNotCompressed: false,
};

export interface QueryProps {
  query: LibraryQuery;
  onChange: (change: Partial<LibraryQuery>) => void;
}
