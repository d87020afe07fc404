import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { Platform } from 'react-native';

/** Half an inch, in points: more than any printer leaves blank. */
const MARGIN = 36;

/** The address by which a printout can load a file. The web view that prints on a phone may read no local file. */
export async function printableUri(uri) {
  if (!uri.startsWith('file:')) return uri;
  const file = new File(uri);
  return `data:${file.type};base64,${await file.base64()}`;
}

/** The same for a file that ships with the app, such as a font. */
export async function printableAsset(module) {
  const asset = Asset.fromModule(module);
  return Platform.OS === 'web' ? asset.uri : printableUri((await asset.downloadAsync()).localUri);
}

let lastFrame;

// In a browser expo-print would print the screen. The frame outlives the call, since some dialogs do not block.
async function printInFrame(html) {
  lastFrame?.remove();
  const frame = (lastFrame = Object.assign(document.createElement('iframe'), { name: 'printout', srcdoc: html }));
  frame.sandbox = 'allow-same-origin allow-modals';
  frame.style.cssText = 'position: fixed; top: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  await Promise.allSettled([...frame.contentDocument.fonts].map((font) => font.load()));
  frame.contentWindow.print();
}

const withStyle = (html, css) => html.replace('</head>', `<style>${css}</style></head>`);

/** Opens the system's print dialog. `paper` is `{width, height}` in points. */
export async function printHtml(html, { width, height }) {
  const room = height - 2 * MARGIN;
  if (Platform.OS === 'ios') {
    const margins = { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN };
    // WebKit scales a page as it prints, so a tenth is left spare.
    const sized = withStyle(html, `:root { --page: ${room * 0.9}pt }`);
    return printAsync({ html: sized, width, height, margins }).catch((error) => {
      // This is how iOS says that the dialog was closed.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
  }
  const sized = withStyle(
    html,
    `:root { --page: ${room}pt } @page { size: ${width}pt ${height}pt; margin: ${MARGIN}pt }`,
  );
  return Platform.OS === 'web' ? printInFrame(sized) : printAsync({ html: sized, width, height });
}
