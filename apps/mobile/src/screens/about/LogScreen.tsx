import type { LogEntry } from '@pare/contracts';
import { spacing } from '@pare/design-tokens';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { HeaderCard } from '../../components/HeaderCard';
import { IconButton } from '../../components/IconButton';
import { pageStyles, Screen } from '../../components/Screen';
import { getEngine, useEngineState } from '../../stores/engine-store';
import { runAction } from '../../stores/toast-store';
import { formatDate } from '../../utils/format';

function LogRow({ entry }: { entry: LogEntry }): ReactElement {
  const fields = Object.entries(entry.fields)
    .filter(([, value]) => value !== null)
    .map(([name, value]) => `${name}: ${value}`);
  return (
    <View accessible style={styles.row}>
      <AppText variant="control">{entry.event}</AppText>
      <AppText selectable variant="caption" color="muted">
        {[formatDate(Date.parse(entry.loggedAt), 'dateTime'), ...fields].join(' · ')}
      </AppText>
    </View>
  );
}

export function LogScreen(): ReactElement {
  const { t } = useTranslation('about');
  const entries = useEngineState((engine) => engine.log.getEntries());
  const isEnabled = useEngineState((engine) => engine.settings.getSettings().diagnosticsEnabled);
  const newestFirst = useMemo(() => [...entries].reverse(), [entries]);
  return (
    <Screen>
      <HeaderCard
        title={t('log.title')}
        subtitle={t('log.subtitle')}
        trailing={
          <IconButton
            icon="trash-can-outline"
            label={t('log.clear')}
            isDisabled={entries.length === 0}
            onPress={() => runAction(getEngine().log.clearEntries())}
          />
        }
      />
      <FlatList
        tabIndex={0}
        data={newestFirst}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
            <LogRow entry={item} />
          </CardSegment>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="text-box-outline"
            title={t('log.emptyTitle')}
            message={t(isEnabled ? 'log.emptyMessage' : 'log.disabledMessage')}
          />
        }
        contentContainerStyle={pageStyles.listContent}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: 10 },
});
