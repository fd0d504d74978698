import { getProductEndpoint, searchProductsEndpoint } from '@cairnwell/core/products';
import type { FastifyInstance } from 'fastify';
import type { AppDependencies } from '../../dependencies';
import { createNotFoundError } from '../../http/httpError';
import { registerEndpoint } from '../../http/registerEndpoint';
import { findProduct, searchProducts } from './queries';

export function registerProductRoutes(app: FastifyInstance, { database }: AppDependencies): void {
  registerEndpoint(app, getProductEndpoint, async ({ params }) => {
    const product = await findProduct(database, params.barcode);
    if (!product) throw createNotFoundError();
    return product;
  });

  registerEndpoint(app, searchProductsEndpoint, async ({ query }) => ({
    items: await searchProducts(database, query.query),
  }));
}
