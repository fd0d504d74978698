export interface RecipeDefinition {
  title: string;
  servingCount: number;
  /** By catalogue id: grams, or a count of the food's default portion. */
  amounts: Record<string, number | { count: number }>;
  steps: string[];
}

/** A recipe's id derives from its key, so a key never changes. */
// prettier-ignore
export const STARTER_RECIPES: Record<string, RecipeDefinition> = {
  berryYoghurt: {
    title: 'Berry and almond yoghurt bowl',
    servingCount: 1,
    amounts: { 'greek-yoghurt-fat-free-0': 170, raspberries: 40, blueberries: 40, 'flaked-almonds': 10, honey: 5 },
    steps: [
      'Crush half of the raspberries and ripple them through the yoghurt.',
      'Top with the other berries, the almonds and the honey.',
    ],
  },
  lemonChicken: {
    title: 'Lemon chicken with broccoli',
    servingCount: 2,
    amounts: { 'chicken-breast-raw': 250, 'tenderstem-broccoli': 160, 'cherry-tomatoes': 120, 'lemon-juice': 20, 'olive-oil': 10 },
    steps: [
      'Heat the oven to 200°C (180°C fan) and cut the chicken into thick strips.',
      'Toss everything in a roasting tin and season.',
      'Roast for 20 minutes, until the chicken is steaming hot with no pink left.',
    ],
  },
  lentilDal: {
    title: 'Red lentil and spinach dal',
    servingCount: 2,
    amounts: { 'red-lentils-dry': 120, 'tinned-tomatoes': 200, spinach: 80, onion: 60, 'greek-yoghurt-fat-free-0': 80, 'curry-powder': 4, 'rapeseed-oil': 5 },
    steps: [
      'Soften the chopped onion in the oil, then stir in the curry powder.',
      'Add the rinsed lentils, the tomatoes and 400 ml of water. Simmer for 20 minutes.',
      'Wilt in the spinach and serve with the yoghurt.',
    ],
  },
  salmonPeas: {
    title: 'Salmon with minted peas',
    servingCount: 1,
    amounts: { 'salmon-fillet': 100, peas: 80, 'creme-fraiche-half-fat': 15, 'fresh-herbs': 2, 'lemon-juice': 5 },
    steps: [
      'Bake the salmon at 200°C (180°C fan) for 12 to 15 minutes, until it flakes.',
      'Boil the peas for 3 minutes, then crush them with the crème fraîche and some mint.',
      'Serve the salmon on the peas, with the lemon juice.',
    ],
  },
  fetaOmelette: {
    title: 'Spinach and feta omelette',
    servingCount: 1,
    amounts: { 'egg-raw': { count: 2 }, spinach: 40, feta: 25, 'cherry-tomatoes': 45, 'olive-oil': 3 },
    steps: [
      'Wilt the spinach in the oil in a small frying pan.',
      'Pour in the beaten eggs and cook gently until set.',
      'Add the feta and halved tomatoes, then fold.',
    ],
  },
  prawnNoodles: {
    title: 'Ginger prawn noodles',
    servingCount: 2,
    amounts: { 'king-prawns': 200, 'egg-noodles': 180, mangetout: 100, 'red-pepper': 80, 'soy-sauce': 15, 'root-ginger': 4, 'sesame-oil': 8 },
    steps: [
      'Stir-fry the sliced vegetables and ginger in the oil for 3 minutes.',
      'Add the cooked prawns, cooked noodles and soy sauce.',
      'Toss until piping hot.',
    ],
  },
  turkeyChilli: {
    title: 'Mild turkey and bean chilli',
    servingCount: 4,
    amounts: { 'turkey-mince': 300, 'tinned-tomatoes': 400, 'kidney-beans': 240, 'green-pepper': 150, onion: 100, 'ground-spices': 6, 'rapeseed-oil': 10 },
    steps: [
      'Brown the mince in the oil with the chopped onion and pepper. A 400 g pack cooks down to about 300 g.',
      'Add cumin and paprika, the tomatoes and the drained tinned beans.',
      'Simmer for 25 minutes. Spare portions freeze well.',
    ],
  },
  tunaBeans: {
    title: 'Tuna and cannellini salad',
    servingCount: 2,
    amounts: { 'tuna-in-brine': 110, 'cannellini-beans': 240, 'cherry-tomatoes': 100, rocket: 30, 'olive-oil': 10, 'lemon-juice': 15 },
    steps: [
      'Drain the tuna and the tinned beans, and halve the tomatoes.',
      'Toss with the oil and lemon juice, then fold in the rocket.',
    ],
  },
  overnightOats: {
    title: 'Strawberry overnight oats',
    servingCount: 1,
    amounts: { skyr: 150, 'porridge-oats': 25, strawberries: 70, 'chia-seeds': 6 },
    steps: [
      'Stir the skyr, oats and chia seeds with 3 tablespoons of water.',
      'Cover and leave in the fridge overnight.',
      'Top with the sliced strawberries.',
    ],
  },
  sesameTofu: {
    title: 'Sesame tofu with greens',
    servingCount: 2,
    amounts: { 'tofu-firm': 250, 'pak-choi': 150, 'edamame-beans': 100, 'soy-sauce': 15, 'sesame-seeds': 8, 'sesame-oil': 8 },
    steps: [
      'Pat the tofu dry, cube it and fry it in the oil until golden.',
      'Add the pak choi, edamame and a splash of water. Cover for 4 minutes.',
      'Finish with the soy sauce and sesame seeds.',
    ],
  },
  chickenBroth: {
    title: 'Chicken and ginger broth',
    servingCount: 2,
    amounts: { stock: 600, 'roast-chicken': 160, 'carrot-raw': 80, 'rice-noodles': 100, 'spring-onions': 20, 'root-ginger': 4 },
    steps: [
      'Simmer the thinly sliced carrot and ginger in the stock for 8 minutes.',
      'Add the shredded chicken and cooked noodles, and heat until steaming.',
      'Scatter with the spring onions.',
    ],
  },
  salmonEggs: {
    title: 'Smoked salmon scramble',
    servingCount: 1,
    amounts: { 'egg-raw': { count: 2 }, 'smoked-salmon': 40, watercress: 15, butter: 4 },
    steps: [
      'Stir the beaten eggs in the butter over a low heat until just set.',
      'Fold in ribbons of salmon and serve with the watercress.',
    ],
  },
  codStew: {
    title: 'Cod with tomatoes and butter beans',
    servingCount: 2,
    amounts: { 'cod-baked': 200, 'tinned-tomatoes': 300, 'butter-beans': 160, spinach: 50, olives: 20, 'olive-oil': 8 },
    steps: [
      'Simmer the tomatoes, drained tinned beans, olives and oil for 8 minutes.',
      'Stir in the spinach and lay two small cod fillets on top.',
      'Cover and cook for 8 minutes, until the fish flakes.',
    ],
  },
  cottageToast: {
    title: 'Cottage cheese and tomato toast',
    servingCount: 1,
    amounts: { 'cottage-cheese': 130, 'wholemeal-toast': { count: 1 }, 'cherry-tomatoes': 60, 'pumpkin-seeds': 8, basil: 2 },
    steps: [
      'Spoon the cottage cheese over the toast.',
      'Add the sliced tomatoes, seeds and basil, and plenty of pepper.',
    ],
  },
  beefCups: {
    title: 'Beef lettuce cups',
    servingCount: 2,
    amounts: { 'beef-mince-lean-5': 180, lettuce: 100, 'carrot-raw': 70, 'spring-onions': 20, 'hoisin-sauce': 25 },
    steps: [
      'Brown the mince until no pink is left. A 250 g pack cooks down to about 180 g.',
      'Stir in the grated carrot and hoisin sauce for 2 minutes.',
      'Spoon into lettuce leaves and top with the spring onions.',
    ],
  },
  eggMuffins: {
    title: 'Ham and pea egg muffins',
    servingCount: 3,
    amounts: { 'egg-raw': { count: 6 }, 'cottage-cheese': 100, ham: 70, peas: 70 },
    steps: [
      'Heat the oven to 180°C (160°C fan) and line six holes of a muffin tin.',
      'Beat everything together and share it between the cases.',
      'Bake for 20 minutes, until set. Two muffins make a serving.',
    ],
  },
  chickenQuinoa: {
    title: 'Chicken, quinoa and tzatziki bowl',
    servingCount: 1,
    amounts: { 'chicken-breast-grilled': 85, quinoa: 90, cucumber: 50, pomegranate: 25, tzatziki: 20 },
    steps: [
      'Put the cooked quinoa in a bowl with the sliced chicken and cucumber.',
      'Top with the tzatziki and pomegranate seeds.',
    ],
  },
  haddockChowder: {
    title: 'Smoked haddock chowder',
    servingCount: 2,
    amounts: { stock: 400, 'smoked-haddock': 200, 'new-potatoes': 160, leeks: 100, sweetcorn: 80, 'creme-fraiche-half-fat': 40 },
    steps: [
      'Simmer the diced potatoes and sliced leeks in the stock for 12 minutes.',
      'Add the haddock and sweetcorn, and cook for 5 minutes more.',
      'Flake the fish and stir in the crème fraîche.',
    ],
  },
  bakedEggs: {
    title: 'Baked eggs with chickpeas',
    servingCount: 2,
    amounts: { passata: 250, 'egg-raw': { count: 4 }, chickpeas: 140, spinach: 50, feta: 30, 'ground-spices': 3 },
    steps: [
      'Simmer the passata, drained tinned chickpeas and some smoked paprika for 5 minutes.',
      'Wilt in the spinach, make four hollows and crack in the eggs.',
      'Cover until the eggs are set, then crumble over the feta.',
    ],
  },
  mangoQuark: {
    title: 'Mango and pistachio quark pot',
    servingCount: 1,
    amounts: { quark: 140, mango: 70, pistachios: 10, honey: 5 },
    steps: [
      'Beat the quark with the honey until smooth.',
      'Layer it with the diced mango and top with the chopped pistachios.',
    ],
  },
};
