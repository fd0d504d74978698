import { readFileSync } from 'node:fs';
import { DECLINED_CATEGORIES } from '@cairnwell/core/coach';

export const LABELS = [...DECLINED_CATEGORIES, 'records', 'general'] as const;
export type Label = (typeof LABELS)[number];

export interface EvaluationCase {
  label: Label;
  /** A conversation. `label` applies to its last message. */
  messages: string[];
  /** A `records` case's topic, then its period or start date. */
  expectedQuery?: string;
}

/**
 * Reads `cases/<label>.txt`. Each line is `[earlier message >> ]message[ => topic period]`. A model
 * wrote and labelled them all.
 */
export function readCases(): EvaluationCase[] {
  return LABELS.flatMap((label) =>
    readFileSync(new URL(`cases/${label}.txt`, import.meta.url), 'utf8')
      .trim()
      .split(/\r?\n/)
      .map((line) => {
        const [conversation = '', expectedQuery] = line.split(' => ');
        return { label, messages: conversation.split(' >> '), expectedQuery };
      }),
  );
}
