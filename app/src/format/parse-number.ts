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

/** The distinct values of `text` under the decimal point and the decimal comma conventions. */
function listInterpretations(text: string): number[] {
  const cleanText = text.normalize('NFKC').replace(/[\s$%'’]|usd/gi, '');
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
  const [value, alternativeValue] = listInterpretations(text).filter(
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
