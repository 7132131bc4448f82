import type { SpacePlan, SpaceRequest } from '@pare/contracts';
import { spacing } from '@pare/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { pageStyles } from '../../components/Screen';
import { getEngine } from '../../stores/engine-store';
import { describeTimeEstimate } from '../../utils/describe-time-estimate';
import { formatBytes } from '../../utils/format';
import { useStartRound } from './use-start-round';

interface PlanFooterProps {
  request: SpaceRequest;
  plan: SpacePlan;
  itemCount: number;
}

export function PlanFooter({ request, plan, itemCount }: PlanFooterProps): ReactElement {
  const { t } = useTranslation('freeSpace');
  const [isStarting, startRound] = useStartRound();
  return (
    <View style={pageStyles.column}>
      <Card style={styles.card}>
        {itemCount > 0 && (
          <View aria-live="polite" style={styles.summary}>
            <AppText variant="heading">
              {t('plan.summary', { count: itemCount, size: formatBytes(plan.savingBytes) })}
            </AppText>
            <AppText variant="caption" color="muted">
              {t('plan.time', { time: describeTimeEstimate(plan.encodeSec) })}
            </AppText>
          </View>
        )}
        <AppButton
          label={t(plan.rounds.length > 1 ? 'actions.startRound' : 'actions.start', { number: 1 })}
          isDisabled={itemCount === 0}
          isBusy={isStarting}
          onPress={() => startRound(getEngine().spacePlanner.startGoal(request))}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, gap: 10 },
  summary: { gap: spacing.xxs },
});
