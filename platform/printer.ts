import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { Printer } from '@/types/platform';

import { prepareExportFile } from './file-store';

const POINTS_PER_MILLIMETER = 72 / 25.4;
const VERTICAL_MARGIN = 18 * POINTS_PER_MILLIMETER;
const HORIZONTAL_MARGIN = 16 * POINTS_PER_MILLIMETER;

const A4_OPTIONS = {
  width: 595,
  height: 842,
  // iOS reads only these margins, and Android only the equal ones in the documents' @page rule.
  margins: {
    top: VERTICAL_MARGIN,
    bottom: VERTICAL_MARGIN,
    left: HORIZONTAL_MARGIN,
    right: HORIZONTAL_MARGIN,
  },
  // Android would otherwise apply the system's text size to the PDF.
  textZoom: 100,
};

async function readFontBase64(moduleId: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(moduleId).downloadAsync();
  if (localUri === null) throw new Error(`Font asset ${name} has no localUri.`);
  return new File(localUri).base64();
}

export const printer: Printer = {
  async loadFonts() {
    const [regular, semibold] = await Promise.all([
      readFontBase64(Inter_400Regular),
      readFontBase64(Inter_600SemiBold),
    ]);
    return { regular, semibold };
  },

  async printToPdf(html, name) {
    const { uri } = await printToFileAsync({ html, ...A4_OPTIONS });
    const destination = prepareExportFile(name);
    await new File(uri).move(destination, { overwrite: true });
    return { uri: destination.uri, name, mimeType: 'application/pdf' };
  },
};
