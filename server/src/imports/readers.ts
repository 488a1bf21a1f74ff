export { readFile } from '../documents/readFile.ts';
export { readMail } from '../documents/readMail.ts';
export { readScan } from '../documents/readScan.ts';
