import type { Services, Subscribable, Unsubscribe } from '@pare/contracts';

/** Such as `library.saveAsset`. */
export type CallName = {
  [
    Service in keyof Services
  ]: `${Service}.${Exclude<keyof Services[Service] & string, 'subscribe'>}`;
}[keyof Services];

export interface ServiceCall {
  name: CallName;
  /** An interceptor may replace these before it proceeds. */
  args: unknown[];
}

/** Code before `proceed()` runs before the call takes effect. The caller gets what it returns. */
export type Interceptor = (call: ServiceCall, proceed: () => Promise<unknown>) => unknown;

/** One process of the app. */
export interface Launch {
  services: Services;
  readonly isKilled: boolean;
  /**
   * A force-quit. Pending and later calls never settle, subscriptions end, and runs stop where
   * they are, leaving their partial files.
   */
  kill(): void;
}

type ServiceMethod = (...args: unknown[]) => Promise<unknown>;

export function createLaunch(
  services: Services,
  interceptors: ReadonlySet<Interceptor>,
  onKill: (pendingCalls: ServiceCall[]) => void,
): Launch {
  const pendingCalls = new Set<ServiceCall>();
  const subscriptions: Unsubscribe[] = [];
  let isKilled = false;

  function runUnlessKilled(action: () => unknown): Promise<unknown> {
    return new Promise((resolve) => {
      if (isKilled) return;
      const outcome = (async () => action())();
      const settle = () => isKilled || resolve(outcome);
      outcome.then(settle, settle);
    });
  }

  function wrapMethod(name: CallName, method: ServiceMethod): ServiceMethod {
    return (...args) => {
      const call = { name, args };
      const chain = [...interceptors];
      const runChain = (index: number): Promise<unknown> =>
        runUnlessKilled(() =>
          index < chain.length
            ? chain[index](call, () => runChain(index + 1))
            : method(...call.args),
        );
      pendingCalls.add(call);
      return runChain(0).finally(() => pendingCalls.delete(call));
    };
  }

  function wrapSubscribe(subscribe: Subscribable['subscribe']): Subscribable['subscribe'] {
    return (listener) => {
      if (isKilled) return () => {};
      const unsubscribe = subscribe(listener);
      subscriptions.push(unsubscribe);
      return unsubscribe;
    };
  }

  const wrappedServices = Object.entries(services).map(([serviceName, service]) => {
    const methods = Object.keys(service).map((methodName) => [
      methodName,
      methodName === 'subscribe'
        ? wrapSubscribe(service.subscribe)
        : wrapMethod(`${serviceName}.${methodName}` as CallName, service[methodName]),
    ]);
    return [serviceName, Object.fromEntries(methods)];
  });

  return {
    services: Object.fromEntries(wrappedServices),
    get isKilled() {
      return isKilled;
    },
    kill() {
      if (isKilled) return;
      isKilled = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      onKill([...pendingCalls]);
    },
  };
}
