import { useSync } from '../sync/useSync';
import { useAppServices } from '../useAppServices';

const SYNC_TIMEOUT_MS = 5000;

/**
 * Returns a function that receives the changes of other devices, if the server answers in time.
 * It never rejects, because export and import must also work without the server.
 */
export function useSyncBeforeTask(): () => Promise<void> {
  const { service } = useSync();
  const { deviceStore } = useAppServices();
  return async () => {
    if (!deviceStore.getState().isOnline) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise((resolve) => {
      timer = setTimeout(resolve, SYNC_TIMEOUT_MS);
    });
    await Promise.race([Promise.allSettled([service.syncRecords()]), timeout]);
    clearTimeout(timer);
  };
}
