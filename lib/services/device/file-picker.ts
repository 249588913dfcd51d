import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickedFile } from '../interfaces';

export async function pickFile(): Promise<PickedFile | null> {
  // Android files CSV under several MIME types, and a narrower filter would disable some of them.
  const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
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
