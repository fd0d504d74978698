import { listBlocksEndpoint } from '@cairnwell/core/moderation';
import { getRecipeEndpoint, listRecipesEndpoint } from '@cairnwell/core/recipes';
import { getRoadmapItemEndpoint, listRoadmapEndpoint } from '@cairnwell/core/roadmap';

/** The endpoints whose responses change when a post is removed, or an author blocked or unblocked. */
export const VISIBILITY_ENDPOINTS = [
  listRecipesEndpoint,
  getRecipeEndpoint,
  listRoadmapEndpoint,
  getRoadmapItemEndpoint,
  listBlocksEndpoint,
];
