/** The outcome of reading a text field. `message` is shown beside the field. */
export type ParseResult<Value> =
  { isValid: true; value: Value } | { isValid: false; message: string };

export interface NumberLimits {
  min: number;
  max: number;
  isInteger?: boolean;
  /** Names the valid range, such as "Enter a rate from 0 to 10%." */
  message: string;
}

const NUMBER_PATTERNS = [
  { decimalSeparator: '.', pattern: /^(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?$/ },
  { decimalSeparator: ',', pattern: /^(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?$/ },
];

/** Maps Arabic digits and separators to ASCII, and removes units and group spaces. */
function normalizeNumberText(text: string): string {
  return text
    .normalize('NFKC')
    .trim()
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/٬/g, ',')
    .replace(/(\d)[\s'’](?=\d{3}(?!\d))/g, '$1')
    .replace(/^([-−–+]?)(?:[\s$]|usd)+|(?:[\s$%]|usd)+$/gi, '$1');
}

/** The distinct values of `text` under the decimal point and the decimal comma conventions. */
function listInterpretations(text: string): number[] {
  const cleanText = normalizeNumberText(text);
  const sign = /^[-−–]/.test(cleanText) ? -1 : 1;
  const digits = cleanText.replace(/^[-−–+]/, '');
  if (!/\d/.test(digits)) return [];

  const values = NUMBER_PATTERNS.filter(({ pattern }) => pattern.test(digits)).map(
    ({ decimalSeparator }) => {
      const parts = digits.split(decimalSeparator).map((part) => part.replace(/\D/g, ''));
      return sign * Number(parts.join('.'));
    },
  );
  return [...new Set(values)];
}

/**
 * Reads a typed number within inclusive limits, with either separator convention. "1,250" is 1250
 * or 1.25, whichever is within the limits; if both are, the entry is ambiguous.
 */
export function parseNumber(text: string, limits: NumberLimits): ParseResult<number> {
  const interpretations = listInterpretations(text);
  // A whole number is not typed with three decimals, so "1,000" is only 1000.
  const candidates = limits.isInteger ? [Math.max(...interpretations)] : interpretations;
  const [value, alternativeValue] = candidates.filter(
    (candidate) =>
      candidate >= limits.min &&
      candidate <= limits.max &&
      (!limits.isInteger || Number.isInteger(candidate)),
  );
  if (value === undefined) return { isValid: false, message: limits.message };
  if (alternativeValue !== undefined) {
    return {
      isValid: false,
      message: `“${text.trim()}” can be read two ways. Leave out the thousands separator, or use two decimals.`,
    };
  }
  return { isValid: true, value };
}
