import { useState } from 'react';

import { usePlatform } from '@/components/providers/PlatformProvider';
import type { EditorPhoto } from '@/hooks/useSaveItem';
import type { TemporaryPhoto } from '@/platform/photos';

export interface PhotoSource {
  takePhoto: () => void;
  pickPhotos: (maxCount: number) => void;
  isBusy: boolean;
  /** The problem of the last attempt. */
  problem: 'denied' | 'failed' | null;
}

/** Calls `onAdd` for each photo once it is resized. An unreadable one does not stop the others. */
export function useAddPhotos(onAdd: (photo: EditorPhoto) => void): PhotoSource {
  const { photos, random } = usePlatform();
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<PhotoSource['problem']>(null);
  const reportFailure = (): void => setProblem('failed');

  async function addPhoto(original: TemporaryPhoto): Promise<void> {
    const { uri } = await photos.resizePhoto(original);
    onAdd({ id: random.createUuid(), temporaryUri: uri });
  }

  function runTask(task: () => Promise<void>): void {
    setProblem(null);
    setIsBusy(true);
    void task()
      .catch(reportFailure)
      .finally(() => setIsBusy(false));
  }

  return {
    isBusy,
    problem,
    takePhoto: () =>
      runTask(async () => {
        const result = await photos.takePhoto();
        if (result.status === 'denied') setProblem('denied');
        if (result.status === 'taken') await addPhoto(result.photo);
      }),
    pickPhotos: (maxCount) =>
      runTask(async () => {
        // One at a time: each decoded camera image takes tens of megabytes.
        for (const original of await photos.pickPhotos(maxCount)) {
          await addPhoto(original).catch(reportFailure);
        }
      }),
  };
}
