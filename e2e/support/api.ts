/** Arranges and inspects server data through the generated client. */

import { randomUUID } from 'node:crypto';
import { E2E_STACK } from '../../dev/environment';
import * as sdk from '../../src/http/generated';
import { createClient, type Client } from '../../src/http/generated/client';
import type { Login } from './company';
import { receiveCode } from './inbox';

/** Spread it into the options of a generated function. */
export interface Api {
  client: Client;
}

export const API_URL = `http://127.0.0.1:${E2E_STACK.ports.api}`;

export async function connectApi(
  { email, password }: Login,
  storeId?: string,
): Promise<Api> {
  const client = createClient({
    baseURL: API_URL,
    throwOnError: true,
    proxy: false,
  });
  let challengeId = '';
  const code = await receiveCode(email, async () => {
    ({ challengeId } = (
      await sdk.startSignIn({ client, body: { email, password } })
    ).data);
  });
  const { data } = await sdk.completeSignIn({
    client,
    body: {
      challengeId,
      code,
      deviceLabel: 'Front desk tablet',
      platform: 'ios',
    },
  });
  client.setConfig({
    auth: data.accessToken,
    headers: { 'X-Store-Id': storeId ?? data.user.stores[0].id },
  });
  return { client };
}

export async function createTestClient(
  api: Api,
  fields: Partial<sdk.ClientCreate> = {},
): Promise<sdk.ClientDetail> {
  const body = {
    id: randomUUID(),
    name: 'Helen Park',
    phone: '(555) 010-0142',
    address: '240 Elm Avenue',
    ...fields,
  };
  return (await sdk.createClient({ ...api, body })).data;
}

export async function createTestProduct(
  api: Api,
  balance: number,
  fields: Partial<sdk.ProductCreate> = {},
): Promise<sdk.ProductRead> {
  const body = {
    id: randomUUID(),
    sku: randomUUID().slice(0, 8),
    name: 'Drain pump',
    priceCents: 3000,
    ...fields,
  };
  const { data: product } = await sdk.createProduct({ ...api, body });
  if (balance > 0) {
    await sdk.createMovement({
      ...api,
      body: {
        id: randomUUID(),
        productId: product.id,
        kind: 'receipt',
        qty: balance,
      },
    });
  }
  return product;
}

export async function createTestOrder(
  api: Api,
  fields: Partial<sdk.OrderCreate> = {},
): Promise<sdk.OrderResult> {
  const body: sdk.OrderCreate = {
    id: randomUUID(),
    clientId: fields.clientId ?? (await createTestClient(api)).id,
    equipment: {
      id: randomUUID(),
      type: 'Washer',
      brand: 'Bosch',
      model: 'Serie 6',
    },
    fault: 'Does not drain',
    ...fields,
  };
  return (await sdk.createOrder({ ...api, body })).data;
}
