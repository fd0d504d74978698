import type { FoodRow } from '../foodRow';

// prettier-ignore
export const listFruit = (): FoodRow[] => [
  ['banana', 'Banana', '14-318', [81, 1.2, 1.4, 20.3, 0.1], 5, [], { banana: 100, 'small banana': 80, 'large banana': 120 }],
  ['apple', 'Apple', '14-319', [51, 0.6, 1.2, 11.6, 0.5], 5, [], { apple: 150 }],
  ['blueberries', 'Blueberries', '14-325', [40, 0.9, 1.5, 9.1, 0.2], 4, [], { portion: 80, handful: 40 }],
  ['strawberries', 'Strawberries', '14-324', [30, 0.6, 3.8, 6.1, 0.5], 4, [], { portion: 100, strawberry: 12 }],
];
