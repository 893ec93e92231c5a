import { afterEach, describe, expect, it, jest } from '@jest/globals';
import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  type ImagePickerResult,
  type PermissionResponse,
} from 'expo-image-picker';
import { photoPickerAdapter } from './photo-picker-adapter';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PICKED_URI = 'file:///cache/ImagePicker/1.heic';
const ENCODED_URI = 'file:///cache/ImageManipulator/2.jpg';
const PICKER_RESULT: ImagePickerResult = {
  canceled: false,
  assets: [{ uri: PICKED_URI, width: 4032, height: 3024 }],
};

afterEach(() => void jest.clearAllMocks());

describe('pickPhotos', () => {
  function setCameraPermission(granted: boolean) {
    jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted } as PermissionResponse);
  }

  it('returns the photo that the camera took', async () => {
    setCameraPermission(true);
    jest.mocked(launchCameraAsync).mockResolvedValue(PICKER_RESULT);

    const result = await photoPickerAdapter.pickPhotos('camera', 4);

    expect(result).toEqual({ ok: true, value: [PICKED_URI] });
  });

  it('does not open the camera without permission', async () => {
    setCameraPermission(false);

    const result = await photoPickerAdapter.pickPhotos('camera', 4);

    expect(result).toEqual({ ok: false, code: 'permission_denied' });
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  it('rejects when the camera fails', async () => {
    setCameraPermission(true);
    jest.mocked(launchCameraAsync).mockRejectedValue(new Error('Failed to resolve activity'));

    await expect(photoPickerAdapter.pickPhotos('camera', 4)).rejects.toThrow('resolve activity');
  });

  it('limits the library to maxCount images', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue(PICKER_RESULT);

    await photoPickerAdapter.pickPhotos('library', 3);

    expect(launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: ['images'],
      quality: 1,
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: 3,
    });
  });

  it('opens the library without requesting a permission', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue(PICKER_RESULT);

    await photoPickerAdapter.pickPhotos('library', 3);

    expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
    expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  it('returns no photos when the user cancels', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await photoPickerAdapter.pickPhotos('library', 4)).toEqual({ ok: true, value: [] });
  });
});

describe('encodePhoto', () => {
  function mockDecodedImage(width = 4032, height = 3024) {
    const original = { width, height, release: jest.fn() };
    const saveAsync = jest.fn(async (_options: object) => ({ uri: ENCODED_URI }));
    const resized = { saveAsync, release: jest.fn() };
    const renderedImages = [original, resized];
    const context = {
      renderAsync: jest.fn(async () => renderedImages.shift()),
      resize: jest.fn().mockReturnThis(),
      release: jest.fn(),
    };
    jest
      .mocked(ImageManipulator.manipulate)
      .mockReturnValue(context as unknown as ImageManipulatorContext);
    return { context, original, resized };
  }

  it('resizes by the upright size of the decoded image', async () => {
    const { context } = mockDecodedImage(3024, 4032);

    await photoPickerAdapter.encodePhoto(PICKED_URI);

    expect(context.resize).toHaveBeenCalledWith({ width: 1200, height: 1600 });
  });

  it('writes a new JPEG even for a small image, which removes its EXIF data', async () => {
    const { resized } = mockDecodedImage(640, 480);

    expect(await photoPickerAdapter.encodePhoto(PICKED_URI)).toBe(ENCODED_URI);
    expect(resized.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  it('releases the context when decoding fails', async () => {
    const { context } = mockDecodedImage();
    context.renderAsync.mockRejectedValue(new Error('Loading bitmap failed'));

    await expect(photoPickerAdapter.encodePhoto(PICKED_URI)).rejects.toThrow('Loading bitmap');

    expect(context.release).toHaveBeenCalledTimes(1);
  });

  it('releases every native object when saving fails', async () => {
    const nativeObjects = mockDecodedImage();
    nativeObjects.resized.saveAsync.mockRejectedValue(new Error('ENOSPC'));

    await expect(photoPickerAdapter.encodePhoto(PICKED_URI)).rejects.toThrow('ENOSPC');

    for (const { release } of Object.values(nativeObjects)) {
      expect(release).toHaveBeenCalledTimes(1);
    }
  });
});
