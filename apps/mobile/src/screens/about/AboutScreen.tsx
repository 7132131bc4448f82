import { spacing } from '@pare/design-tokens';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, RowCard } from '../../components/Card';
import { LargeTitle } from '../../components/LargeTitle';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { pageStyles } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { StatTiles } from '../../components/StatTiles';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppNavigation } from '../../navigation/routes';
import { getRuntime, useEngineState } from '../../stores/engine-store';
import { runAction, showToast } from '../../stores/toast-store';
import { formatBytes } from '../../utils/format';
import { PresetSection } from './PresetSection';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation('about');
  const navigation = useAppNavigation();
  const { engine, deviceInfo } = getRuntime();
  const totals = useEngineState(({ ledger }) => ledger.getReview().totals);
  const isLogEnabled = useEngineState(({ settings }) => settings.getSettings().diagnosticsEnabled);

  useEffect(() => runAction(engine.ledger.refreshReview()), [engine]);

  async function clearFinishedQueues(): Promise<void> {
    await engine.queues.clearFinishedQueues();
    const hasKeptQueue = engine.queues.getQueues().some(({ state }) => state === 'finished');
    showToast(t(hasKeptQueue ? 'data.queuesKept' : 'data.queuesCleared'));
  }

  return (
    <ScrollView contentContainerStyle={pageStyles.scrollContent}>
      <LargeTitle title={t('title')} subtitle={t('subtitle')} />
      <Card>
        <View style={styles.identity}>
          <Logo size={44} />
          <View style={pageStyles.fill}>
            <AppText variant="heading">{t('appName')}</AppText>
            <AppText variant="caption" color="muted">
              {t('version', { version: deviceInfo.appVersion })}
            </AppText>
          </View>
        </View>
        <StatTiles
          stats={[
            { label: t('totalSaved'), value: formatBytes(totals.savedBytes), tone: 'saving' },
            { label: t('freed'), value: formatBytes(totals.freedBytes) },
          ]}
        />
      </Card>
      <PresetSection />
      <SectionLabel>{t('data.title')}</SectionLabel>
      <RowCard>
        <SwitchRow
          icon="stethoscope"
          title={t('data.diagnostics')}
          subtitle={t('data.diagnosticsNote')}
          value={isLogEnabled}
          onChange={(isEnabled) => runAction(engine.settings.setDiagnosticsEnabled(isEnabled))}
        />
        <ListRow
          icon="text-box-outline"
          title={t('log.title')}
          onPress={() => navigation.navigate('Log')}
        />
        <ListRow
          icon="broom"
          title={t('data.clearQueues')}
          subtitle={t('data.clearQueuesNote')}
          trailing={false}
          onPress={() => runAction(clearFinishedQueues())}
        />
      </RowCard>
      <SectionLabel>{t('about')}</SectionLabel>
      <RowCard>
        <ListRow
          icon="help-circle-outline"
          title={t('help.title')}
          onPress={() => navigation.navigate('Help')}
        />
        <ListRow
          icon="shield-lock-outline"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="license"
          title={t('licenses.title')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </RowCard>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
