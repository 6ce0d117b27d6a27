import { hideAsync } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { useServices } from '@/services/services';
import { NewerSchemaError } from '@/store/persistence';
import type { RecordStore } from '@/store/record-store';
import { RecordStoreContext } from '@/store/use-records';
import { logError } from '@/utils/log-error';

import { getRecordStore } from './open-record-store';
import { LoadFailedScreen, UpdateRequiredScreen } from './startup-screens';

type StartupResult = { store: RecordStore } | { error: unknown };

/** Holds the splash screen until stored data is open, and then provides it to `children`. */
export function StartupGate({ children }: { children: ReactNode }): ReactElement | null {
  const services = useServices();
  const [result, setResult] = useState<StartupResult | null>(null);

  useEffect(() => {
    if (result) {
      void hideAsync();
      return;
    }
    getRecordStore(services).then(
      (store) => setResult({ store }),
      (error: unknown) => {
        logError('Opening stored data', error);
        setResult({ error });
      },
    );
  }, [result, services]);

  if (!result) return null;
  if ('store' in result)
    return <RecordStoreContext value={result.store}>{children}</RecordStoreContext>;
  if (result.error instanceof NewerSchemaError) return <UpdateRequiredScreen />;
  return <LoadFailedScreen onRetry={() => setResult(null)} />;
}
