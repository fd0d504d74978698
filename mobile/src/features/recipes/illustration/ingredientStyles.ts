/** Paths centred on the origin, in a plate of 100 units. */
export const PIECE_PATHS = {
  round: 'M-6 0a6 6 0 1 0 12 0a6 6 0 1 0-12 0',
  cluster:
    'M-7-2a3 3 0 1 0 6 0a3 3 0 1 0-6 0M0-3a3 3 0 1 0 6 0a3 3 0 1 0-6 0M-3 4a3 3 0 1 0 6 0a3 3 0 1 0-6 0',
  cube: 'M-3-5h6q2 0 2 2v6q0 2-2 2h-6q-2 0-2-2v-6q0-2 2-2',
  leaf: 'M-10 0Q-2-11 10 0Q-2 11-10 0',
  strip: 'M-6-4h12a4 4 0 0 1 0 8h-12a4 4 0 0 1 0-8',
  curl: 'M-8 3a8 8 0 1 1 15 2q-3 2-5-1a3.5 3.5 0 1 0-7-1q-1 3-3 0',
} as const;

export interface IngredientStyle {
  /** A `base` fills the bowl. */
  shape: keyof typeof PIECE_PATHS | 'base';
  /** Food keeps its colour in every theme. */
  color: string;
}

/** Matched against a catalogue id. The first match wins; null is an ingredient that is not drawn. */
const STYLE_RULES: readonly [RegExp, IngredientStyle | null][] = [
  [/-oil$|juice|vinegar|^salt$|black-pepper|^butter$|sugar$|honey$|soy-sauce|powder|spices/, null],
  [/tinned-tomatoes|passata|pasta-sauce|baked-beans/, { shape: 'base', color: '#DC5F43' }],
  [/lentils|curry|split-peas/, { shape: 'base', color: '#EFA53C' }],
  [/^egg-raw|scrambled|omelette/, { shape: 'base', color: '#F9D96B' }],
  [/stock|soup|gravy/, { shape: 'base', color: '#EBC885' }],
  [/yoghurt|skyr|quark|cottage-cheese|milk|cream|creme/, { shape: 'base', color: '#FBF1DC' }],
  [
    /rice|noodles|pasta|spaghetti|quinoa|couscous|oats|porridge/,
    { shape: 'base', color: '#F1DDA9' },
  ],
  [/toast|bread|wrap|bagel|pitta/, { shape: 'strip', color: '#BC8A54' }],
  [/tomato|strawberr|radish|cherries/, { shape: 'round', color: '#E2483A' }],
  [/raspberr|pomegranate|mixed-berries|cranberr/, { shape: 'cluster', color: '#D23B62' }],
  [/berries|olives|grapes|black-beans/, { shape: 'cluster', color: '#47477F' }],
  [/kidney|raisins|dates|beetroot/, { shape: 'cluster', color: '#7C2D2D' }],
  [
    /chickpeas|(butter|cannellini|haricot|mixed)-beans|almonds|nuts|seeds/,
    { shape: 'cluster', color: '#DDB67C' },
  ],
  [/peas|beans|broccoli|pistachio|spring-onions|leeks/, { shape: 'cluster', color: '#6BAA47' }],
  [
    /spinach|kale|rocket|cress|basil|herbs|coriander|pak-choi|greens/,
    { shape: 'leaf', color: '#3D8B4E' },
  ],
  [
    /lettuce|salad|cabbage|mangetout|green-pepper|avocado|asparagus/,
    { shape: 'leaf', color: '#8CC45C' },
  ],
  [/cucumber|courgette|kiwi|apple$|celery/, { shape: 'round', color: '#A9D488' }],
  [/corn/, { shape: 'cluster', color: '#F7C52B' }],
  [/carrot|mango|squash|sweet-potato|orange|peach|apricot/, { shape: 'cube', color: '#F5992E' }],
  [/pepper|chilli/, { shape: 'curl', color: '#DB3E32' }],
  [/prawn|crab/, { shape: 'curl', color: '#F59B7E' }],
  [/salmon|trout/, { shape: 'strip', color: '#F2875F' }],
  [/ham|bacon|tuna/, { shape: 'cube', color: '#E29C90' }],
  [/mince|beef|steak|lamb|sausage|mushroom|chocolate/, { shape: 'cluster', color: '#8A5636' }],
  [/chicken|turkey|pork/, { shape: 'strip', color: '#D49552' }],
  [/cod|haddock|bass|plaice|hake/, { shape: 'strip', color: '#FFFAEE' }],
  [/feta|mozzarella|paneer|halloumi/, { shape: 'cube', color: '#FFFDF7' }],
  [/egg|banana|potato|cheese/, { shape: 'round', color: '#F7DF8E' }],
  [/onion/, { shape: 'curl', color: '#F4E3C6' }],
];

const DEFAULT_STYLE: IngredientStyle = { shape: 'cube', color: '#E3AE5C' };

export function findIngredientStyle(foodRef: string): IngredientStyle | null {
  const rule = STYLE_RULES.find(([pattern]) => pattern.test(foodRef));
  return rule ? rule[1] : DEFAULT_STYLE;
}
