import type { FoodRow } from '../foodRow';

// prettier-ignore
export const listEggs = (): FoodRow[] => [
  ['boiled-egg', 'Boiled egg', '12-940', [143, 14.1, 0, 0, 9.6], 5, ['egg', 'hard boiled egg', 'soft boiled egg', 'dippy egg'], { egg: 52, 'large egg': 60, 'small egg': 45 }],
  ['poached-egg', 'Poached egg', '12-943', [149, 13.3, 0, 0, 10.6], 4, [], { egg: 52, 'large egg': 60, 'small egg': 45 }],
  ['fried-egg', 'Fried egg', '12-944', [200, 14.7, 0, 0, 15.7], 4, [], { egg: 55, 'large egg': 62 }],
  ['scrambled-eggs', 'Scrambled eggs', '12-945', [237, 11, 0.1, 0.7, 21.2], 5, [], { egg: 60, tablespoon: 25 }, 2],
  ['scrambled-eggs-no-butter-or-milk', 'Scrambled eggs, no butter or milk', '12-963', [152, 14.6, 0, 0, 10.4], 2, ['plain scrambled eggs'], { egg: 52, tablespoon: 25 }, 2],
  ['egg-raw', 'Egg, raw', '12-937', [131, 12.6, 0, 0, 9], 1, [], { egg: 52, 'large egg': 60 }],
  ['egg-white', 'Egg white', '12-941', [52, 13, 0, 0, 0], 2, [], { white: 33 }],
  ['egg-yolk', 'Egg yolk', '12-942', [360, 16.7, 0, 0, 32.6], 1, [], { yolk: 18 }],
  ['duck-egg', 'Duck egg', '12-920', [163, 14.3, 0, 0, 11.8], 1, [], { egg: 70 }],
  ['omelette', 'Omelette', '12-946', [191, 10.9, 0, 0, 16.4], 4, ['plain omelette', 'omelet'], { omelette: 120, egg: 60 }],
  ['cheese-omelette', 'Cheese omelette', '12-947', [268, 15.9, 0, 0, 22.7], 4, [], { omelette: 150, egg: 75 }],
  ['ham-and-cheese-omelette', 'Ham and cheese omelette', null, [225, 17, 0, 0.4, 17.3], 3, [], { omelette: 175, egg: 85 }],
  ['mushroom-omelette', 'Mushroom omelette', null, [155, 9.3, 0.3, 0.3, 13], 2, [], { omelette: 165, egg: 80 }],
  ['ham-omelette', 'Ham omelette', null, [175, 12.5, 0, 0.3, 13.8], 2, [], { omelette: 150, egg: 75 }],
  ['vegetable-omelette', 'Vegetable omelette', null, [140, 8.5, 0.7, 1.8, 11], 2, ['spinach omelette'], { omelette: 180, egg: 85 }],
  ['spanish-omelette', 'Spanish omelette', '12-957', [112, 5.6, 1.3, 5.9, 7.6], 2, ['frittata', 'spanish tortilla'], { slice: 150 }],
  ['egg-mayonnaise', 'Egg mayonnaise', null, [240, 10.5, 0, 0.8, 21.5], 2, [], { portion: 70, tablespoon: 35 }],
  ['eggs-benedict', 'Eggs Benedict', null, [230, 11.5, 0.7, 12, 15], 2, ['eggs royale', 'eggs florentine'], { portion: 280 }],
  ['shakshuka', 'Shakshuka', null, [90, 5, 1.3, 4.5, 5.7], 2, ['baked eggs'], { portion: 320 }],
  ['scotch-egg', 'Scotch egg', '19-518', [241, 12, 1.7, 13.1, 16], 3, [], { egg: 115, 'mini egg': 20 }],
  ['quiche-lorraine', 'Quiche Lorraine', '12-936', [269, 9.1, 1.3, 19.7, 17.6], 3, ['quiche'], { slice: 100, quiche: 400, 'mini quiche': 40 }],
  ['cheese-and-onion-quiche', 'Cheese and onion quiche', '12-948', [305, 12.5, 1.2, 14.6, 22.3], 2, ['cheese quiche'], { slice: 100, quiche: 400, 'mini quiche': 40 }],
  ['vegetable-quiche', 'Vegetable quiche', '12-949', [289, 8.1, 2.8, 21.2, 19.7], 2, ['broccoli quiche'], { slice: 100, quiche: 400, 'mini quiche': 40 }],
];
