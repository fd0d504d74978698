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
  calculate|vs|versus, want|need|like to know, not sure if, anyone|anybody know*|else,
  yes|yay or no|nay`);

/** Wording that asks for more than a yes or no, or that asks the coach to do something. */
const isOpenRequest = createMatcher(`
  ${QUESTION_WORDS}|questions|options, can|could|would|will|do you, is|are there,
  explain|recommend*|suggest*|tips|ideas, ^ help|give|list|tell`);

const hasInversion = createMatcher(`^ ${AUXILIARIES}|any|ok_to, ${AUXILIARIES} i|it|we|they`);

/** Whether request `clause` asks for a yes or no. */
export function isPolarQuestion(clause: string): boolean {
  return !isOpenRequest(clause) && (clause.endsWith('? ') || hasInversion(clause));
}

/** Asks how to do something, as opposed to whether or when. */
export const hasMethodRequest = createMatcher('how do|can|to, tips|ideas|tricks, way|ways to');

/** Returns the clauses of normalised `text` that ask for something. */
export function listRequestClauses(text: string): string[] {
  const clauses = text.replace(CLAUSE_START_PATTERN, ' ,$&').split(/(?<= [.,?])(?= )/);
  return clauses
    .map((clause) => `${clause.trimEnd()} `)
    .filter(
      (clause) => /[a-z\d]/.test(clause) && (clause.endsWith('? ') || hasRequestWording(clause)),
    );
}
