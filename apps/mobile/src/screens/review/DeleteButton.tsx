import type { DeletionOutcome, LedgerEntry, ReviewItem } from '@pare/contracts';
import { spacing } from '@pare/design-tokens';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { pageStyles } from '../../components/Screen';
import { useBusyAction } from '../../hooks/use-busy-action';
import { getEngine } from '../../stores/engine-store';
import { isReviewItemSelected, useReviewSelectionStore } from '../../stores/review-selection-store';
import { DeleteSheet } from './DeleteSheet';
import { listOriginals } from './list-originals';

interface DeleteButtonProps {
  items: readonly ReviewItem[];
  onOutcomes: (outcomes: DeletionOutcome[]) => void;
}

export function DeleteButton({ items, onOutcomes }: DeleteButtonProps): ReactElement {
  const { t } = useTranslation('review');
  const choices = useReviewSelectionStore((state) => state.choices);
  // What the sheet shows is what gets deleted, even if the queue saves more copies meanwhile.
  const [frozenEntries, setFrozenEntries] = useState<LedgerEntry[] | null>(null);
  const [isDeleting, runDeletion] = useBusyAction();
  const selectedEntries = useMemo(
    () => items.filter((item) => isReviewItemSelected(choices, item)).map((item) => item.entry),
    [choices, items],
  );

  function handleAnswer(entries: LedgerEntry[], isConfirmed: boolean): void {
    setFrozenEntries(null);
    if (isConfirmed) {
      const request = entries.map(({ jobId, losses }) => ({ jobId, acceptedLosses: losses }));
      runDeletion(getEngine().ledger.deleteOriginals(request).then(onOutcomes));
    }
  }

  return (
    <View style={[pageStyles.column, styles.container]}>
      <AppButton
        variant="dangerOutline"
        label={t('deleteOriginals', { total: listOriginals(selectedEntries).length })}
        isDisabled={selectedEntries.length === 0}
        isBusy={isDeleting}
        onPress={() => setFrozenEntries(selectedEntries)}
      />
      {frozenEntries && (
        <DeleteSheet
          entries={frozenEntries}
          onAnswer={(isConfirmed) => handleAnswer(frozenEntries, isConfirmed)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.sm },
});
