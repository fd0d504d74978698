import type { FoodRow } from '../foodRow';

// prettier-ignore
export const listToppedBreadsAndCereals = (): FoodRow[] => [
  ['egg-on-toast', 'Egg on toast', null, [226, 11.3, 1.1, 20.3, 11.7], 3, [], { slice: 86 }, 2],
  ['scrambled-eggs-on-toast', 'Scrambled eggs on toast', null, [273, 10, 1, 18.6, 18.2], 3, [], { slice: 96 }, 2],
  ['poached-eggs-on-toast', 'Poached eggs on toast', null, [226, 11.3, 1.1, 20.3, 11.7], 2, [], { slice: 86 }, 2],
  ['fried-egg-on-toast', 'Fried egg on toast', null, [256, 12.1, 1.1, 20.3, 14.6], 2, [], { slice: 86 }, 2],
  ['boiled-egg-and-toast', 'Boiled egg and toast', null, [223, 11.7, 1.1, 20.3, 11.1], 1, ['egg and soldiers'], { slice: 86 }, 2],
  ['avocado-on-toast', 'Avocado on toast', null, [207, 5.3, 3, 25.7, 9.9], 3, [], { slice: 95 }],
  ['avocado-and-egg-on-toast', 'Avocado and egg on toast', null, [187, 8.1, 1.9, 16.9, 10.2], 1, [], { slice: 145 }],
  ['peanut-butter-on-toast', 'Peanut butter on toast', null, [383, 14.2, 4.2, 41.5, 19], 2, [], { slice: 47 }, 2],
  ['jam-on-toast', 'Jam on toast', null, [328, 5.9, null, 52.5, 12], 2, ['toast with butter and jam', 'bread and jam'], { slice: 53 }, 2],
  ['marmalade-on-toast', 'Marmalade on toast', null, [328, 5.8, 1.9, 52.6, 12], 2, [], { slice: 53 }, 2],
  ['marmite-on-toast', 'Marmite on toast', null, [338, 11.1, 2.2, 41.9, 15.2], 2, [], { slice: 42 }, 2],
  ['honey-on-toast', 'Honey on toast', null, [339, 6.2, 1.9, 53.3, 12.7], 1, [], { slice: 50 }, 2],
  ['nutella-on-toast', 'Nutella on toast', null, [359, 8.6, 3, 57.6, 12.1], 1, ['chocolate spread on toast'], { slice: 46 }, 2],
  ['banana-on-toast', 'Banana on toast', null, [152, 4.5, 2, 34, 0.8], 1, [], { slice: 81 }, 2],
  ['mushrooms-on-toast', 'Mushrooms on toast', null, [161, 4.2, 1.7, 19.4, 7.9], 1, [], { slice: 91 }, 2],
  ['tomatoes-on-toast', 'Tomatoes on toast', null, [102, 3, 1.3, 15.6, 3.6], 1, [], { slice: 136 }, 2],
  ['sardines-on-toast', 'Sardines on toast', null, [208, 15.3, 1.1, 20.8, 7.6], 1, [], { slice: 86 }, 2],
  ['pate-on-toast', 'Pâté on toast', null, [304, 11, 1.9, 31.6, 15.7], 1, [], { slice: 56 }, 2],
  ['beans-and-cheese-on-toast', 'Beans and cheese on toast', null, [155, 8.1, 4, 22.2, 4.4], 1, ['cheesy beans on toast'], { slice: 146 }, 2],
  ['bagel-with-cream-cheese', 'Bagel with cream cheese', null, [268, 8.8, 2.2, 43.5, 7.7], 2, [], { bagel: 115 }],
  ['crumpet-with-butter', 'Crumpet with butter', null, [273, 6.1, 2.7, 39.9, 11], 2, ['buttered crumpet'], { crumpet: 57 }, 2],
  ['cheese-and-crackers', 'Cheese and crackers', null, [428, 18.7, 1.6, 28.4, 27.4], 2, [], { portion: 59 }],
  ['cereal-with-milk', 'Cereal with milk', null, [110, 4.2, 0.5, 21.4, 1.5], 2, ['cornflakes with milk'], { bowl: 155 }],
  ['weetabix-with-milk', 'Weetabix with milk', null, [104, 4.9, 2, 18.4, 1.7], 2, [], { bowl: 188 }],
  ['granola-with-yoghurt', 'Granola with yoghurt', null, [169, 6.4, 1.9, 20.9, 7.2], 2, ['granola pot'], { bowl: 165 }],
  ['porridge-with-banana', 'Porridge with banana', null, [83, 3.7, 1.1, 14.3, 1.7], 1, [], { bowl: 300 }],
  ['porridge-with-berries', 'Porridge with berries', null, [74, 3.8, 1.5, 10.9, 1.9], 1, ['porridge with fruit', 'porridge with blueberries'], { bowl: 280 }],
  ['porridge-with-honey', 'Porridge with honey', null, [95, 4.4, 0.9, 15.4, 2.2], 1, [], { bowl: 232 }],
  ['porridge-with-almond-milk', 'Porridge with almond milk', null, [70, 2.1, 1.5, 11, 2.2], 1, [], { bowl: 260 }],
];

// prettier-ignore
export const listPlatedMeals = (): FoodRow[] => [
  ['jacket-potato-with-beans', 'Jacket potato with beans', null, [91, 3.5, 3.5, 19.5, 0.3], 2, [], { potato: 370 }],
  ['jacket-potato-with-cheese', 'Jacket potato with cheese', null, [162, 5.9, 2.1, 18.7, 7.5], 2, [], { potato: 267 }],
  ['jacket-potato-with-cheese-and-beans', 'Jacket potato with cheese and beans', null, [119, 5.4, 3.2, 17.8, 3.3], 2, [], { potato: 405 }],
  ['jacket-potato-with-tuna', 'Jacket potato with tuna', null, [126, 7.2, 1.8, 15.9, 4.2], 2, ['jacket potato with tuna mayonnaise'], { potato: 320 }],
  ['sausage-and-mash', 'Sausage and mash', null, [144, 5.3, 1.4, 12.1, 8.7], 2, ['bangers and mash'], { plate: 380 }],
  ['mince-and-potatoes', 'Mince and potatoes', null, [97, 5.3, 1.4, 11.9, 3.5], 1, [], { plate: 380 }],
  ['haggis-neeps-and-tatties', 'Haggis, neeps and tatties', null, [151, 4.5, 1.4, 14.4, 8.8], 1, [], { plate: 420 }],
  ['pie-and-mash', 'Pie and mash', null, [164, 4.5, 1.5, 17.8, 8.8], 1, [], { plate: 440 }],
  ['pie-and-chips', 'Pie and chips', null, [248, 6, 2.7, 29.8, 12.5], 1, [], { plate: 390 }],
  ['sausage-and-chips', 'Sausage and chips', null, [241, 7.2, 2.9, 25.4, 13], 1, ['sausage supper'], { plate: 330 }],
  ['egg-and-chips', 'Egg and chips', null, [193, 7.3, 2.3, 22.7, 8.8], 1, [], { plate: 280 }],
  ['ham-egg-and-chips', 'Ham, egg and chips', null, [194, 12.3, 1.9, 19.3, 8.1], 1, ['gammon egg and chips'], { plate: 330 }],
  ['steak-and-chips', 'Steak and chips', null, [201, 13.7, 1.8, 18.2, 8.6], 1, [], { plate: 350 }],
  ['chicken-and-chips', 'Chicken and chips', null, [203, 14.1, 1.9, 18.7, 8.5], 2, [], { plate: 340 }],
  ['burger-and-chips', 'Burger and chips', null, [269, 9.5, 2.4, 32.9, 11.9], 1, [], { plate: 285 }],
  ['scampi-and-chips', 'Scampi and chips', null, [209, 7, 2.6, 30.3, 7.4], 1, [], { plate: 330 }],
  ['chips-and-gravy', 'Chips and gravy', null, [161, 2.6, 2.3, 25.1, 6.3], 1, [], { portion: 350 }],
  ['bacon-and-eggs', 'Bacon and eggs', null, [229, 17.5, 0, 0, 17.7], 2, ['fried egg and bacon'], { plate: 150 }],
  ['chicken-and-rice', 'Chicken and rice', null, [138, 15, 0.3, 18.1, 1.2], 2, [], { plate: 310 }],
  ['chicken-and-vegetables', 'Chicken and vegetables', null, [90, 16.2, null, 3.6, 1.3], 1, [], { plate: 290 }],
  ['salmon-and-rice', 'Salmon and rice', null, [169, 11.3, 0.3, 19.3, 5.8], 1, [], { plate: 290 }],
  ['chicken-curry-with-rice', 'Chicken curry with rice', '19-528', [154, 8.5, 1.3, 18.2, 5.8], 2, ['curry and rice'], { plate: 450 }],
  ['chilli-con-carne-with-rice', 'Chilli con carne with rice', '19-527', [116, 5.8, 0.8, 18.1, 2.7], 2, ['chilli and rice'], { plate: 450 }],
  ['cheesy-mash', 'Cheesy mash', null, [140, 4.8, 1.2, 14, 7.7], 1, ['cheesy mashed potato'], { portion: 205 }],
  ['chicken-nuggets-and-chips', 'Chicken nuggets and chips', null, [215, 7.5, 3, 29.3, 8.4], 1, [], { plate: 260 }],
  ['fish-fingers-and-chips', 'Fish fingers and chips', null, [201, 7, 3, 30.7, 6.4], 1, [], { plate: 244 }],
  ['happy-meal', 'Happy Meal', null, [266, 9, 2.5, 28, 12.5], 1, [], { meal: 160 }],
  ['continental-breakfast', 'Continental breakfast', null, [328, 9, 2, 36, 16], 1, [], { plate: 180 }],
  ['afternoon-tea', 'Afternoon tea', null, [333, 6, 1.8, 38, 17], 1, [], { portion: 350 }],
  ['buffet-food-average', 'Buffet food, average', null, [295, 9.5, 1.8, 25, 17], 1, [], { plate: 250 }],
  ['cheese-board', 'Cheese board', null, [394, 19, 1, 16, 28], 1, [], { portion: 120 }],
  ['chips-and-curry-sauce', 'Chips and curry sauce', null, [186, 2.9, 2.6, 26, 7.3], 1, [], { portion: 350 }],
];

// prettier-ignore
export const listToppedDesserts = (): FoodRow[] => [
  ['scone-with-jam-and-cream', 'Scone with jam and cream', null, [387, 4.6, null, 45.2, 22.1], 1, ['cream tea', 'cream scone'], { scone: 105 }],
  ['strawberries-and-cream', 'Strawberries and cream', null, [71, 1.3, 2.9, 5.1, 5.2], 1, [], { bowl: 160 }],
  ['crumble-and-custard', 'Crumble and custard', null, [156, 2.1, 0.4, 26.8, 4.9], 1, [], { bowl: 250 }],
  ['sponge-and-custard', 'Sponge and custard', null, [207, 3.9, 0.6, 32.4, 7.7], 1, ['cake and custard'], { bowl: 205 }],
];

// prettier-ignore
export const listHotDrinksWithAdditions = (): FoodRow[] => [
  ['tea-with-milk-and-sugar', 'Tea with milk and sugar', null, [14, 0.5, 0, 2.7, 0.2], 2, ['tea with sugar', 'sweet tea'], { mug: 260, cup: 200 }],
  ['coffee-with-milk-and-sugar', 'Coffee with milk and sugar', null, [14, 0.6, 0, 2.7, 0.2], 2, ['coffee with sugar'], { mug: 260, cup: 200 }],
  ['tea-with-oat-milk', 'Tea with oat milk', null, [5, 0.2, 0.1, 0.8, 0.2], 1, [], { mug: 260, cup: 200 }],
  ['coffee-with-oat-milk', 'Coffee with oat milk', null, [7, 0.3, 0.1, 1.1, 0.2], 1, [], { mug: 260, cup: 200 }],
  ['coffee-with-cream', 'Coffee with cream', '17-155', [14, 0.4, 0, 0.3, 1.2], 1, [], { mug: 260, cup: 200 }],
  ['decaf-coffee-with-milk', 'Decaf coffee with milk', '17-157', [7, 0.6, 0, 0.7, 0.2], 3, ['decaf coffee', 'instant decaf coffee'], { mug: 260, cup: 200 }],
  ['decaf-tea-with-milk', 'Decaf tea with milk', '17-169', [7, 0.5, 0, 0.7, 0.2], 3, ['decaf tea'], { mug: 260, cup: 200, pot: 500 }],
  ['tea-with-honey', 'Tea with honey', null, [10, 0.1, 0, 2.5, 0], 1, ['honey tea'], { mug: 260 }],
];

// prettier-ignore
export const listSpiritsWithMixers = (): FoodRow[] => [
  ['rum-and-cola', 'Rum and cola', null, [67, 0, 0, 9.3, 0], 2, ['bacardi and cola'], { glass: 175, can: 250 }],
  ['rum-and-diet-cola', 'Rum and diet cola', null, [33, 0, 0, 0, 0], 1, [], { glass: 175, can: 250 }],
  ['vodka-and-cola', 'Vodka and cola', null, [67, 0, 0, 9.3, 0], 2, [], { glass: 175, can: 250 }],
  ['vodka-and-diet-cola', 'Vodka and diet cola', null, [33, 0, 0, 0, 0], 2, [], { glass: 175, can: 250 }],
  ['vodka-and-lemonade', 'Vodka and lemonade', null, [51, 0, 0, 5, 0], 1, [], { glass: 175, can: 250 }],
  ['vodka-and-tonic', 'Vodka and tonic', null, [51, 0, 0, 5.1, 0], 1, [], { glass: 175, can: 250 }],
  ['vodka-and-soda', 'Vodka and soda', null, [32, 0, 0, 0, 0], 1, ['vodka lime and soda'], { glass: 175, can: 250 }],
  ['vodka-and-orange', 'Vodka and orange', null, [63, 0.8, 0, 7.4, 0], 1, [], { glass: 175 }],
  ['vodka-and-cranberry', 'Vodka and cranberry', null, [70, 0, 0, 10.4, 0], 1, [], { glass: 175, can: 250 }],
  ['vodka-and-energy-drink', 'Vodka and energy drink', null, [68, 0, 0, 9.5, 0], 1, ['vodka and red bull'], { glass: 175 }],
  ['whisky-and-cola', 'Whisky and cola', null, [67, 0, 0, 9.3, 0], 1, ['jack daniels and cola'], { glass: 175, can: 330 }],
  ['whisky-and-lemonade', 'Whisky and lemonade', null, [51, 0, 0, 5, 0], 1, ['whisky and ginger'], { glass: 175 }],
  ['brandy-and-cola', 'Brandy and cola', null, [67, 0, 0, 9.3, 0], 1, [], { glass: 175 }],
  ['malibu-and-cola', 'Malibu and cola', null, [62, 0, 0, 12.3, 0], 1, [], { glass: 175, can: 250 }],
  ['gin-and-lemonade', 'Gin and lemonade', null, [51, 0, 0, 5, 0], 1, [], { glass: 175, can: 250 }],
];
