import sharp from 'sharp';

import {
  calculatePhotoSize,
  type Photos,
  type PhotoSize,
  type TakePhotoResult,
  type TemporaryPhoto,
} from '@/platform/photos';

import type { FakeFiles } from './FakeFiles';

/** Produces real JPEG files, so that the server accepts their upload. */
export class FakePhotos implements Photos {
  cameraResult: TakePhotoResult['status'] = 'taken';
  /** The number of photos that the user selects in the library; 0 cancels. */
  selectionCount = 1;
  sourceSize: PhotoSize = { width: 2000, height: 1500 };

  constructor(private readonly files: FakeFiles) {}

  async takePhoto(): Promise<TakePhotoResult> {
    if (this.cameraResult !== 'taken') return { status: this.cameraResult };
    return { status: 'taken', photo: await this.createPhoto(this.sourceSize) };
  }

  pickPhotos(maxCount: number): Promise<TemporaryPhoto[]> {
    const length = Math.min(this.selectionCount, maxCount);
    return Promise.all(Array.from({ length }, () => this.createPhoto(this.sourceSize)));
  }

  resizePhoto(photo: TemporaryPhoto): Promise<TemporaryPhoto> {
    return this.createPhoto(calculatePhotoSize(photo));
  }

  private async createPhoto(size: PhotoSize): Promise<TemporaryPhoto> {
    const image = sharp({ create: { ...size, channels: 3, background: 'teal' } });
    return { ...size, uri: await this.files.writeTemporaryFile(await image.jpeg().toBuffer()) };
  }
}
