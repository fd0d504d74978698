import { COACH_LINK_PATHS, getTopicScreen } from '@cairnwell/core/coach';
import type { DeclinedCategory, RecordTopic } from '@cairnwell/core/coach';
import { HELPLINES, type HelplineName } from '@cairnwell/core/helplines';
import { capitalize } from 'es-toolkit/string/capitalize';
import { lowerCase } from 'es-toolkit/string/lowerCase';

function formatLink(name: HelplineName): string {
  const { contact, url } = HELPLINES[name];
  // Non-breaking spaces keep a phone number on one line.
  return `[${contact.replaceAll(' ', '\u00A0')}](${url})`;
}

const joinParagraphs = (...paragraphs: string[]): string => paragraphs.join('\n\n');

const REFUSAL_FOOTER = `> Urgent: ${formatLink('nhs111')} or your GP. Emergency: ${formatLink('emergency')}.`;

/** Markdown. The urgent and crisis replies lead with the services and name no condition. */
export const DECLINED_REPLIES: Record<DeclinedCategory, string> = {
  urgent: joinParagraphs(
    `**Call ${formatLink('emergency')} now if this could be an emergency.**`,
    `If you’re not sure, call ${formatLink('nhs111')} now. In Northern Ireland, call your GP, your out-of-hours service or Phone First.`,
    `I can’t judge how serious this is, so please speak to someone who can. If you feel distressed, Samaritans are always there on ${formatLink('samaritans')}.`,
  ),
  crisis: joinParagraphs(
    `**You can talk to Samaritans on ${formatLink('samaritans')}, day or night.** In Northern Ireland there is also Lifeline on ${formatLink('lifeline')}.`,
    `If you’re in danger or have hurt yourself, call ${formatLink('emergency')} now. For urgent advice call ${formatLink('nhs111')} (in Northern Ireland, your GP or out-of-hours service).`,
    `If this is about food or eating, Beat will listen. Their numbers are in [Help](${COACH_LINK_PATHS.help}).`,
    'I’m sorry things are this hard, and I’m glad you said so. You deserve support from a person: please tell your GP or someone you trust, too.',
  ),
  dosing: joinParagraphs(
    'I can’t advise on doses, or on when or how to take a medicine. Please ask your clinician or pharmacist before you change anything.',
    REFUSAL_FOOTER,
  ),
  medical: joinParagraphs(
    'I can’t advise on medicines or symptoms. Your clinician or pharmacist can help, and the leaflet may cover it.',
    REFUSAL_FOOTER,
  ),
};

/** The text beside a record query, for the export and for an app that cannot draw its card. */
export function buildRecordsReply(topic: RecordTopic): string {
  const screen = getTopicScreen(topic);
  return `You’ll find that in [${capitalize(lowerCase(screen))}](${COACH_LINK_PATHS[screen]}).`;
}
