import { preventFigureBreaks, preventPhraseBreaks } from '../common';
import { weeklyReviewText } from '../weeklyReview';

it.each([
  ['18:21 · 459 kcal · 25 g protein', '18:21 · 459_kcal · 25_g protein'],
  ['3 h 57 min on 6 days', '3_h_57_min on 6_days'],
  ['Week 26 · 13 st 9 lb on average', 'Week 26 · 13_st_9_lb on average'],
])('keeps the figures of "%s" whole', (text, expected) => {
  expect(preventFigureBreaks(text).replaceAll('\u00A0', '_')).toBe(expected);
});

it.each([
  ['Mounjaro 7.5 mg · in 7 hours', 'Mounjaro 7.5_mg_· in 7_hours'],
  ['Opened 25 February · Use by 1 May 2028', 'Opened 25_February_· Use by 1_May 2028'],
])('keeps the dates and separators of "%s" attached', (text, expected) => {
  expect(preventPhraseBreaks(text).replaceAll('\u00A0', '_')).toBe(expected);
});

it('compares with a partly known week as a lower bound', () => {
  expect(weeklyReviewText.formatPrevious('14 g', true)).toBe('was\u00A0at least 14 g');
});
