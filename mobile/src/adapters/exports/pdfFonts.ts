import { Asset } from 'expo-asset';
import { PDF_FONT_FAMILIES } from '../../services/documents/pdfStyles';
import { FONT_ASSETS, FONT_FAMILIES } from '../../theme/fonts';

const PDF_FONTS = [
  // Declared bold, so that a letter it lacks, such as Ș, falls back to an equally heavy one.
  { family: PDF_FONT_FAMILIES.display, weight: 700, assetId: FONT_ASSETS[FONT_FAMILIES.display] },
  { family: PDF_FONT_FAMILIES.body, weight: 400, assetId: FONT_ASSETS[FONT_FAMILIES.regular] },
  { family: PDF_FONT_FAMILIES.body, weight: 700, assetId: FONT_ASSETS[FONT_FAMILIES.bold] },
];

/** The fonts are inline because the web view that prints cannot read the app's files. */
export async function loadFontFaceRules(
  readBase64: (uri: string) => Promise<string>,
): Promise<string> {
  const rules = PDF_FONTS.map(async ({ family, weight, assetId }) => {
    const asset = await Asset.fromModule(assetId).downloadAsync();
    const source = `url(data:font/ttf;base64,${await readBase64(asset.localUri ?? asset.uri)})`;
    return `@font-face { font-family: ${family}; font-weight: ${weight}; font-display: swap; src: ${source}; }`;
  });
  return (await Promise.all(rules)).join('');
}
