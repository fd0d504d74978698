import { deriveRecordId } from '@cairnwell/core/entities';
import type { RoadmapStatus } from '@cairnwell/core/roadmap';
import { DAY_MS, type Timestamp } from '@cairnwell/core/time';
import { openDatabase, type QueryExecutor } from '@cairnwell/server/db/database';
import { users } from '@cairnwell/server/db/schema/accounts';
import { recipeRatings, recipes } from '@cairnwell/server/db/schema/recipes';
import { roadmapFollows, roadmapItems, roadmapVotes } from '@cairnwell/server/db/schema/roadmap';
import { parseRecipeDefinition } from '@cairnwell/server/modules/recipes/installStarterRecipes';
import { buildRecipeValues } from '@cairnwell/server/modules/recipes/queries';
import type { RecipeDefinition } from '@cairnwell/server/modules/recipes/starterRecipes';

const MEMBER_COUNT = 48;
const AUTHOR_NAMES = ['Priya', 'Gareth', null, 'Moira'];

const MEMBER_RECIPES: readonly RecipeDefinition[] = [
  {
    title: 'Prawn and avocado lunchbox',
    servingCount: 1,
    amounts: { 'king-prawns': 110, avocado: 50, 'cherry-tomatoes': 60, 'lemon-juice': 10 },
    steps: [
      'Dice the avocado and toss it in the lemon juice.',
      'Add the cooked prawns and tomatoes.',
    ],
  },
  {
    title: 'Peanut butter and banana skyr',
    servingCount: 1,
    amounts: { skyr: 170, banana: 50, 'peanut-butter': 12 },
    steps: ['Swirl the peanut butter through the skyr.', 'Slice the banana over the top.'],
  },
];

// prettier-ignore
const IDEAS: readonly [title: string, body: string, status: RoadmapStatus, voteCount: number][] = [
  ['Scan a barcode to log food', 'Most of my lunches come in a packet. Scanning it would be quicker than typing the label.', 'shipped', 46],
  ['Private progress photos', 'The scales don’t always move when my clothes fit better. I’d like to compare two photos.', 'suggested', 38],
  ['A shopping list from recipes', 'Pick three or four recipes for the week and get one list to take to the shop.', 'inProgress', 27],
  ['Count the doses left in a pen', 'So that I know when to order the next one.', 'shipped', 21],
  ['Cairnwell in Welsh', 'My mam would use it every day if it spoke her language.', 'planned', 12],
  ['Forecast when I’ll reach my goal', 'A date on the chart would give me something to aim for.', 'declined', 5],
];

function getMemberId(index: number): string {
  return deriveRecordId('demoMember', String(index));
}

function getIdeaId(index: number): string {
  return deriveRecordId('demoIdea', String(index));
}

function getAuthor(index: number): { authorId: string; authorName: string | null } {
  return { authorId: getMemberId(index), authorName: AUTHOR_NAMES[index] ?? null };
}

async function insertRecipes(transaction: QueryExecutor, now: Timestamp): Promise<void> {
  await transaction.insert(recipes).values(
    MEMBER_RECIPES.map((definition, index) => ({
      ...buildRecipeValues(
        deriveRecordId('demoRecipe', definition.title),
        parseRecipeDefinition(definition),
      ),
      ...getAuthor(index),
    })),
  );
  const rows = await transaction
    .select({ id: recipes.id })
    .from(recipes)
    .orderBy(recipes.sequenceNumber);
  // The oldest recipe gets no rating, and each later one gets one more.
  const ratings = rows.flatMap(({ id }, recipeIndex) =>
    Array.from({ length: recipeIndex }, (_, memberIndex) => ({
      userId: getMemberId(MEMBER_RECIPES.length + memberIndex),
      recipeId: id,
      stars:
        memberIndex <= recipeIndex % 4 ? 3 + (recipeIndex % 2) : 5 - Number(memberIndex % 5 === 4),
      difficulty: 1 + (recipeIndex % 3) + Number(memberIndex % 4 === 3),
      updatedAt: now,
    })),
  );
  await transaction.insert(recipeRatings).values(ratings);
}

async function insertIdeas(transaction: QueryExecutor, now: Timestamp): Promise<void> {
  for (const [index, [title, body, status, voteCount]] of IDEAS.entries()) {
    const itemId = getIdeaId(index);
    const createdAt = now - (IDEAS.length - index) * 9 * DAY_MS;
    await transaction
      .insert(roadmapItems)
      .values({ ...getAuthor(index), id: itemId, title, body, status, createdAt });
    await transaction.insert(roadmapVotes).values(
      Array.from({ length: voteCount }, (_, memberIndex) => ({
        userId: getMemberId(memberIndex),
        itemId,
      })),
    );
  }
}

/** Adds invented members with posts, ratings and votes, once. `followerId` gets an unread update. */
export async function seedCommunity(
  databaseUrl: string,
  followerId: string,
  now: Timestamp,
): Promise<void> {
  const database = openDatabase(databaseUrl, 1);
  const members = Array.from({ length: MEMBER_COUNT }, (_, index) => ({
    id: getMemberId(index),
    dob: '1975-01-01',
    consentedAt: now,
    createdAt: now,
  }));
  try {
    await database.transaction(async (transaction) => {
      const { rowCount } = await transaction.insert(users).values(members).onConflictDoNothing();
      if (rowCount !== MEMBER_COUNT) return;
      await insertRecipes(transaction, now);
      await insertIdeas(transaction, now);
      await transaction
        .insert(roadmapFollows)
        .values({ userId: followerId, itemId: getIdeaId(0), seenStatus: 'suggested' });
    });
  } finally {
    await database.$client.end();
  }
}
