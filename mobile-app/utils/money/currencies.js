const words = (text) => text.trim().split(/\s+/);

/** The ISO 4217 codes in everyday use. */
export const CURRENCIES = words(`
  AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF CHF CLP CNY
  COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GNF GTQ GYD HKD HNL HTG HUF IDR
  ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT
  MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR
  SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX USD UYU UZS VES
  VND VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW ZWG`);

const WHOLE = words('BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF');
const THOUSANDTHS = words('BHD IQD JOD KWD LYD OMR TND');

/** How many decimal places a currency has: none for the yen, three for the dinar. */
export function exponentOf(currency) {
  if (WHOLE.includes(currency)) return 0;
  return THOUSANDTHS.includes(currency) ? 3 : 2;
}

/** Minor units in one whole unit. */
export const unitOf = (currency) => 10 ** exponentOf(currency);

// A bare letter is money only where that currency is at home.
const LETTERS_AT_HOME = { F: 'XOF XAF XPF', N: 'NGN', Q: 'GTQ' };

// A sign that several currencies share lists the likeliest first.
const CURRENCIES_BY_SIGN = new Map(
  [
    ['$ dollar dollars', 'USD CAD AUD NZD SGD HKD MXN ARS CLP COP UYU TWD DOP JMD TTD BBD BSD FJD NAD'],
    ['peso pesos', 'MXN ARS CLP COP UYU DOP PHP'],
    ['€ euro euros ユーロ', 'EUR'],
    ['£', 'GBP EGP GIP'],
    ['¥ 円 yen', 'JPY CNY'],
    ['₨ rupees', 'INR PKR LKR NPR MUR'],
    // Brazil's text messages write "R$" as "RS".
    ['Rs', 'INR PKR LKR NPR MUR BRL'],
    ['FCFA CFA', 'XOF XAF'],
    ['Dh Dhs dirhams', 'AED MAD'],
    ['Bs', 'BOB VES'],
    ['reais', 'BRL'],
    ['kr', 'SEK NOK DKK ISK'],
    ['US$ $US U$S ドル', 'USD'],
    ['C$', 'CAD NIO'],
    ['CA$ $CA', 'CAD'],
    ['A$ AU$', 'AUD'],
    ['Fr SFr', 'CHF'],
    ...Object.entries({ NZ$: 'NZD', S$: 'SGD', HK$: 'HKD', MX$: 'MXN', NT$: 'TWD', R$: 'BRL', RM: 'MYR', Rp: 'IDR' }),
    ...Object.entries({ '₹': 'INR', '₩': 'KRW', '₺': 'TRY', '₽': 'RUB', '₴': 'UAH', '₪': 'ILS', '₱': 'PHP' }),
    ...Object.entries({ '₦': 'NGN', '₫': 'VND', '฿': 'THB', zł: 'PLN', Kč: 'CZK', Ft: 'HUF', lei: 'RON', 元: 'CNY' }),
    ...Object.entries({ R: 'ZAR', 'S/': 'PEN', KSh: 'KES', KD: 'KWD', BD: 'BHD', SR: 'SAR', QR: 'QAR', TL: 'TRY' }),
    ...Object.entries({ '₡': 'CRC', '₲ Gs': 'PYG', '₸': 'KZT', '₾': 'GEL', '₵ GH₵': 'GHS', '৳ Tk': 'BDT', 원: 'KRW' }),
    ...Object.entries({ RD$: 'DOP', TSh: 'TZS', USh: 'UGX', 'E£': 'EGP', DT: 'TND', Kz: 'AOA', MTn: 'MZN' }),
    ...Object.entries({ Ar: 'MGA', MK: 'MWK', 'B/': 'PAB', FBu: 'BIF', FRw: 'RWF', Birr: 'ETB', ...LETTERS_AT_HOME }),
  ].flatMap(([signs, codes]) => words(signs).map((sign) => [sign.toLowerCase(), words(codes)])),
);

/** Every sign and word that stands for a currency, in lower case. */
export const CURRENCY_SIGNS = [...CURRENCIES_BY_SIGN.keys()];

/** The currencies that a sign or a code can mean. None, if it is neither. */
export function currenciesSigned(sign) {
  const code = sign.toUpperCase();
  return CURRENCIES.includes(code) ? [code] : (CURRENCIES_BY_SIGN.get(sign.toLowerCase().replace(/\.$/, '')) ?? []);
}

/** The "AU" of "en-AU". */
export const regionOf = (localeTag) => /[-_]([A-Z]{2})\b/.exec(localeTag)?.[1] ?? null;

/** A country's own currency, whose code starts with the country's. One that shares a currency has none. */
export const nationalCurrency = (localeTag) => CURRENCIES.find((code) => code.startsWith(regionOf(localeTag)));

/** What a sign means to someone with that home `currency`, or else in that `locale`: "$" is AUD in Australia. */
export function currencyForSign(sign, { currency, locale }) {
  const candidates = currenciesSigned(sign);
  const likeliest = sign.toUpperCase() in LETTERS_AT_HOME ? null : candidates[0];
  return [currency, nationalCurrency(locale)].find((code) => candidates.includes(code)) ?? likeliest ?? null;
}
