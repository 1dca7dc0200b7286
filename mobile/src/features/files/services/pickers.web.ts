import { fileTypeSchema } from '@vetpractice/contract/files';
import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from './types';

export function discardPicked(uri: string): void {
  URL.revokeObjectURL(uri);
}

/** A phone's browser offers its camera and photos in the same dialog. */
function dialogFor(type: string[]): FilePicker['pick'] {
  return async () => {
    const asset = (await getDocumentAsync({ type, base64: false })).assets?.[0];
    return asset ? { ...asset, blob: asset.file } : null;
  };
}

export const photoPicker: FilePicker = {
  sources: ['library'],
  pick: dialogFor(['image/jpeg', 'image/png']),
};

export const recordPicker: FilePicker = {
  sources: ['document'],
  pick: dialogFor(fileTypeSchema.options),
};
