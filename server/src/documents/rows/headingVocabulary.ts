import { anywhere, atStart } from './vocabulary.ts';

export const CREDIT_NOTE = atStart(
  '(storno|rechnungs)?gutschrift(s?(nummer|nr))?|stornorechnung|rechnungskorrektur|korrekturrechnung',
  'credit (note|memo)',
  '(facture d.)?avoir',
  'nota (di )?(ac)?credito',
  'factura (rectificativa|de abono)|nota de (credito|abono)|abono',
);
export const INVOICE = anywhere(
  '[a-z]*rechnungs?(nummer|nr)?|beleg(nummer|nr)?',
  'invoice',
  'facture',
  'fattura|documento',
  'factura',
);
export const ORDER = anywhere(
  'bestell(ung|nummer|nr)?|bon',
  'order|receipt',
  'commande|ticket',
  'ordine',
  'pedido',
);
export const INVOICE_DATE = anywhere(
  '(rechnungs|beleg|ausstellungs)-?datum',
  '(invoice|issue) date|date of issue',
  'date (de (la )?factur[a-z]+|d.emission)',
  'data (della )?(fattura|documento)',
  'fecha (de (la )?)?(factura|emision|expedicion)',
);
export const OTHER_DATE = anywhere(
  '(liefer|leistungs|fallig|bestell)[a-z]*|zahlbar|bis',
  'due|delivery|until|order',
  'echeance|livraison|commande',
  'scadenza|consegna|ordine|ddt',
  'vencimiento|entrega|pedido',
);
export const SELLER = anywhere(
  'verkauft von',
  'sold by',
  'vendu par',
  'venduto da',
  'vendido por',
);
export const BUYER = atStart(
  'kaufer|kunde|(rechnungs|liefer)(adresse|anschrift|empfanger)',
  '(bill|billed|ship|invoice) to|customer|buyer',
  'client|adresse de|facture a',
  'cliente|destinatario|spett',
  'facturar a|datos del cliente',
);
export const CURRENCY_LABEL = anywhere(
  '(rechnungs)?wahrung|preise|betrage',
  'currency|prices|amounts',
  'devise|montants',
  'valuta|divisa|prezzi|importi',
  'moneda|precios|importes',
);

// Matches printed text, since only its capitals tell `AG` or `SA` from a word.
export const LEGAL_FORM =
  /\s(GmbH( & Co\.? KG)?|GMBH|AG|KG|UG|OHG|GbR|e\.\s?K\.|Ltd\.?|Limited|LLC|Inc\.?|SARL|SASU?|EURL|S\.?[àa] ?r\.l\.|S\.?[Rr]\.?[Ll]\.?|S\.?[Pp]\.?[Aa]\.?|S\.n\.c\.|S\.[Aa]\.[Ss]\.|S\.?[AL]\.?(U\.?)?|B\.?V\.?)(?![\p{L}\d])/u;
