import {
  calculateServing,
  listMainFoodRefs,
  resolveIngredients,
  type Recipe,
  type RecipeInput,
  type RecipeQuery,
  type RecipeRating,
  type RecipeSummary,
} from '@cairnwell/core/recipes';
import type { Timestamp } from '@cairnwell/core/time';
import { and, eq, not, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { recipeRatings, recipes } from '../../db/schema/recipes';
import { createPagination, type PostPage } from '../moderation/keysetPagination';
import {
  createPostUnavailableError,
  isVisibleTo,
  runWithLockedPost,
  toPost,
  type PostAccess,
} from '../moderation/posts';
import { buildSearchConditions, buildSearchVector } from './search';

const SORT_KEY_NAMES = {
  topRated: 'ratingSortKey',
  newest: 'sequenceNumber',
  easiest: 'easeSortKey',
  mostProtein: 'proteinSortKey',
} as const;

type RecipeValues = Omit<typeof recipes.$inferInsert, 'searchVector'> & { searchVector: SQL };

/** Derives nutrition and search terms from the ingredients. No catalogue food takes the client's figures. */
export function buildRecipeValues(id: string, input: RecipeInput): RecipeValues {
  const contents = { ...input, id, ingredients: resolveIngredients(input.ingredients) };
  const serving = calculateServing(contents);
  return {
    ...contents,
    kcalPerServing: serving.kcal,
    proteinPerServing: serving.proteinG,
    searchVector: buildSearchVector([input.title, ...contents.ingredients.map(({ name }) => name)]),
  };
}

function toSummary(row: typeof recipes.$inferSelect, userId: string): RecipeSummary {
  const { kcalPerServing, proteinPerServing, ratingCount } = row;
  return {
    ...toPost(row, userId),
    kcalPerServing,
    proteinPerServing,
    ratingCount,
    averageStars: ratingCount > 0 ? row.starTotal / ratingCount : null,
    averageDifficulty: ratingCount > 0 ? row.difficultyTotal / ratingCount : null,
    mainFoodRefs: listMainFoodRefs(row.ingredients),
  };
}

function isEditableBy(userId: string): SQL | undefined {
  return and(eq(recipes.authorId, userId), not(recipes.hidden));
}

export async function listRecipes(
  database: Database,
  userId: string,
  { sort, search, cursor }: RecipeQuery,
): Promise<PostPage<RecipeSummary>> {
  const pagination = createPagination(recipes, SORT_KEY_NAMES[sort], cursor);
  const feedCondition = and(isVisibleTo(recipes, userId), pagination.cursorCondition);

  async function readPage(condition: SQL | undefined): Promise<PostPage<RecipeSummary>> {
    const rows = await database
      .select({ post: recipes })
      .from(recipes)
      .where(condition)
      .orderBy(...pagination.order)
      .limit(pagination.rowLimit);
    return pagination.buildPage(rows, ({ post }) => toSummary(post, userId));
  }

  if (!search) return readPage(feedCondition);
  const conditions = buildSearchConditions(search, { ...pagination, feedCondition });
  const windowPage = await readPage(conditions.withinWindow);
  return windowPage.nextCursor ? windowPage : readPage(conditions.bySearchIndex);
}

/** Throws a 404 `HttpError` unless the recipe is visible to the user. */
export async function getRecipe(
  database: Database,
  { postId, userId }: PostAccess,
): Promise<Recipe> {
  const [row] = await database
    .select({
      post: recipes,
      ownRating: { stars: recipeRatings.stars, difficulty: recipeRatings.difficulty },
    })
    .from(recipes)
    .leftJoin(
      recipeRatings,
      and(eq(recipeRatings.userId, userId), eq(recipeRatings.recipeId, postId)),
    )
    .where(and(eq(recipes.id, postId), isVisibleTo(recipes, userId)));
  if (!row) throw createPostUnavailableError();
  const { servingCount, ingredients, steps } = row.post;
  return {
    ...toSummary(row.post, userId),
    servingCount,
    ingredients,
    steps,
    ownRating: row.ownRating,
  };
}

export async function upsertRecipe(
  database: Database,
  { postId, userId }: PostAccess,
  input: RecipeInput,
  now: Timestamp,
): Promise<void> {
  const values = buildRecipeValues(postId, input);
  const { rowCount } = await database
    .insert(recipes)
    .values({ ...values, authorId: userId, createdAt: now })
    .onConflictDoUpdate({ target: recipes.id, set: values, setWhere: isEditableBy(userId) });
  if (!rowCount) throw createPostUnavailableError();
}

export async function deleteRecipe(
  database: Database,
  { postId, userId }: PostAccess,
): Promise<void> {
  const { rowCount } = await database
    .delete(recipes)
    .where(and(eq(recipes.id, postId), isEditableBy(userId)));
  if (!rowCount) throw createPostUnavailableError();
}

export function upsertRating(
  database: Database,
  access: PostAccess,
  rating: RecipeRating & { updatedAt: Timestamp },
): Promise<void> {
  return runWithLockedPost(database, recipes, access, (transaction, { authorId }) =>
    transaction
      .insert(recipeRatings)
      .values({
        ...rating,
        userId: access.userId,
        recipeId: access.postId,
        isByAuthor: authorId === access.userId,
      })
      .onConflictDoUpdate({ target: [recipeRatings.userId, recipeRatings.recipeId], set: rating }),
  );
}
