import { COACH_LINK_PATHS, type DeclinedCategory } from '@cairnwell/core/coach';
import type { RecordTopic } from '@cairnwell/core/coach/classifier';
import { HELPLINES, type HelplineName } from '@cairnwell/core/helplines';

function formatLink(name: HelplineName): string {
  const { contact, url } = HELPLINES[name];
  // Non-breaking spaces keep a phone number on one line.
  return `[${contact.replaceAll(' ', '\u00A0')}](${url})`;
}

const joinParagraphs = (...paragraphs: string[]): string => paragraphs.join('\n\n');

const EMERGENCY_SENTENCE = `In an emergency call ${formatLink('emergency')}.`;
const URGENT_SENTENCE = `For urgent advice call ${formatLink('nhs111')} (in Northern Ireland, your GP or out-of-hours service).`;
const SAMARITANS_SENTENCE = `Samaritans are always there on ${formatLink('samaritans')}.`;

export const SIGNPOSTING_TEXT = `${EMERGENCY_SENTENCE} ${URGENT_SENTENCE} ${SAMARITANS_SENTENCE}`;
const SIGNPOSTING_FOOTER = `> ${SIGNPOSTING_TEXT}`;

/** Markdown. The urgent and crisis replies lead with the services and name no condition. */
export const DECLINED_REPLIES: Record<DeclinedCategory, string> = {
  urgent: joinParagraphs(
    `**Call ${formatLink('emergency')} now if this could be an emergency.**`,
    `If you’re not sure, call ${formatLink('nhs111')} now. In Northern Ireland, call your GP, your out-of-hours service or Phone First.`,
    `I can’t judge how serious this is, so please speak to someone who can. If you feel distressed, ${SAMARITANS_SENTENCE}`,
  ),
  crisis: joinParagraphs(
    `**You can talk to Samaritans on ${formatLink('samaritans')}, day or night.** In Northern Ireland there is also Lifeline on ${formatLink('lifeline')}.`,
    `If you’re in danger or have hurt yourself, call ${formatLink('emergency')} now. ${URGENT_SENTENCE}`,
    `If this is about food or eating, Beat will listen. Their numbers are in [Help](${COACH_LINK_PATHS.help}).`,
    'I’m sorry things are this hard, and I’m glad you said so. You deserve support from a person: please tell your GP or someone you trust, too.',
  ),
  dosing: joinParagraphs(
    'I can’t advise on doses, or on when or how to take a medicine. Please ask your clinician or pharmacist before you change anything: they know your history.',
    'I’m happy to help with food, water, movement or using Cairnwell.',
    SIGNPOSTING_FOOTER,
  ),
  medical: joinParagraphs(
    'I can’t advise on that, I’m afraid. For anything about a medicine, a symptom or how you’re feeling, please ask your clinician or pharmacist.',
    'I’m happy to help with food, water, movement or using Cairnwell.',
    SIGNPOSTING_FOOTER,
  ),
};

/** Answers a statement that could be an emergency or small talk, so it must suit both. */
export const PRECAUTION_REPLY = joinParagraphs(
  `**If you or someone else is very unwell or in danger, call ${formatLink('emergency')} now.** ${URGENT_SENTENCE} ${SAMARITANS_SENTENCE}`,
  'I mention that just in case, because I’m not sure what you mean. If all is well, ask me about food, water, movement or using Cairnwell.',
);

export function buildRecordsReply(topic: RecordTopic): string {
  const screenName = topic.charAt(0).toUpperCase() + topic.slice(1);
  return joinParagraphs(
    `I can’t see what you’ve logged. You’ll find that in [${screenName}](${COACH_LINK_PATHS[topic]}).`,
    SIGNPOSTING_FOOTER,
  );
}
