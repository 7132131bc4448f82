import { radius, sizes, spacing } from '@pare/design-tokens';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { getEngine } from '../../stores/engine-store';
import { createThemedStyles } from '../../theme/theme';
import { clamp } from '../../utils/clamp';
import { formatBytes, formatDate } from '../../utils/format';
import { useDayHeaderHeight } from './DayHeader';
import type { GridLayout } from './grid-layout';
import type { GridViewport } from './grid-viewport';

const HANDLE_HEIGHT = 52;
const HIDE_DELAY_MS = 2500;
const ACCESSIBILITY_STEP_COUNT = 20;

interface ScrubberProps extends GridViewport {
  onScrollTo: (offset: number) => void;
}

/** The month at this offset, or the size when the grid is in size order. */
function describePosition({ view, findRow }: GridLayout, offset: number): string {
  const { section, startIndex } = findRow(offset);
  if (view.query.sortBy === 'date') {
    return formatDate(section.dayStartMs, 'month');
  }
  const item = getEngine().libraryIndex.getItem(view.assetIds[startIndex]);
  return formatBytes(item?.details?.bytes ?? 0);
}

/** A handle that jumps through the whole grid. At rest it hides, as it would cover a tick. */
export function Scrubber({ layout, height, scrollStore, onScrollTo }: ScrubberProps): ReactElement {
  const { t } = useTranslation('library');
  const styles = useStyles();
  const offset = useStore(scrollStore, (scroll) => scroll.offset);
  const [restingOffset, setRestingOffset] = useState(offset);
  const [dragStart, setDragStart] = useState<{ pageY: number; fraction: number } | null>(null);

  useEffect(() => {
    const hideTimer = setTimeout(() => setRestingOffset(offset), HIDE_DELAY_MS);
    return () => clearTimeout(hideTimer);
  }, [offset]);

  const trackTop = useDayHeaderHeight() + spacing.sm;
  const trackLength = height - trackTop - HANDLE_HEIGHT - spacing.sm;
  const maxOffset = layout.bottomOffset - height;
  const fraction = clamp(offset / maxOffset, 0, 1);
  const position = describePosition(layout, offset);
  const isVisible = dragStart !== null || offset !== restingOffset;

  function scrollToFraction(nextFraction: number): void {
    onScrollTo(clamp(nextFraction, 0, 1) * maxOffset);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t('scrubber')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      aria-valuetext={position}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => {
        const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
        scrollToFraction(fraction + direction / ACCESSIBILITY_STEP_COUNT);
      }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent }) => setDragStart({ pageY: nativeEvent.pageY, fraction })}
      onResponderMove={({ nativeEvent }) => {
        if (dragStart) {
          scrollToFraction(
            dragStart.fraction + (nativeEvent.pageY - dragStart.pageY) / trackLength,
          );
        }
      }}
      onResponderRelease={() => setDragStart(null)}
      onResponderTerminate={() => setDragStart(null)}
      style={[
        styles.scrubber,
        !isVisible && styles.hidden,
        { transform: [{ translateY: trackTop + fraction * trackLength }] },
      ]}
    >
      {dragStart && (
        <View style={styles.bubble}>
          <AppText variant="label" color="onFill">
            {position}
          </AppText>
        </View>
      )}
      {isVisible && (
        <View style={styles.handle}>
          <Icon name="unfold-more-horizontal" color="action" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  scrubber: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: sizes.touchTarget,
    height: HANDLE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    // Keeps the label clear of the thumb.
    gap: spacing.xxl,
    userSelect: 'none',
  },
  hidden: { pointerEvents: 'none' },
  bubble: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.actionFill,
    boxShadow: elevation.control,
  },
  handle: {
    width: 32,
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radius.card,
    borderBottomLeftRadius: radius.card,
    backgroundColor: colors.raised,
    boxShadow: elevation.control,
  },
}));
