import { spacing } from '@pare/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import {
  isReviewItemSelected,
  setReviewItemsSelected,
  useReviewSelectionStore,
} from '../../stores/review-selection-store';
import { describeLosses } from '../../utils/describe-losses';
import { Checkbox } from './Checkbox';
import type { ReviewGroup } from './review-groups';

/** One tick for a whole group. */
export function GroupRow({ group }: { group: ReviewGroup }): ReactElement {
  const { t } = useTranslation('review');
  const isChecked = useReviewSelectionStore(({ choices }) =>
    group.items.every((item) => isReviewItemSelected(choices, item)),
  );
  const total = group.items.length;
  const label =
    group.type === 'lossy'
      ? t('group.acceptLosses', { losses: describeLosses(group.losses), total })
      : t('group.selectAll', { total });
  return (
    <Checkbox
      label={label}
      isChecked={isChecked}
      onChange={(isSelected) => setReviewItemsSelected(group.items, isSelected)}
    >
      <AppText variant="control" style={styles.label}>
        {label}
      </AppText>
    </Checkbox>
  );
}

const styles = StyleSheet.create({
  label: { paddingVertical: spacing.sm, paddingRight: spacing.md },
});
