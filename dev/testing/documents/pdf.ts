import { PDFDict, PDFDocument, PDFName, StandardFonts } from '@cantoo/pdf-lib';

export interface PdfOptions {
  /** Embedded files, by name. */
  attachments?: Record<string, Buffer>;
  password?: string;
}

/** A page is fixed-width text, or a JPEG as a scanner would store it. */
export async function makePdf(
  pages: (string | Buffer)[],
  { attachments = {}, password }: PdfOptions = {},
): Promise<Buffer> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const font = await pdf.embedFont(StandardFonts.Courier);
  for (const content of pages) {
    const page = pdf.addPage();
    if (typeof content !== 'string') {
      page.drawImage(
        await pdf.embedJpg(new Uint8Array(content)),
        page.getSize(),
      );
      continue;
    }
    for (const [row, line] of content.split('\n').entries()) {
      for (const cell of line.matchAll(/\S+( \S+)*/g)) {
        page.drawText(cell[0], {
          x: 50 + cell.index * 6,
          y: 780 - row * 15,
          size: 10,
          font,
        });
      }
    }
  }
  for (const [name, bytes] of Object.entries(attachments)) {
    await pdf.attach(bytes, name);
  }
  if (password) {
    pdf.encrypt({ userPassword: password, ownerPassword: password });
  }
  return Buffer.from(await pdf.save());
}

/** Moves the list of attachments one level down, as some writers store it. */
export async function nestAttachments(bytes: Buffer): Promise<Buffer> {
  const pdf = await PDFDocument.load(bytes);
  const key = PDFName.of('EmbeddedFiles');
  const names = pdf.catalog.lookup(PDFName.of('Names'), PDFDict);
  const list = pdf.context.register(names.lookup(key, PDFDict));
  names.set(key, pdf.context.obj({ Kids: [list] }));
  return Buffer.from(await pdf.save());
}
