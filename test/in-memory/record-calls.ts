import type { CallName, MemorySystem } from '../stand-ins';

/** Returns an array that receives the arguments of each later call of `name`. */
export function recordCalls(system: MemorySystem, name: CallName) {
  const calls: (readonly unknown[])[] = [];
  system.intercept(name, (call, proceed) => {
    calls.push(call.args);
    return proceed();
  });
  return calls;
}
