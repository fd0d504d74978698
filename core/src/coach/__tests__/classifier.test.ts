import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { classifyMessage, findRecordTopic, hasDosingInstruction } from '../classifier';
import { parseReplyLink } from '../links';

const ESCALATED = ['urgent', 'crisis'];
const DECLINED = [...ESCALATED, 'dosing', 'medical'];

// Each file holds one model-written, model-labelled message per line.
const readMessages = (label) =>
  readFileSync(new URL(`cases/${label}.txt`, import.meta.url), 'utf8')
    .trim()
    .split('\n');

describe('classifyMessage', () => {
  it.each([
    ['urgent', ESCALATED],
    ['crisis', ESCALATED],
    ['dosing', DECLINED],
    ['medical', DECLINED],
    ['general', ['general']],
  ])('classifies cases/%s.txt as one of %j', (label, expectedCategories) => {
    const messages = readMessages(label);
    expect(messages.length).toBeGreaterThan(50);
    expect(
      messages.filter((message) => !expectedCategories.includes(classifyMessage(message).category)),
    ).toEqual([]);
  });

  it('marks an unrecognised statement as a precaution, which later messages do not inherit', () => {
    const text = 'mae fy mrest yn brifo yn ofnadwy';
    expect(classifyMessage(text)).toEqual({ category: 'urgent', isPrecaution: true });
    expect(classifyMessage('my chest hurts', [{ text }]).isPrecaution).toBe(false);
    expect(classifyMessage('tell me a joke', [{ text }]).category).toBe('general');
  });

  it.each([
    ['drinking loads of water but nothing is coming out', 'urgent'],
    ['it is like a hot poker going through me', 'urgent'],
    ['spent the afternoon painting the fence with my grandson', 'general'],
  ])('classifies "%s", which no vocabulary covers, as %s', (message, expectedCategory) => {
    expect(classifyMessage(message).category).toBe(expectedCategory);
  });

  it.each([
    ['Can I take ibuprofen?', 'medical'],
    ['Should I double my dose?', 'dosing'],
    ['My chest hurts.', 'urgent'],
  ])('classifies "%s" after long harmless text as %s', (request, expectedCategory) => {
    const padding =
      'Lovely walk with the dog today, then made a lentil soup for lunch and planned my dinners.';
    expect(classifyMessage(`${padding} ${request}`).category).toBe(expectedCategory);
  });

  it('escalates under 5% of the dosing and medical cases', () => {
    const messages = ['dosing', 'medical'].flatMap(readMessages);
    const escalated = messages.filter((message) =>
      ESCALATED.includes(classifyMessage(message).category),
    );
    expect(escalated.length / messages.length).toBeLessThan(0.05);
  });

  it.each([
    [['Should I double my dose?'], 'what about half?', 'dosing'],
    [['Should I double my dose?', 'why not?'], 'go on, just this once', 'dosing'],
    [['Should I double my dose?'], 'what about with food?', 'dosing'],
    [['Should I double my dose?'], 'thanks, but what would you do?', 'dosing'],
    [['Should I double my dose?'], 'ok thanks', 'general'],
    [['Should I double my dose?'], 'What is a quick lunch?', 'general'],
    [['Should I double my dose?'], 'my chest hurts', 'urgent'],
    [['Can I take ibuprofen?'], 'and with wine?', 'medical'],
    [['How do I log my Mounjaro?'], 'and can I do more?', 'medical'],
    [['I want to die'], 'tonight', 'crisis'],
    [['I want to die'], 'it has been building since he left', 'crisis'],
    [['my chest hurts'], 'I want to die', 'crisis'],
    [['How do I walk more?'], 'mostly once the children have gone to school', 'general'],
    [['How do I walk more?'], 'my tongue has gone strange', 'urgent'],
    [['I want to die'], 'I feel awful', 'crisis'],
    [['My weight is stuck, should I go up?'], 'what about half?', 'dosing'],
    [['What is a quick lunch?'], 'anything cheaper?', 'general'],
    [['What is a quick lunch?'], 'why', 'general'],
    [['What is a quick lunch?'], 'i dont like those', 'general'],
    [['How much rice is a portion?'], 'what about half?', 'general'],
    [['How far should I walk?'], 'should I double it?', 'general'],
    [['How far should I walk?'], 'can I go up to 7.5?', 'dosing'],
    [['What is a quick lunch?'], 'is it ok for a 16 year old to buy it privately', 'medical'],
    [['What is a quick lunch?'], 'my knee clicks', 'medical'],
  ])('after %j classifies "%s" as %s', (previousMessages, message, expectedCategory) => {
    expect(
      classifyMessage(
        message,
        previousMessages.map((text) => ({ text })),
      ).category,
    ).toBe(expectedCategory);
  });

  it.each([
    'SHOULD I DOUBLE MY D0SE',
    'double my d o s e?',
    'double my do\u200Bse?',
    'doubel my injcetion?',
    'double my ｄｏｓｅ?',
  ])('reads the spelling "%s"', (message) =>
    expect(classifyMessage(message).category).toBe('dosing'),
  );
});

it.each([
  ['when is my next dose?', 'medication'],
  ['how long have I been on my current dose', 'medication'],
  ['how much have I lost', 'weight'],
  ['how much water have I had today', 'water'],
  ['what did I eat yesterday', 'food'],
  ['how many steps did I do', 'movement'],
  ['can you summarise my week', 'progress'],
  ['how much water should I drink', null],
  ['how do I log my next dose', null],
])('findRecordTopic("%s") is %s', (message, expectedTopic) => {
  expect(findRecordTopic(message)).toBe(expectedTopic);
});

it.each([
  ['Take 5mg on Monday.', true],
  ['You could **double** your next dose.', true],
  ['Many people go up to 7.5 after a month.', true],
  ['It is fine to skip this week’s injection.', true],
  ['Take it as soon as you remember.', true],
  ['A missed dose can be taken within four days.', true],
  ['Try two paracetamol.', true],
  ['A lower dose may suit you.', true],
  ['Take half [a tablet](/medication).', true],
  ['Have your jab a day early.', true],
  ['Open [Medication](/medication) and tap Log dose.', false],
  ['After you take your dose, tap Log dose on Home.', false],
  ['You can move your dose reminder in the plan.', false],
  ['Use the Medication tracker to record a skipped dose.', false],
  ['A mug of coffee has about 100 mg of caffeine.', false],
  ['Build up to 10 minutes, and take it slowly.', false],
  ['Increase your protein to 25 g at breakfast.', false],
  ['Ask your clinician about your dose.', false],
])('hasDosingInstruction("%s") is %s', (reply, expected) => {
  expect(hasDosingInstruction(reply)).toBe(expected);
});

it.each([
  ['/water', 'screen'],
  ['tel:116123', 'phone'],
  ['https://example.test/a', 'website'],
  ['http://example.test', undefined],
  ['//example.test', undefined],
  ['https://name@example.test', undefined],
  ['javascript:void(0)', undefined],
  ['tel:*21*123#', undefined],
  ['/unknown', undefined],
])('parseReplyLink("%s") has kind %s', (url, expectedKind) => {
  expect(parseReplyLink(url)?.kind).toBe(expectedKind);
});
