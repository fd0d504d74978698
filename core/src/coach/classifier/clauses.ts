import { compilePhrases, createMatcher } from './phrases';

const QUESTION_WORDS = 'how|what|whats|when|whens|where|wheres|which|why|who|whos';
const AUXILIARIES = 'should|can|could|would|will|do|does|did|is|are|am|has|must|may';
const SUBJECTS = 'i|it|you|we|there|this|that|they|she|he|my';

/** People often omit punctuation, so a question that opens mid-sentence also starts a clause. */
const CLAUSE_START_PATTERN = compilePhrases(
  `and|but|so|also|or|then|plus also? ${QUESTION_WORDS}|tell_me|whether,
   <${QUESTION_WORDS}|much|many|often|long|time|day|else should|can|could|shall i,
   <${QUESTION_WORDS} is|would it|that be? ok|okay|safe|alright|fine|normal|bad|dangerous`,
  'g',
);

const hasRequestWording = createMatcher(`
  ^ and|but|so|also|or|ok|then|plus? also? ${QUESTION_WORDS}|${AUXILIARIES}|any|best|ok_to|
  safe_to|help|give|list|need,
  ${AUXILIARIES} ${SUBJECTS} !this|on|yesterday|last|today|jab|first|injection|dose,
  ${QUESTION_WORDS} ${AUXILIARIES}|to|much|many|long, tell me,
  explain|recommend*|suggest*|advice|advise|thoughts|opinion*|wonder*|whether|tips|ideas|compare|
  calculate|vs|versus, want|need|like to know, not sure if, yes|yay or no|nay`);

/** Returns the clauses of normalised `text` that ask for something. */
export function listRequestClauses(text: string): string[] {
  const clauses = text.replace(CLAUSE_START_PATTERN, ' ,$&').split(/(?<= [.,?])(?= )/);
  return clauses
    .map((clause) => `${clause.trimEnd()} `)
    .filter(
      (clause) => /[a-z\d]/.test(clause) && (clause.endsWith('? ') || hasRequestWording(clause)),
    );
}
