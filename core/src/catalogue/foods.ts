import { listBreadsAndGrains } from './data/breadsAndGrains';
import { listCookingIngredients } from './data/cookingIngredients';
import { listDairy } from './data/dairy';
import { listDrinks, listNonFluidDrinks } from './data/drinks';
import { listEggs } from './data/eggs';
import { listFish } from './data/fish';
import { listFruit } from './data/fruit';
import { listHomeDishes } from './data/homeDishes';
import { listMeat } from './data/meat';
import { listPulsesAndNuts } from './data/pulsesAndNuts';
import { listSaucesAndSpreads } from './data/saucesAndSpreads';
import { listSoupsSaladsAndSandwiches } from './data/soupsSaladsAndSandwiches';
import { listSweetsAndSnacks } from './data/sweetsAndSnacks';
import { listTakeawaysAndWorldDishes } from './data/takeawaysAndWorldDishes';
import { listVegetables } from './data/vegetables';
import { decodeFoodRow, type FoodRow } from './foodRow';
import type { Food, FoodGroup } from './types';

let foodsById: ReadonlyMap<string, Food> | undefined;

function decodeFoods(): Food[] {
  const rowGroups: [FoodGroup, FoodRow[]][] = [
    ['fruit', listFruit()],
    ['vegetables', listVegetables()],
    ['pulsesAndNuts', listPulsesAndNuts()],
    ['breadsAndGrains', listBreadsAndGrains()],
    ['eggs', listEggs()],
    ['dairy', listDairy()],
    ['meat', listMeat()],
    ['fish', listFish()],
    ['homeDishes', listHomeDishes()],
    ['soupsSaladsAndSandwiches', listSoupsSaladsAndSandwiches()],
    ['takeawaysAndWorldDishes', listTakeawaysAndWorldDishes()],
    ['sweetsAndSnacks', listSweetsAndSnacks()],
    ['saucesAndSpreads', listSaucesAndSpreads()],
    ['saucesAndSpreads', listCookingIngredients()],
  ];
  return [
    ...rowGroups.flatMap(([group, rows]) => rows.map((row) => decodeFoodRow(row, group))),
    ...listDrinks().map((row) => ({ ...decodeFoodRow(row, 'drinks'), isFluid: true })),
    ...listNonFluidDrinks().map((row) => decodeFoodRow(row, 'drinks')),
  ];
}

function getFoodsById(): ReadonlyMap<string, Food> {
  foodsById ??= new Map(decodeFoods().map((food) => [food.id, food]));
  return foodsById;
}

export function listFoods(): Food[] {
  return [...getFoodsById().values()];
}

export function findFoodById(id: string): Food | undefined {
  return getFoodsById().get(id);
}
