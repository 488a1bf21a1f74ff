// The wording of invoices. Where a list has five parts, they are German,
// English, French, Italian and Spanish. Patterns match text after `fold`.

/** Lower case without accents, which OCR drops or invents. */
export function fold(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

export function anywhere(...parts: string[]): RegExp {
  return new RegExp(`(?<![a-z])(?:${parts.join('|')})(?![a-z])`);
}

export function atStart(...parts: string[]): RegExp {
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
export const UNIT_PRICE = atStart(
  '(einzel|stuck|grund)preis',
  'unit price|price each',
  'prix unitaire',
  'prezzo unitario',
  'precio unitario',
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
export const RATE = /%|satz|rate|taux|aliquota|tipo/;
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

// These match printed text, since folding would turn codes into common words.
export const EURO = /€|\bEUR\b|\b[Ee]uros?\b/;
export const OTHER_CURRENCY =
  /[$£¥₺₹]|\b(USD|GBP|CHF|PLN|CZK|SEK|DKK|NOK|HUF|RON|CNY|RMB|HKD|JPY|CAD|AUD|TRY|INR|AED|kr)\b|\b(zł|Kč)(?!\p{L})/u;
