import { listBiscuitsAndBars } from './data/biscuitsAndBars';
import { listBreadsAndGrains } from './data/breadsAndGrains';
import { listCakesAndDesserts } from './data/cakesAndDesserts';
import {
  listHotDrinksWithAdditions,
  listPlatedMeals,
  listSpiritsWithMixers,
  listToppedBreadsAndCereals,
  listToppedDesserts,
} from './data/combinations';
import { listConfectionery } from './data/confectionery';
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
import { listSavourySnacks } from './data/savourySnacks';
import { listSoupsSaladsAndSandwiches } from './data/soupsSaladsAndSandwiches';
import { listSupplements } from './data/supplements';
import { listTakeawaysAndWorldDishes } from './data/takeawaysAndWorldDishes';
import { listVegetables } from './data/vegetables';
import { decodeFoodRow, type FoodFlags, type FoodRow } from './foodRow';
import type { Food, FoodGroup } from './types';

let foodsById: ReadonlyMap<string, Food> | undefined;

function decodeFoods(): Food[] {
  const rowGroups: [FoodGroup, FoodRow[], FoodFlags?][] = [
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
    ['sweetsAndSnacks', listBiscuitsAndBars()],
    ['sweetsAndSnacks', listConfectionery()],
    ['sweetsAndSnacks', listSavourySnacks()],
    ['sweetsAndSnacks', listCakesAndDesserts()],
    ['sweetsAndSnacks', listSupplements()],
    ['saucesAndSpreads', listSaucesAndSpreads()],
    ['saucesAndSpreads', listCookingIngredients()],
    ['drinks', listDrinks(), { isFluid: true }],
    ['drinks', listNonFluidDrinks()],
    ['breadsAndGrains', listToppedBreadsAndCereals(), { isCombination: true }],
    ['homeDishes', listPlatedMeals(), { isCombination: true }],
    ['sweetsAndSnacks', listToppedDesserts(), { isCombination: true }],
    ['drinks', listHotDrinksWithAdditions(), { isCombination: true, isFluid: true }],
    ['drinks', listSpiritsWithMixers(), { isCombination: true }],
  ];
  return rowGroups.flatMap(([group, rows, flags]) =>
    rows.map((row) => decodeFoodRow(row, group, flags)),
  );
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
