import { CURRENCIES, getMinorUnitsPerMajorUnit } from "@rondara/functions/domain/currencies";
import { MAX_AMOUNT_MAJOR_UNITS, MIN_AMOUNT_MAJOR_UNITS } from "@rondara/functions/domain/limits";
import countryToCurrency from "country-to-currency";

// Roughly how many units of a currency a saver sets aside where one in the United States sets aside
// a dollar. These model-written magnitudes size a suggestion. They are not exchange rates.
const CURRENCIES_BY_SCALE = {
  0.3: "BHD KWD OMR JOD",
  1.5: "AUD CAD NZD BAM BBD BGN BZD FJD GEL TND TOP AWG ANG WST",
  3: "AED QAR SAR ILS BRL PEN MYR PLN RON BYN XCD PGK LYD TMT BOB",
  5: "CNY GHS GTQ TTD TJS SBD SVC MAD BWP",
  10: "MXN ZAR HKD MOP DKK NOK SEK NAD LSL SZL MDL SCR MVR ERN SLE STN ZMW ZWG",
  20: "EGP TRY THB TWD CZK UAH HNL NIO SRD MRU MUR AFN MZN GMD",
  30: "INR PHP DOP UYU MKD BTN KGS",
  50: "KES BDT NPR ETB RUB ALL RSD CVE DZD HTG CUP",
  100: "JPY PKR LKR JMD ISK XPF VUV DJF LRD GYD YER VES",
  250: "XOF XAF HUF KZT AMD KMF SOS SDG AOA",
  500: "NGN CLP CRC ARS RWF MWK IQD KPW",
  1000: "KRW TZS CDF BIF MMK UGX MGA MNT SSP",
  2000: "COP KHR SYP",
  5000: "IDR PYG GNF UZS LAK",
  10000: "VND IRR LBP",
};

export function getCountryCurrency(country) {
  const currency = countryToCurrency[country];
  return CURRENCIES.includes(currency) ? currency : "USD";
}

/** Returns a round share, in minor units of `currency`, that compares to `dollarAmount`. */
export function estimateShare(dollarAmount, currency) {
  const [scale = 1] =
    Object.entries(CURRENCIES_BY_SCALE).find(([, codes]) => codes.includes(currency)) ?? [];
  const majorUnits = dollarAmount * Number(scale);
  // Rounds to a leading 1, 1.5, 2, 2.5 and so on.
  const step = 10 ** Math.floor(Math.log10(majorUnits)) / 2;
  const roundedUnits = Math.round(Math.round(majorUnits / step) * step);
  const allowedUnits = Math.min(
    Math.max(roundedUnits, MIN_AMOUNT_MAJOR_UNITS),
    MAX_AMOUNT_MAJOR_UNITS,
  );
  return allowedUnits * getMinorUnitsPerMajorUnit(currency);
}
