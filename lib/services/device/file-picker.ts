import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { PickedFile } from '../interfaces';

export async function pickFile(): Promise<PickedFile | null> {
  const result = await getDocumentAsync({
    // Android gives CSV files several MIME types, and a narrower filter would disable some of them.
    type: '*/*',
    // iOS already hands over a temporary copy. Copying that again would leave the first one behind.
    copyToCacheDirectory: Platform.OS !== 'ios',
  });
  const asset = result.assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  return {
    name: asset.name,
    sizeBytes: copy.size,
    readBytes: () => copy.bytes(),
    deleteCopy: () => copy.delete(),
  };
}
