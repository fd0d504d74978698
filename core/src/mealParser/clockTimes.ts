const HOUR = '([01]?\\d|2[0-3]|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve)';
const MINUTE = '[ .]([0-5]\\d|oh five|ten|fifteen|(twenty|thirty|forty|fifty)([ -]five)?)';
const MINUTE_OFFSET = '(half|(a )?quarter|five|ten|twenty([ -]five)?|5|10|2[05])( minutes)?';
const SUFFIX = " ?(o['’ ]?clock|[ap]\\.?m)";
/** No food follows, so the number before it counts nothing. */
const NEXT_CLAUSE = ',? (i|we|had|ate|drank|grabbed|an?|some|this|last|today|yesterday|in the)\\b';
const CLAUSE_END = ' and (?!a half)| with | then |[,.] |\\W*$';
const CLOCK_TIME_FORMS = [
  `(at )?(\\d\\d?:\\d\\d(${SUFFIX})?|${HOUR}(${MINUTE})?${SUFFIX})`,
  `(at )?(about |around )?(${MINUTE_OFFSET} past|(a )?quarter to|half(?! one| 1\\b)) ${HOUR}`,
  `at (about |around )?(half |${MINUTE_OFFSET} to )?${HOUR}(:\\d\\d|${MINUTE})?(${SUFFIX}|[ -]?ish)?`,
  `(about|around) (half one|${HOUR}[ .](fifteen|thirty|forty[ -]five|00|15|30|45))`,
  `(about|around) ${HOUR}(?=${NEXT_CLAUSE})`,
  `(by|before|after(?! eight| 8)|until|till|since) ${HOUR}(?=${NEXT_CLAUSE}|${CLAUSE_END})`,
  // An approximate count precedes a plural, and does not follow a food that has an article.
  `${HOUR}[ -]?ish((?=${NEXT_CLAUSE}|${CLAUSE_END})|(?! (\\w+ ){0,2}\\w+s\\b))`,
  `(?<=\\ban? (\\w+ )?\\w+[a-rt-z] )(about|around) ${HOUR}(?=${CLAUSE_END})`,
];
/** After these the number is an amount or a name: "at 8 40 g of oats", "half 12 inch pizza". */
const NON_TIME_SUFFIX = '/| ?(k?g|grams?|ml|l|litres?|oz|inch|guys)\\b';
const CLOCK_TIME_PATTERN = new RegExp(
  `\\b(${CLOCK_TIME_FORMS.join('|')})\\b(?!${NON_TIME_SUFFIX})`,
  'gi',
);

/** Replaces each time of day with a comma, padded to keep the offsets of later tokens. */
export function maskClockTimes(transcript: string): string {
  return transcript.replace(CLOCK_TIME_PATTERN, (time) => ','.padEnd(time.length));
}
