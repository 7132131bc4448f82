import type { DaySection, LibraryView } from '@pare/contracts';
import { radius, sizes, spacing } from '@pare/design-tokens';
import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { pageStyles } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import { setAssetsSelected, useSelectionStore } from '../../stores/selection-store';
import { createThemedStyles } from '../../theme/theme';
import { describeDay } from './describe-day';
import type { GridViewport } from './grid-viewport';

/** Above this, the date needs the width, and an icon stands for the action. */
const MAX_FONT_SCALE_FOR_ACTION_TEXT = 1.3;

/** The list needs each row's height in advance. This one has room for two lines of any size. */
export function useDayHeaderHeight(): number {
  return Math.ceil(sizes.touchTarget * Math.max(1, useWindowDimensions().fontScale));
}

interface DayHeaderProps {
  view: LibraryView;
  section: DaySection;
}

export const DayHeader = memo(function DayHeader({ view, section }: DayHeaderProps): ReactElement {
  const { t } = useTranslation('library');
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const height = useDayHeaderHeight();
  const assetIds = useMemo(
    () => view.assetIds.slice(section.startIndex, section.startIndex + section.assetCount),
    [section, view],
  );
  const isSelected = useSelectionStore((selection) =>
    assetIds.every((assetId) => selection.assetIds.has(assetId)),
  );
  const day = describeDay(section.dayStartMs);
  const action = t(isSelected ? 'day.deselect' : 'day.select');

  return (
    <View style={[styles.header, { height }]}>
      <AppText role="heading" variant="label" numberOfLines={2}>
        {day}
      </AppText>
      <Touchable
        aria-label={t('day.actionLabel', { action, day })}
        onPress={() => setAssetsSelected(assetIds, !isSelected)}
        style={styles.action}
      >
        {fontScale > MAX_FONT_SCALE_FOR_ACTION_TEXT ? (
          <Icon
            name={isSelected ? 'check-circle' : 'check-circle-outline'}
            size={32}
            color="action"
          />
        ) : (
          <AppText variant="control" color="action">
            {action}
          </AppText>
        )}
      </Touchable>
    </View>
  );
});

/**
 * The header of the day at the top of the screen. The list's own sticky headers would need an
 * opaque background at all times, which the page's gradient rules out.
 */
export function StickyDayHeader({ layout, scrollStore }: GridViewport): ReactElement | null {
  const styles = useStyles();
  const section = useStore(scrollStore, ({ offset }) =>
    offset > layout.topOffset ? layout.findRow(offset).section : null,
  );
  if (section === null) {
    return null;
  }
  return (
    <View testID="sticky-day-header" style={[pageStyles.column, styles.stickyColumn]}>
      <View style={styles.stickyCard}>
        <DayHeader view={layout.view} section={section} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  action: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
  },
  stickyColumn: { position: 'absolute', top: 0, paddingHorizontal: spacing.sm },
  stickyCard: {
    paddingHorizontal: spacing.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.card,
    boxShadow: elevation.control,
  },
}));
