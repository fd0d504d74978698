import { describe, expect, it } from 'vitest';
import { parseMeal } from '..';
import { formatSelection } from '../../catalogue';

/** Returns the food ids, with the text of each unresolved phrase in brackets. */
const listMatches = (transcript) =>
  parseMeal(transcript)
    .phrases.map(({ text, match }) => match?.food.id ?? `[${text}]`)
    .join(' ');

describe('parseMeal omits no food that was eaten', () => {
  it.each([
    ['a pear, I actually had a twix as well', 'pear twix'],
    ['a pear sorry I forgot a banana', 'pear banana'],
    ['rice sorry with peas', 'white-rice peas'],
    ['a pear and no more than two plums', 'pear plum'],
    ['lasagne, it was actually quite nice, a pear', 'lasagne pear'],
    ["a pear but I couldn't wait for lunch so crisps", 'pear crisps'],
    ['a pear, actually I had a twix', 'twix'],
  ])('tells an addition from a correction in "%s"', (transcript, expected) => {
    expect(listMatches(transcript)).toBe(expected);
  });

  it.each([
    ['toast with butter and a crumpet without butter', 'white-toast butter crumpet'],
    ['cornflakes with milk and a coffee no milk', 'cornflakes semi-skimmed-milk black-coffee'],
    ["peas and lasagne but I didn't eat the peas", 'lasagne'],
    ['lasagne and not a lot of peas', 'lasagne peas'],
    ['lasagne but not many peas', 'lasagne peas'],
    ['nothing apart from toast and a pear', 'white-toast pear'],
    ['no bake cheesecake and a pear', 'cheesecake pear'],
  ])('limits the negation in "%s"', (transcript, expected) => {
    expect(listMatches(transcript)).toBe(expected);
  });

  it.each([
    ['broccoli and cottage pie', 'broccoli cottage-pie'],
    ['jacket potato chicken curry', 'jacket-potato chicken-curry'],
    ['spinach and chickpea curry', 'chickpea-curry'],
    ['sweet potato and lentil soup', 'lentil-soup'],
    ['an apple and apple crumble', 'apple apple-crumble'],
    ['orange juice coffee', 'orange-juice coffee-with-milk'],
    ['cheerios cereal', 'cheerios'],
    ['orange juice and half glass of apple juice', 'orange-juice apple-juice'],
    ['1/2 banana and later 1/2 banana', 'banana banana'],
    ['soup which was tomato and a roll', 'tomato-soup white-roll'],
  ])('merges only the words of one food in "%s"', (transcript, expected) => {
    expect(listMatches(transcript)).toBe(expected);
  });

  it.each([
    ['lasagne and a dessert', 'lasagne [a dessert]'],
    ['a meal deal and a pear', '[a meal deal] pear'],
    ['a meal deal, ham sandwich and crisps', 'ham-sandwich crisps'],
    ['a pear as a snack', 'pear'],
    ['lasagne and three bottles', 'lasagne [three bottles]'],
    ['a pear a muller a twix', 'pear [a muller] twix'],
    ['a pear, a costa', 'pear [a costa]'],
  ])('leaves an unnamed food in "%s" for the user to resolve', (transcript, expected) => {
    expect(listMatches(transcript)).toBe(expected);
  });

  it.each([
    ['chilli con carne and rice but I only ate half', ['½ portion', '½ portion']],
    ['lasagne and a pear but I only ate half', ['1 portion', '½ pear']],
    ['two sausages but only ate half', ['1 sausage']],
    ['three sausages but I left one', ['2 sausages']],
    ['half a pear then the other half later', ['1 pear']],
    ["peas, I don't know, maybe forty grams", ['40 g']],
    ['a pizza but I left a quarter', ['¾ pizza']],
    ['a banana 10:30 a pear 1pm', ['1 banana', '1 pear']],
  ])('reads the amount eaten in "%s"', (transcript, expected) => {
    expect(
      parseMeal(transcript).phrases.map(({ match }) => formatSelection(match.selection)),
    ).toEqual(expected);
  });
});
