import { useEffect, useState } from 'react';

import { usePlatform } from '@/components/providers/PlatformProvider';
import type { CameraPermission } from '@/platform/scanner';

/** Asks while the system allows it, and reads the permission again after a visit to the system settings. */
export function useCameraPermission(): CameraPermission {
  const { scanner, lifecycle } = usePlatform();
  const [permission, setPermission] = useState<CameraPermission>('undetermined');

  useEffect(() => {
    const storePermission = (result: Promise<CameraPermission>): void =>
      void result.then(setPermission, () => setPermission('denied'));
    // Android reports an expired "Only this time" as denied, although it would prompt again.
    storePermission(
      scanner
        .getPermission()
        .then((current) => (current === 'granted' ? current : scanner.requestPermission())),
    );
    return lifecycle.onForeground(() => storePermission(scanner.getPermission()));
  }, [scanner, lifecycle]);

  return permission;
}
