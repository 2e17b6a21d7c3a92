const MAX_PHOTO_SIDE_PX = 1600;

export interface PhotoSize {
  width: number;
  height: number;
}

/** An image in temporary storage; `files.importFile` keeps it. */
export interface TemporaryPhoto extends PhotoSize {
  uri: string;
}

export type TakePhotoResult =
  { status: 'taken'; photo: TemporaryPhoto } | { status: 'cancelled' } | { status: 'denied' };

export interface Photos {
  takePhoto(): Promise<TakePhotoResult>;
  /** Resolves to an empty array when the user cancels. */
  pickPhotos(maxCount: number): Promise<TemporaryPhoto[]>;
  /** Encodes a JPEG copy of the size that `calculatePhotoSize` returns. */
  resizePhoto(photo: TemporaryPhoto): Promise<TemporaryPhoto>;
}

/** Limits the long side to MAX_PHOTO_SIDE_PX, keeps the aspect ratio and never upscales. */
export function calculatePhotoSize({ width, height }: PhotoSize): PhotoSize {
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
