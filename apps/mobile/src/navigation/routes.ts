import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

export const TAB_NAMES = ['library', 'queue', 'review', 'settings'] as const;
export type TabName = (typeof TAB_NAMES)[number];

export type RouteParams = {
  Gate: undefined;
  /** `queueId` selects the queue that the Queue tab shows. */
  Home: { tab: TabName; queueId?: string };
  AssetViewer: { assetIds: readonly string[]; initialIndex: number };
  FreeSpace: undefined;
  CompressSettings: {
    assetIds: readonly string[];
    /** Set for "Try other settings" and "Compress again", which ask for another copy. */
    replacedJobId?: string;
  };
  /** An encoded job, or the job id of a ledger entry. */
  Compare: { jobId: string };
  Help: undefined;
  Privacy: undefined;
  Licenses: undefined;
  Log: undefined;
};

export type ScreenProps<Route extends keyof RouteParams> = StackScreenProps<RouteParams, Route>;

export function useAppNavigation(): StackNavigationProp<RouteParams> {
  return useNavigation<StackNavigationProp<RouteParams>>();
}
