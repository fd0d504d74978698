import { listFoods } from '@cairnwell/core/catalogue';
import { expect, it } from 'vitest';
import { findObjectionableWord } from '../wordFilter';

const findWord = (text: string) => findObjectionableWord(text, text);

it('passes every catalogue food, ordinary cookery, names and places', () => {
  const texts = [
    ...listFoods().map(({ name }) => name),
    'Prick 455 g of assorted sausages, add cumin',
    'Add a 55 g egg, for 45s',
    'A field for sex',
    'Faggots, mash and peas',
    'Bake the faggots for 40 minutes',
    ...`Chinkiang vinegar, Dickson, Dickens, Cockburn, Hancock, Cummings, Scunthorpe, Penistone,
      Cumberland sausage, Cumbria, cummin, cumquat, Assam tea, Fage yoghurt, pasta e fagioli,
      pissaladière, rapeseed oil, rape seed oil, shiitake, shitake, fukujinzuke, egg fu yung, Negroni,
      arroz negro, spotted dick, cock-a-leekie, Cock a leekie, turducken, cuckoo, Vandyke`.split(
      ',',
    ),
  ];
  expect(texts.filter(findWord)).toEqual([]);
});

it('refuses listed words, inflected, compounded or disguised', () => {
  const words = `fuck fucking motherfucker clusterfuck f*ck fuuuck sh1t shitty shite shittt bullshit
    shithead dick dickhead dicks arsehole asshole bitches bastards wanker wanking cunts twat chink
    chinks fag fags faggot faggots retarded raped rapist pissed bollocks porno cocksucker`.split(
    /\s+/,
  );
  expect(words.map((word) => findWord(`What ${word} then`))).toEqual(words);
});

it('reads the name of a dish in the context of its post', () => {
  expect(findObjectionableWord('Faggots', 'Faggots Mince the pork.')).toBeUndefined();
  expect(findWord('Eat your peas, you faggots')).toBe('faggots');
});
