/** Graphic: `{uri, name}`, a JPEG as a data URI. As a PNG, its gradient would be too heavy for chat apps to unfurl. */
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { downloadInBrowser, safeFileName, writeOnPhone } from './files.js';
import { formDataOf } from './uploads.js';

const JPEG = 'image/jpeg';

const LEAVE_OUT = 'data-html2canvas-ignore';

const everythingAround = (node) =>
  node === document.body
    ? []
    : [...node.parentElement.children, ...everythingAround(node.parentElement)].filter((other) => other !== node);

/** A view as a data URI of exactly this many pixels. iOS alone reads the size as points. */
export async function captureGraphic(view, { width, height }) {
  // Fetched on first use: its browser half is larger than any screen.
  const { captureRef } = await import('react-native-view-shot');
  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const options = { width: width / scale, height: height / scale, format: 'jpg', quality: 0.92, result: 'data-uri' };
  // In a browser the capture starts by copying the whole page, down to the scoring grid under this screen.
  const unwanted = Platform.OS === 'web' ? everythingAround(view) : [];
  for (const node of unwanted) node.setAttribute(LEAVE_OUT, '');
  try {
    return await captureRef(view, options);
  } finally {
    for (const node of unwanted) node.removeAttribute(LEAVE_OUT);
  }
}

const fileOnPhone = ({ uri, name }) => writeOnPhone(uri.slice(uri.indexOf(',') + 1), name, { encoding: 'base64' });

export const graphicAsFormData = (graphic) =>
  formDataOf(Platform.OS === 'web' ? graphic.uri : fileOnPhone({ ...graphic, name: 'upload.jpg' }), {
    name: 'upload.jpg',
    type: JPEG,
  });

/** Opens the system's share sheet. A browser that has none, or will not open it, downloads the graphic. */
export async function shareGraphic(graphic, text) {
  if (Platform.OS !== 'web') return shareAsync(fileOnPhone(graphic), { mimeType: JPEG, UTI: 'public.jpeg' });
  const blob = await (await fetch(graphic.uri)).blob();
  const post = { text, files: [new File([blob], safeFileName(graphic.name), { type: JPEG })] };
  const wasDismissed = (error) => error.name === 'AbortError';
  const opened = navigator.canShare?.(post) && (await navigator.share(post).then(() => true, wasDismissed));
  if (!opened) downloadInBrowser(blob, graphic.name);
}
