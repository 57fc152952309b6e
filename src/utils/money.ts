// An amount is a decimal string, as in the API. Arithmetic uses whole cents.

const AMOUNT_INPUT_PATTERN = /^(\d{0,9})(?:[.,](\d{0,2}))?$/;

// Creating a formatter is slow on Hermes, and lists format many amounts.
const formatters = new Map<string, Intl.NumberFormat>();

export function formatMoney(amount: string, currency: string, fractionDigits: number): string {
  const key = `${currency}:${fractionDigits}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  formatters.set(key, formatter);
  return formatter.format(Number(amount));
}

/** Reads typed money or hours, with a decimal point or comma. Returns null for anything else. */
export function parseAmount(text: string): string | null {
  const [, whole = '', fraction = ''] = AMOUNT_INPUT_PATTERN.exec(text.trim()) ?? [];
  return whole || fraction ? `${Number(whole)}.${fraction.padEnd(2, '0')}` : null;
}

export function convertToCents(amount: string): number {
  return Math.round(Number(amount) * 100);
}

export function convertFromCents(cents: number): string {
  return (cents / 100).toFixed(2);
}

/** `cost` as a fraction of `price`, or null for an asset without a price. */
export function getPriceFraction(cost: string, price: string | null): number | null {
  return Number(price) > 0 ? Number(cost) / Number(price) : null;
}
