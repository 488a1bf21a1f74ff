// The wording of invoices. Where a list has five parts, they are German,
// English, French, Italian and Spanish. Patterns match text after `fold`.

/** Lower case without accents, which OCR drops or invents. */
export function fold(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

function anywhere(...parts: string[]): RegExp {
  return new RegExp(`(?<![a-z])(?:${parts.join('|')})(?![a-z])`);
}

function atStart(...parts: string[]): RegExp {
  return new RegExp(`^[^a-z]*(?:${parts.join('|')})(?![a-z])`);
}

export const QUANTITY = anywhere(
  '[a-z]*menge|anzahl|anz|stuckzahl',
  'quantity|qty',
  'quantite|qte|nombre',
  'quantita|q\\.?ta|quant',
  'cantidad|cant|unidades',
);
export const UNIT = anywhere(
  'stuck|stck|stk?|kg',
  'units?|pcs?|ea',
  'pieces?|unites?',
  'pezzi|pz',
  'uds?|unid',
);
export const TITLE = anywhere(
  '[a-z]*bezeichnung|[a-z]*beschreibung|artikel(name)?|produkte?|leistung',
  'description|items?|products?',
  'designation|libelle|articles?|produits?',
  'descrizione|articol[oi]|prodott[oi]',
  'descripcion|concepto|articulos?|productos?',
);
export const PRICE = anywhere(
  '[a-z]*(preis|betrag|wert|summe)|gesamt|netto|brutto',
  'price|amount|(sub)?total|net|gross|cost|value',
  'prix|montant|p\\.?u|ht|ttc',
  'prezzo|importo|(sub)?totale|imponibile|valore',
  'precio|importe|neto',
);
export const BARCODE = anywhere('ean|gtin|upc|isbn|barcode|barres?|barras');
export const NOT_A_BARCODE = anywhere(
  'gln|iln|iban|siret|tel|telefon|fax|imei|serien[a-z]*|serial',
);
export const REFERENCE = anywhere(
  'pos|position|nr|[a-z]*nummer|uvp',
  'no|sku|code|rrp',
  'ref|reference|pvc',
  'cod|codice',
  'codigo|referencia',
);

export const VAT = anywhere(
  'mwst|ust|(mehrwert|umsatz)?steuer(satz|betrag)?',
  'vat|tax(es)?',
  't\\.?v\\.?a|taxe',
  'i\\.?v\\.?a|impost[ae]|aliquota',
  'impuestos?|cuota',
);
export const WITH = anywhere(
  'inkl|inklusive|mit|enthalt[a-z]*|davon',
  'inc|incl|includ(es|ed|ing)',
  'dont|incluse?s?|comprise',
  'inclus[ao]|compresa|di cui',
  'con|inclu(id[oa]s?|ye)',
);
export const WITHOUT = anywhere(
  'ohne|exkl|zzgl',
  'ex|excl|excluding|before',
  'hors',
  'escl|esclusa|senza',
  'sin|excluido',
);
export const GROSS = anywhere('brutto[a-z]*|gross|ttc|pvp');
export const NET = anywhere(
  'netto[a-z]*|neto?(?! a pa)|ht|imponibile|imponible',
);
export const ALREADY_INCLUDED = atStart(
  'inkl|davon|enthalt[a-z]*',
  'incl|includes|including|of which',
  'dont',
  'di cui',
  'incluye',
);

export const SUBTOTAL = atStart(
  '(zwischen|positions|artikel)summe|warenwert',
  'sub-? ?totale?|items? (sub)?total',
  'sous-? ?total|total (des )?(produits|articles)',
  'totale (merce|parziale|prodotti)',
  'total (productos|articulos)',
);
export const TOTAL = atStart(
  '[a-z]*summe|gesamt(preis|wert)?|(gesamt|rechnungs|end|netto|brutto|zahl)-?betrag|netto|brutto|zu zahlen',
  '((grand|net|order|invoice|gross) )?total|(amount|balance) due|(net|gross) amount|((amount|due) )?payable',
  'montant (total|ht|ttc)|(net )?a payer',
  'totale|importo totale|imponibile|(netto a|da) pagare',
  'importe total|base imponible|a pagar',
);
export const CARRIED_OVER = atStart(
  'ubertrag|seitensumme',
  '(carried|brought) (forward|over)',
  '(a )?report(er)?',
  'riporto|a riportare',
  'suma (y sigue|anterior)',
);

export const FREIGHT = anywhere(
  '(versand|liefer|fracht|transport|verpackungs)(kosten|pauschale)|versand|fracht|porto|lieferung',
  'shipping|delivery|freight|postage|carriage',
  'frais|livraison|expedition|port ht',
  'spedizione|trasporto|spese|consegna',
  'envio|portes|transporte|gastos',
);
export const FEE = anywhere(
  '[a-z]*(zuschlag|gebuhr)|verpackung',
  'fee|surcharge|handling',
  'port|transport|emballage|eco-?(part[a-z]*|taxe)',
  'imballo|bollo|contrassegno',
  'recargo|embalaje',
);
export const DEPOSIT = anywhere(
  '[a-z]*pfand[a-z]*|leergut',
  'deposit',
  'consigne',
  'cauzione',
  'fianza',
);
export const DISCOUNT = anywhere(
  '[a-z]*(rabatt|nachlass)|rab|abschlag|preisvorteil',
  'discount|disc',
  'remise|rem|reduction',
  'scont[oi]|sc',
  'descuento|dto|dcto',
);
export const VOUCHER = anywhere(
  'gutschein',
  'voucher|coupon',
  'code promo',
  'buono',
  'cupon',
);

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

// These match printed text, since folding would turn codes into common words.
export const EURO = /€|\bEUR\b|\b[Ee]uros?\b/;
export const OTHER_CURRENCY =
  /[$£¥₺₹]|\b(USD|GBP|CHF|PLN|CZK|SEK|DKK|NOK|HUF|RON|CNY|RMB|HKD|JPY|CAD|AUD|TRY|INR|AED|kr)\b|\b(zł|Kč)(?!\p{L})/u;
export const LEGAL_FORM =
  /\s(GmbH( & Co\.? KG)?|GMBH|AG|KG|UG|OHG|GbR|e\.\s?K\.|Ltd\.?|Limited|LLC|Inc\.?|SARL|SASU?|EURL|S\.?[àa] ?r\.l\.|S\.?[Rr]\.?[Ll]\.?|S\.?[Pp]\.?[Aa]\.?|S\.n\.c\.|S\.[Aa]\.[Ss]\.|S\.?[AL]\.?(U\.?)?|B\.?V\.?)(?![\p{L}\d])/u;
