import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { calculatePhotoSize, type Photos } from '../photos';

const JPEG_QUALITY = 0.8;

export const photos: Photos = {
  async takePhoto() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };
    const photo = (await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })).assets?.[0];
    return photo ? { status: 'taken', photo } : { status: 'cancelled' };
  },

  async pickPhotos(maxCount) {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
    });
    // The fallback picker of older Android versions ignores selectionLimit.
    return assets?.slice(0, maxCount) ?? [];
  },

  async resizePhoto(photo) {
    const context = ImageManipulator.manipulate(photo.uri);
    // Measure the decoded image: a picker may report zero or the size before EXIF rotation.
    const original = await context.renderAsync();
    const resized = await context.resize(calculatePhotoSize(original)).renderAsync();
    try {
      return await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    } finally {
      // Native bitmaps are otherwise retained until the next garbage collection.
      for (const nativeObject of [resized, original, context]) nativeObject.release();
    }
  },
};
