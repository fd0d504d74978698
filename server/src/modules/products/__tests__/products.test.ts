import { appendCheckDigit } from '@cairnwell/core/products';
import { expect, it } from 'vitest';
import { createTestServer } from '../../../__tests__/harness';
import { createBarcode, importRows } from './support';

const server = await createTestServer();
const user = await server.createActiveUser();
await importRows(server, [
  { product_name: 'Chicken tikka wrap', brands: 'Larkfield', unique_scans_n: '90' },
  { product_name: 'Chicken tikka slices' },
  { product_name: 'Strawberry yogurt', brands: 'Meadow Farm' },
  { product_name: 'Crème fraîche' },
  { product_name: 'Peas' },
  { product_name: 'Peanuts', unique_scans_n: '500' },
  { product_name: 'Ginger cookies', brands: 'm-s' },
  { product_name: 'Imported crackers', code: '0012345678905' },
  { product_name: 'Counter ham', code: appendCheckDigit('021234500299'), product_quantity: '180' },
]);

const searchProducts = (query: string) =>
  user.sendRequest('GET', '/products', undefined, { query: { query } });

it.each(['012345678905', '0012345678905', '00012345678905'])(
  'finds a product by %s',
  async (barcode) => {
    expect((await user.sendRequest('GET', `/products/${barcode}`)).body).toEqual({
      barcode: '0012345678905',
      name: 'Imported crackers',
      brand: 'Kilnside',
      kcalPer100g: 410,
      proteinPer100g: 10,
      fibrePer100g: null,
      carbohydratePer100g: 70,
      fatPer100g: 10,
      servingGrams: null,
      packGrams: null,
      isDrink: false,
      isAlcoholic: false,
    });
  },
);

it('finds a product that is sold by weight at any price, without a pack weight', async () => {
  const barcode = appendCheckDigit('021234500415');
  const { body } = await user.sendRequest('GET', `/products/${barcode}`);
  expect(body).toMatchObject({ barcode, name: 'Counter ham', packGrams: null });
});

it('distinguishes an unknown barcode from a mistyped one, and requires a session', async () => {
  expect((await user.sendRequest('GET', `/products/${createBarcode(99)}`)).status).toBe(404);
  expect((await user.sendRequest('GET', '/products/0012345678906')).status).toBe(400);
  expect((await server.sendRequest('GET', '/products/0012345678905')).status).toBe(401);
  expect((await server.sendRequest('GET', '/products?query=peas')).status).toBe(401);
});

it.each([
  ['chicken tikka', ['Chicken tikka wrap', 'Chicken tikka slices']],
  ['lark chick w', ['Chicken tikka wrap']],
  ['larkfeild chiken', ['Chicken tikka wrap']],
  ['strawberries yoghurts', ['Strawberry yogurt']],
  ['yoghart', ['Strawberry yogurt']],
  ['meadowfarm', ['Strawberry yogurt']],
  ['tikka slcie', ['Chicken tikka slices']],
  ['creme FRAICHE', ['Crème fraîche']],
  ['pea', ['Peas', 'Peanuts']],
  ['Marks and Spencer cookie', ['Ginger cookies']],
  ['larkfield meal deal', []],
  ["peas:* | !'\\", ['Peas', 'Peanuts']],
  ['&', []],
])('searches for %j', async (query, expectedNames) => {
  const { body } = await searchProducts(query);
  expect(body.items.map(({ name }) => name)).toEqual(expectedNames);
});

it('logs neither a barcode nor search text, also when the query fails', async () => {
  await server.queryRows('alter table products rename to unavailable_products');
  const responses = [
    await searchProducts('crackers'),
    await user.sendRequest('GET', '/products/0012345678905'),
  ];
  await server.queryRows('alter table unavailable_products rename to products');
  expect(responses.map(({ status }) => status)).toEqual([500, 500]);
  expect(server.logLines.join()).toContain('/products/:barcode');
  expect(server.logLines.join()).not.toMatch(/cracker|chicken|12345678905/);
});
