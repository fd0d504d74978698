import {
  deleteRecipeEndpoint,
  getRecipeEndpoint,
  joinAuthorText,
  listRecipesEndpoint,
  putRecipeEndpoint,
  rateRecipeEndpoint,
} from '@cairnwell/core/recipes';
import type { FastifyInstance } from 'fastify';
import { recipes } from '../../db/schema/recipes';
import type { AppDependencies } from '../../dependencies';
import { registerEndpoint } from '../../http/registerEndpoint';
import { createActionLimiter, createPostingGuard } from '../moderation/postingGuard';
import { deleteRecipe, getRecipe, listRecipes, upsertRating, upsertRecipe } from './queries';

export function registerRecipeRoutes(app: FastifyInstance, dependencies: AppDependencies): void {
  const { database, getNow } = dependencies;
  const actionLimiter = createActionLimiter(dependencies);
  const checkPost = createPostingGuard(dependencies, recipes);

  registerEndpoint(app, listRecipesEndpoint, ({ query, session }) =>
    listRecipes(database, session.userId, query),
  );

  registerEndpoint(app, getRecipeEndpoint, ({ params, session: { userId } }) =>
    getRecipe(database, { postId: params.id, userId }),
  );

  registerEndpoint(app, putRecipeEndpoint, async ({ params, body, session: { userId } }) => {
    const access = { postId: params.id, userId };
    const { title, steps, authorName } = body;
    await checkPost(access, {
      title,
      steps,
      authorName,
      ingredients: joinAuthorText(body.ingredients),
    });
    await upsertRecipe(database, access, body, getNow());
    return getRecipe(database, access);
  });

  registerEndpoint(app, deleteRecipeEndpoint, async ({ params, session: { userId } }) => {
    await deleteRecipe(database, { postId: params.id, userId });
    return {};
  });

  registerEndpoint(app, rateRecipeEndpoint, async ({ params, body, session: { userId } }) => {
    const access = { postId: params.id, userId };
    await actionLimiter.consumeAttempt(userId);
    await upsertRating(database, access, { ...body, updatedAt: getNow() });
    return getRecipe(database, access);
  });
}
