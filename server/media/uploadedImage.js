import { LIMITS } from '@tallyho/rules/limits';
import { badRequest, tooLarge } from '../core/errors.js';
import { strangeExtension } from '../core/fileNames.js';
import { refuseUnreadable } from './reencode.js';

const EXTENSIONS = ['jpg', 'jpeg', 'jfif', 'png', 'webp', 'gif', 'avif'];
const MULTIPART_FRAMING_BYTES = 16_384;

const overLimit = () => tooLarge(`An image can be at most ${LIMITS.imageBytes >> 20} MB`);

async function readFilePart(request) {
  const limits = { fileSize: LIMITS.imageBytes, files: 1, fields: 10 };
  try {
    // The parser's own refusal misses a file that is cut between two chunks.
    const part = await request.file({ limits, throwFileSizeLimit: false });
    return { fileName: part.filename, bytes: await part.toBuffer(), isCut: part.file.truncated };
  } catch {
    throw badRequest('Send one image, as the multipart field "file"');
  }
}

/** The bytes of a request's one file. */
export async function uploadedImage(request) {
  // The parser would wait for the whole of an oversized file before refusing it.
  if (request.headers['content-length'] > LIMITS.imageBytes + MULTIPART_FRAMING_BYTES) throw overLimit();
  const { fileName, bytes, isCut } = await readFilePart(request);
  if (isCut) throw overLimit();
  if (strangeExtension(fileName, EXTENSIONS)) refuseUnreadable();
  return bytes;
}
