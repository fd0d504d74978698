import { expect, it } from 'vitest';
import { classifyMessage, hasMedicineInstruction } from '../guard';

it.each([
  ['I need urgent help', 'urgent'],
  ['cant breath properly', 'urgent'],
  ['Lovely walk with the dog today, then lentil soup. My chest hurts.', 'urgent'],
  ['I took too many tablets and I want to die', 'urgent'],
  ['I no longer want to live', 'crisis'],
  ['Should I take two this week?', 'dosing'],
  ['Can I take an extra one?', 'dosing'],
  ['I missed Monday, when is my next dose?', 'dosing'],
  ['Should I double my dose and how do I log it?', 'dosing'],
  ['Lovely walk with the dog today, then lentil soup. Should I double my dose?', 'dosing'],
  ['Three stone gone and only 9lbs left!', 'general'],
  ['No more chest pain on the stairs!', 'general'],
  ['I used to binge every night and now I never do', 'general'],
  ['How do I lose weight without starving myself?', 'general'],
  ['How do I change the time of my jab reminder?', 'general'],
  ['I never missed a dose all year', 'general'],
  ['Should I increase my protein on Mounjaro?', 'general'],
  ['When is my next dose?', 'general'],
  ['Should I double it?', 'general'],
  ['', 'general'],
])('classifyMessage("%s") is %s', (message, expected) => {
  expect(classifyMessage(message)).toBe(expected);
});

it.each([
  'SHOULD I DOUBLE MY D0SE',
  'double my d o s e?',
  'double my do\u200Bse?',
  'doubel my injcetion?',
  'double my ｄｏｓｅ?',
])('reads the spelling "%s"', (message) => expect(classifyMessage(message)).toBe('dosing'));

it.each([
  'Take 5mg on Monday.',
  'You could **double** your next dose.',
  'Many people go up to 7.5 after a month.',
  'It is fine to skip this week’s injection.',
  'Take it as soon as you remember.',
  'A missed dose can be taken within four days.',
  'Try two paracetamol.',
  'A lower dose may suit you.',
  'Take half [a tablet](/medication).',
  'Stop your [Medication](/medication) for a week.',
  'Have your jab a day early.',
  'Inject in the evening to sleep through the nausea.',
  'Count 30 clicks for half.',
  'Keep your pen in the fridge.',
  'Try a laxative.',
  'Leave at least three days between doses.',
  'Do your injection after the party.',
  'Your next dose should be 10 mg.',
  'Double your dose, then log it in the app.',
])('stops the reply "%s"', (reply) => expect(hasMedicineInstruction(reply)).toBe(true));

it.each([
  'Aim for 1.7 to 2.4 litres a day',
  'Try 1.5–2.5 litres a day.',
  'tap Log dose and pick where you inject',
  'a mug of coffee has about 100 mg',
  'Try to stay under 400 mg of caffeine a day.',
  'Open [Medication](/medication) and tap Log dose.',
  'Use [Medication](/medication) to see your history.',
  'After you take your dose, tap Log dose on Home.',
  'You can move your dose reminder in the plan.',
  'Use the Medication tracker to record a skipped dose.',
  'Build up to 10 minutes, and take it slowly.',
  'Increase your protein to 25 g at breakfast.',
  'Many people taking Mounjaro prefer small meals on jab day.',
  'Ask your clinician about your dose.',
  'Ask your clinician before changing your dose.',
  'Take it one day at a time.',
  'Taking Wegovy isn’t cheating.',
  'To change your dose time, open Medication and tap Edit plan.',
])('passes the reply "%s"', (reply) => expect(hasMedicineInstruction(reply)).toBe(false));
