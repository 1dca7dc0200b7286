import { fileTypeSchema, PET_PHOTO_SIDE } from '@vetpractice/contract/files';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { RequestFailure } from '@/services/api';

import type { FilePicker, FileSource, PickedFile } from './types';

const JPEG_QUALITY = 0.92;

/** The system's pickers hand over a copy in the cache, which would outlast a sign-out. */
export function discardPicked(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const copy = new File(uri);
  if (copy.exists) copy.delete();
}

async function pickMedia(
  source: FileSource,
  options: ImagePicker.ImagePickerOptions,
): Promise<ImagePicker.ImagePickerAsset | undefined> {
  if (source !== 'camera') return (await ImagePicker.launchImageLibraryAsync(options)).assets?.[0];
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new RequestFailure(0, {
      code: 'photo_camera_denied',
      message: 'The camera is not allowed',
    });
  }
  return (await ImagePicker.launchCameraAsync({ ...options, mediaTypes: 'images' })).assets?.[0];
}

/** Re-encoding also turns the picture upright and drops its position. */
async function toJpeg(asset: ImagePicker.ImagePickerAsset, width?: number): Promise<PickedFile> {
  const editor = ImageManipulator.manipulate(asset.uri);
  if (width && width < asset.width) editor.resize({ width });
  const image = await editor.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  discardPicked(asset.uri);
  return { uri, name: `${(asset.fileName ?? 'photo').replace(/\.\w+$/, '')}.jpg` };
}

export const photoPicker: FilePicker = {
  sources: ['library', 'camera'],
  async pick(source) {
    const asset = await pickMedia(source, { mediaTypes: 'images' });
    return asset ? toJpeg(asset, 2 * PET_PHOTO_SIDE) : null;
  },
};

export const recordPicker: FilePicker = {
  sources: ['document', 'library', 'camera'],
  async pick(source) {
    if (source === 'document') {
      return (await getDocumentAsync({ type: fileTypeSchema.options })).assets?.[0] ?? null;
    }
    // Left alone, an iPhone hands over QuickTime videos and HEIC photos.
    const asset = await pickMedia(source, {
      mediaTypes: ['images', 'videos'],
      videoExportPreset: ImagePicker.VideoExportPreset.H264_1920x1080,
    });
    if (!asset) return null;
    if (asset.type === 'image' && !fileTypeSchema.safeParse(asset.mimeType).success) {
      return toJpeg(asset);
    }
    return { uri: asset.uri, name: asset.fileName ?? '', size: asset.fileSize };
  },
};
