import { openDatabase } from '@cairnwell/server/db/database';
import { products } from '@cairnwell/server/db/schema/products';
import { replaceProducts } from '@cairnwell/server/modules/products/replaceProducts';
import { DEMO_PRODUCTS } from '../../demoProducts';

/** Leaves an imported dump in place. */
export async function seedProducts(databaseUrl: string): Promise<void> {
  const database = openDatabase(databaseUrl, 1);
  try {
    if ((await database.$count(products)) > 0) return;
  } finally {
    await database.$client.end();
  }
  await replaceProducts(
    databaseUrl,
    DEMO_PRODUCTS.map((product) => ({ ...product, scanCount: 0, modifiedAt: 0 })),
  );
}
