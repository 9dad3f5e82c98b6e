import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { fromByteArray } from 'base64-js';
import { Asset } from 'expo-asset';

import type { DocumentFonts } from '@/types/platform';

async function fetchBase64(moduleId: number): Promise<string> {
  const response = await fetch(Asset.fromModule(moduleId).uri);
  return fromByteArray(new Uint8Array(await response.arrayBuffer()));
}

export async function fetchDocumentFonts(): Promise<DocumentFonts> {
  const [regular, semibold] = await Promise.all([
    fetchBase64(Inter_400Regular),
    fetchBase64(Inter_600SemiBold),
  ]);
  return { regular, semibold };
}
