import type { DeletionOutcome, ReviewItem } from '@pare/contracts';
import { spacing } from '@pare/design-tokens';
import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { CardSegment } from '../../components/Card';
import { pageStyles } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { getEngine, useEngineState } from '../../stores/engine-store';
import { runAction } from '../../stores/toast-store';
import { DeleteButton } from './DeleteButton';
import { GroupRow } from './GroupRow';
import { countOutcomes, type OutcomeCount } from './OutcomeBanners';
import { PairActionSheet } from './PairActionSheet';
import { PairRow } from './PairRow';
import { groupReviewItems, type ReviewGroup } from './review-groups';
import { ReviewHeader } from './ReviewHeader';
import { ReviewPlaceholder } from './ReviewPlaceholder';
import { useRefreshOnReturn } from './use-refresh-on-return';

interface ReviewSection extends ReviewGroup {
  data: ReviewItem[];
  hasLabel: boolean;
  hasGroupRow: boolean;
}

function createSections(items: readonly ReviewItem[]): ReviewSection[] {
  return groupReviewItems(items).map((group, index, groups) => ({
    ...group,
    data: group.items,
    hasLabel: groups[index - 1]?.type !== group.type,
    hasGroupRow: group.type !== 'blocked' && group.items.length > 1,
  }));
}

function SectionHeader({ section }: { section: ReviewSection }): ReactElement {
  const { t } = useTranslation('review');
  return (
    <>
      <View style={section.hasLabel ? styles.label : styles.gap}>
        {section.hasLabel && <SectionLabel>{t(`sections.${section.type}`)}</SectionLabel>}
      </View>
      {section.hasGroupRow && (
        <CardSegment isFirst isLast={false}>
          <GroupRow group={section} />
        </CardSegment>
      )}
    </>
  );
}

export function ReviewScreen(): ReactElement {
  const listRef = useRef<SectionList<ReviewItem, ReviewSection>>(null);
  const review = useEngineState((engine) => engine.ledger.getReview());
  const sections = useMemo(() => createSections(review.items), [review.items]);
  const [outcomeCounts, setOutcomeCounts] = useState<OutcomeCount[]>([]);
  const [hasRefreshFailed, setHasRefreshFailed] = useState(false);
  const [actionItem, setActionItem] = useState<ReviewItem | null>(null);

  const refreshReview = useCallback(() => {
    setHasRefreshFailed(false);
    const refresh = getEngine().ledger.refreshReview();
    refresh.catch(() => setHasRefreshFailed(true));
    runAction(refresh);
  }, []);
  useFocusEffect(refreshReview);
  useRefreshOnReturn(refreshReview);

  function showOutcomes(outcomes: DeletionOutcome[]): void {
    setOutcomeCounts(countOutcomes(outcomes));
    // They appear in the list's header, which may have been scrolled away.
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }

  return (
    <>
      <SectionList<ReviewItem, ReviewSection>
        ref={listRef}
        sections={sections}
        keyExtractor={(item) => item.entry.jobId}
        renderSectionHeader={({ section }) => <SectionHeader section={section} />}
        renderItem={({ item, index, section }) => (
          <CardSegment
            isFirst={index === 0 && !section.hasGroupRow}
            isLast={index === section.data.length - 1}
          >
            <PairRow item={item} onShowActions={setActionItem} />
          </CardSegment>
        )}
        ListHeaderComponent={<ReviewHeader totals={review.totals} outcomeCounts={outcomeCounts} />}
        ListEmptyComponent={
          <ReviewPlaceholder
            isLoaded={review.isLoaded}
            hasRefreshFailed={hasRefreshFailed}
            onRetry={refreshReview}
          />
        }
        stickySectionHeadersEnabled={false}
        windowSize={5}
        contentContainerStyle={pageStyles.listContent}
      />
      {review.items.length > 0 && <DeleteButton items={review.items} onOutcomes={showOutcomes} />}
      {actionItem && <PairActionSheet item={actionItem} onHidden={() => setActionItem(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  label: { paddingVertical: spacing.md },
  gap: { height: spacing.sm },
});
