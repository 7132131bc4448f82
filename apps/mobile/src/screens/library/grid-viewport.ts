import type { StoreApi } from 'zustand';
import type { GridLayout } from './grid-layout';

export interface GridViewport {
  layout: GridLayout;
  height: number;
  /** A store rather than state, so that scrolling re-renders only the parts that follow it. */
  scrollStore: StoreApi<{ offset: number }>;
}
