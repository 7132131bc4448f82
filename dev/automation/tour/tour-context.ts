import type { Preview } from '../launch-preview';

/** The file stems of library items of each kind that the tour needs. */
export interface TourItems {
  video: string;
  photo: string;
  livePhoto: string;
  secondPhoto: string;
  raw: string;
  cloudOnly: string;
  png: string;
}

export interface TourContext extends Preview {
  items: TourItems;
  /** Fills the library, which is empty when the tour starts. */
  importItems(): Promise<void>;
  /** Called with each screen or state on display. */
  visitState(name: string): Promise<void>;
}
