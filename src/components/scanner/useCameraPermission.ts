import { useEffect, useState } from 'react';

import { usePlatform } from '@/components/providers/PlatformProvider';
import type { CameraPermission } from '@/platform/scanner';

/** Asks on first use, and reads the permission again after a visit to the system settings. */
export function useCameraPermission(): CameraPermission {
  const { scanner, lifecycle } = usePlatform();
  const [permission, setPermission] = useState<CameraPermission>('undetermined');

  useEffect(() => {
    const storePermission = (result: Promise<CameraPermission>): void =>
      void result.then(setPermission, () => setPermission('denied'));
    storePermission(
      scanner
        .getPermission()
        .then((current) => (current === 'undetermined' ? scanner.requestPermission() : current)),
    );
    return lifecycle.onForeground(() => storePermission(scanner.getPermission()));
  }, [scanner, lifecycle]);

  return permission;
}
