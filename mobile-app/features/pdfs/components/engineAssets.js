import { Asset } from 'expo-asset';

import jbig2 from 'pdfjs-dist/wasm/jbig2.wasm';
import openJpeg from 'pdfjs-dist/wasm/openjpeg.wasm';

import { fontFiles } from '../../../constants/fontFiles.js';
import { fonts } from '../../../constants/theme.js';
import { toBase64 } from '../../../utils/bytes.js';

const folder = (name, files) => Object.fromEntries(files.keys().map((path) => [name + path.slice(1), files(path)]));

const ASSETS = {
  textFont: fontFiles[fonts.regular],
  'wasm/jbig2.wasm': jbig2,
  'wasm/openjpeg.wasm': openJpeg,
  ...folder('cmaps', require.context('../../../../node_modules/pdfjs-dist/cmaps', false, /\.bcmap$/)),
  // Only Foxit's. The TrueType fonts beside them are under the GPL.
  ...folder('fonts', require.context('../../../../node_modules/pdfjs-dist/standard_fonts', false, /\.pfb$/)),
};

/** One of the files that ship with the app, as base64 for a WebView, which cannot open them itself. */
export async function readAsset(name) {
  const { localUri, uri } = await Asset.fromModule(ASSETS[name]).downloadAsync();
  const response = await fetch(localUri ?? uri);
  return toBase64(new Uint8Array(await response.arrayBuffer()));
}
