import { MAX_IMPORT_BYTES } from '@margenfox/contract';
import { UnreadableDocument } from './document.ts';

export type Format = 'xml' | 'pdf' | 'image';

// Some senders put stray bytes before the PDF signature.
const HEAD_BYTES = 1024;
const IMAGE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const XML = /^(\xef\xbb\xbf)?\s*<(?!!doctype html|html)/i;

export function formatOf(bytes: Buffer): Format | null {
  const head = bytes.toString('latin1', 0, HEAD_BYTES);
  if (IMAGE.test(head)) {
    return 'image';
  }
  if (head.includes('%PDF-')) {
    return 'pdf';
  }
  return XML.test(head) ? 'xml' : null;
}

export function refuseIfTooLarge(bytes: Buffer): void {
  if (bytes.length > MAX_IMPORT_BYTES) {
    throw new UnreadableDocument('fileTooLarge');
  }
}
