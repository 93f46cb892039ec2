const SMALL_CARDINALS = `zero one two three four five six seven eight nine ten eleven twelve
  thirteen fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const SMALL_ORDINALS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh
  twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth
  twentieth`.split(/\s+/);

const WORD_VALUES = new Map<string, number>([
  ...SMALL_CARDINALS.map((word, index) => [word, index] as const),
  ...TENS.map((word, index) => [word, (index + 2) * 10] as const),
  ...SMALL_ORDINALS.map((word, index) => [word, index + 1] as const),
  ['thirtieth', 30],
  ['oh', 0],
  ['o', 0],
]);

const CARDINAL = [...SMALL_CARDINALS, ...TENS, 'hundred', 'thousand'].join('|');
const BELOW_HUNDRED = `(?:(?:${TENS.join('|')})(?: (?:${SMALL_CARDINALS.slice(1, 10).join('|')}))?|${SMALL_CARDINALS.join('|')})`;

const HYPHENATED_COMPOUND = new RegExp(`\\b(${CARDINAL}|oh)-(?=[a-z])`, 'gi');
const ORDINAL = new RegExp(
  `\\b(?:(twenty|thirty) )?(${SMALL_ORDINALS.join('|')}|thirtieth)\\b`,
  'gi',
);
/** Matches "and" in "a hundred and ten", but not in "between five hundred and five fifty". */
const INNER_AND = new RegExp(
  `\\b(hundred|thousand) and (?=${BELOW_HUNDRED}\\b(?! (?:${CARDINAL}|oh)\\b))`,
  'gi',
);
/** In "one point two thousand" the scale applies to the whole number, not to the fraction. */
const SCALED_FRACTION = /\b(point(?: [a-z]+){1,2}) thousand\b/gi;
const NUMBER_PHRASE = new RegExp(
  `\\b(?:a (?=hundred|thousand))?((?:${CARDINAL})\\b(?: (?:${CARDINAL}|oh|o)\\b)*)( (?=day|dte|week|month))?`,
  'gi',
);

/** "twenty-two fifty" is $22.50, but "ten fifty" is more often $1,050 than $10.50. */
const MAX_SPOKEN_HUNDREDS = 12;
const MAX_SPOKEN_DURATION = 199;

function getWordValue(word: string | undefined): number {
  return WORD_VALUES.get(word?.toLowerCase() ?? '') ?? 0;
}

/** Splits words into the cardinals that they spell: "two thirty seven fifty" is 2, 37 and 50. */
function parseCardinals(words: readonly string[]): number[] {
  const cardinals: number[] = [];
  // The next word continues the last cardinal if its value is below this limit.
  let continuationLimit = 0;
  for (const word of words) {
    if (word === 'hundred') {
      const previous = cardinals.pop() ?? 1;
      const multiplier = previous % 100;
      cardinals.push(previous - multiplier + multiplier * 100);
      continuationLimit = 100;
    } else if (word === 'thousand') {
      cardinals.push((cardinals.pop() ?? 1) * 1000);
      continuationLimit = 100;
    } else {
      const value = getWordValue(word);
      const isContinuation = value > 0 && value < continuationLimit;
      cardinals.push(isContinuation ? (cardinals.pop() ?? 0) + value : value);
      continuationLimit = value >= 20 ? 10 : 0;
    }
  }
  return cardinals;
}

/** Joins cardinals as prices are spoken: 5 and 50 are "550"; 2, 37 and 50 are "237.50". */
function formatSpokenNumber([first = 0, ...rest]: readonly number[]): string {
  let wholeDigits = String(first);
  let centDigits = '';
  const wholeDigitCount = first <= MAX_SPOKEN_HUNDREDS ? wholeDigits.length + 2 : 0;
  for (const cardinal of rest) {
    if (cardinal >= 100) {
      return [first, ...rest].join(' ');
    }
    if (wholeDigits.length < wholeDigitCount) {
      wholeDigits += cardinal;
    } else {
      centDigits += cardinal;
    }
  }
  return centDigits ? `${wholeDigits}.${centDigits}` : wholeDigits;
}

function formatWords(words: readonly string[]): string {
  return formatSpokenNumber(parseCardinals(words));
}

/** Separates a price from the duration that follows it: "six hundred thirty days" is "600 30". */
function formatWordsBeforeDuration(words: readonly string[]): string {
  const cardinals = parseCardinals(words);
  const [first = 0] = cardinals;
  if (words.length === 1 || (cardinals.length === 1 && first <= MAX_SPOKEN_DURATION)) {
    return String(first);
  }
  const isCompoundDuration =
    words.length > 3 &&
    TENS.includes(words[words.length - 2] ?? '') &&
    getWordValue(words[words.length - 1]) < 10;
  const splitIndex = words.length - (isCompoundDuration ? 2 : 1);
  return `${formatWords(words.slice(0, splitIndex))} ${formatWords(words.slice(splitIndex))}`;
}

/** Rewrites number words as digits. Every ordinal takes the suffix "th". */
export function replaceNumberWords(text: string): string {
  return text
    .replace(HYPHENATED_COMPOUND, '$1 ')
    .replace(ORDINAL, (_, tens?: string, unit?: string) => {
      return `${getWordValue(tens) + getWordValue(unit)}th`;
    })
    .replace(SCALED_FRACTION, '$1 k')
    .replace(INNER_AND, '$1 ')
    .replace(NUMBER_PHRASE, (_, phrase: string, spaceBeforeDuration?: string) => {
      const words = phrase.toLowerCase().split(' ');
      return spaceBeforeDuration ? `${formatWordsBeforeDuration(words)} ` : formatWords(words);
    });
}
