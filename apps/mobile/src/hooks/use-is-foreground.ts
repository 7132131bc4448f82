import { useEffect, useState } from 'react';
import { getRuntime } from '../stores/engine-store';

/** For a component that the user opens, and that therefore mounts in the foreground. */
export function useIsForeground(): boolean {
  const [isForeground, setIsForeground] = useState(true);
  useEffect(
    () => getRuntime().services.device.subscribe((status) => setIsForeground(status.isForeground)),
    [],
  );
  return isForeground;
}
