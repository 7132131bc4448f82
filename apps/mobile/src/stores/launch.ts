import type { Engine, QueueNotification, Services } from '@pare/contracts';
import { createEngine } from '@pare/core';
import { t } from 'i18next';
import { applyLocales } from '../i18n';
import { useEngineStore } from './engine-store';
import { trackBackgroundPauses } from './pause-notice-store';
import { runAction } from './toast-store';

const launchedServices = new WeakSet<Services>();

function publishEngineChanges(engine: Engine): void {
  const { access, libraryIndex, queues, ledger, spacePlanner, settings, log } = engine;
  for (const part of [access, libraryIndex, queues, ledger, spacePlanner, settings, log]) {
    part.subscribe(() => useEngineStore.setState(({ revision }) => ({ revision: revision + 1 })));
  }
}

function showQueueNotification(services: Services, { type, summary }: QueueNotification): void {
  runAction(
    services.device.showNotification({
      channelName: t('queue:notification.channel'),
      title: t(`queue:notification.${type}Title`),
      body:
        type === 'finished'
          ? t('queue:notification.finishedBody')
          : t('queue:notification.pausedBody', { count: summary.remainingCount }),
    }),
  );
}

/**
 * Starts the engine, once per `services`. Android remounts the app when it recreates the activity,
 * and a second engine would run the same jobs again.
 */
export async function launchApp(services: Services): Promise<void> {
  if (launchedServices.has(services)) {
    return;
  }
  launchedServices.add(services);
  useEngineStore.setState({ hasLaunchFailed: false });
  try {
    const deviceInfo = await services.device.getInfo();
    await applyLocales(deviceInfo.locales);
    const engine = await createEngine(services);
    publishEngineChanges(engine);
    trackBackgroundPauses(engine.queues);
    engine.queues.subscribeToNotifications((event) => showQueueNotification(services, event));
    useEngineStore.setState({ runtime: { engine, services, deviceInfo } });
  } catch (error) {
    console.error('launchApp failed', error);
    launchedServices.delete(services);
    useEngineStore.setState({ hasLaunchFailed: true });
  }
}
