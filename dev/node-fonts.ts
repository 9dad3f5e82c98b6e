import { readFileSync } from 'node:fs';

import type { DocumentFonts } from '@/types/platform';

function readFont(style: string): string {
  return readFileSync(
    require.resolve(`@expo-google-fonts/inter/${style}/Inter_${style}.ttf`),
    'base64',
  );
}

export function readDocumentFonts(): DocumentFonts {
  return { regular: readFont('400Regular'), semibold: readFont('600SemiBold') };
}
