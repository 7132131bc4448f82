import type { LibraryAccess } from '@pare/contracts';
import { spacing } from '@pare/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppButton, ButtonRow } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { pageStyles, Screen } from '../../components/Screen';
import { getRuntime, useEngineState } from '../../stores/engine-store';
import { runAction } from '../../stores/toast-store';

const ACCESS_REASONS = [
  { key: 'find', icon: 'image-search-outline', tone: 'action' },
  { key: 'save', icon: 'image-plus-outline', tone: 'action' },
  { key: 'delete', icon: 'check-decagram-outline', tone: 'action' },
  { key: 'private', icon: 'shield-lock-outline', tone: 'saving' },
] as const;

interface GateScreenProps {
  access: Exclude<LibraryAccess, 'granted'>;
  onContinue: () => void;
}

function GateActions({ access, onContinue }: GateScreenProps): ReactElement {
  const { t } = useTranslation('gate');
  const { engine, services } = getRuntime();
  const openSystemSettings = (): void => runAction(services.device.openSystemSettings());
  switch (access) {
    case 'undetermined':
      return (
        <AppButton
          label={t('allowAccess')}
          onPress={() => runAction(engine.access.requestAccess())}
        />
      );
    case 'denied':
      return <AppButton label={t('openSettings')} onPress={openSystemSettings} />;
    case 'limited':
      return (
        <>
          <AppButton label={t('continue')} onPress={onContinue} />
          <ButtonRow>
            <AppButton
              variant="secondary"
              label={t('manageSelection')}
              onPress={() => runAction(services.library.manageLimitedSelection())}
            />
            <AppButton variant="secondary" label={t('openSettings')} onPress={openSystemSettings} />
          </ButtonRow>
        </>
      );
  }
}

export function GateScreen({ access, onContinue }: GateScreenProps): ReactElement {
  const { t } = useTranslation('gate');
  const hasPausedQueue = useEngineState((engine) =>
    engine.queues.getQueues().some((queue) => queue.pauseReason === 'access'),
  );
  return (
    <Screen>
      <ScrollView tabIndex={0} contentContainerStyle={[pageStyles.scrollContent, styles.content]}>
        <View style={styles.introduction}>
          <Logo size={72} />
          <AppText role="heading" variant="largeTitle">
            {t(`${access}.title`)}
          </AppText>
          <AppText color="muted">{t(`${access}.message`)}</AppText>
        </View>
        {hasPausedQueue && (
          <Banner icon="pause-circle-outline" tone="caution" title={t('queuePaused')} />
        )}
        <RowCard>
          {ACCESS_REASONS.map(({ key, icon, tone }) => (
            <ListRow
              key={key}
              icon={icon}
              tone={tone}
              title={t(`reasons.${key}.title`)}
              subtitle={t(`reasons.${key}.text`)}
            />
          ))}
        </RowCard>
      </ScrollView>
      <View style={[pageStyles.column, styles.actions]}>
        <GateActions access={access} onContinue={onContinue} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  introduction: { gap: spacing.md, paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
  actions: { gap: spacing.sm, paddingTop: spacing.sm },
});
