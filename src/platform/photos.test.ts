import { calculatePhotoSize } from './photos';

describe('calculatePhotoSize', () => {
  it('limits the width of a landscape photo to 1600 px', () => {
    expect(calculatePhotoSize({ width: 4032, height: 3024 })).toEqual({
      width: 1600,
      height: 1200,
    });
  });

  it('limits the height of a portrait photo to 1600 px', () => {
    expect(calculatePhotoSize({ width: 3024, height: 4032 })).toEqual({
      width: 1200,
      height: 1600,
    });
  });

  it('does not upscale a small photo', () => {
    expect(calculatePhotoSize({ width: 640, height: 480 })).toEqual({ width: 640, height: 480 });
  });

  it('keeps the short side at 1 px or more', () => {
    expect(calculatePhotoSize({ width: 16000, height: 2 })).toEqual({ width: 1600, height: 1 });
  });
});
