/** Gives each test a company of its own, so that tests can run in parallel. */

import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client } from 'pg';
import { E2E_STACK } from '../../dev/environment';
import logins from '../../dev/logins.json';
import type { Role } from '../../src/http/generated';

export interface Login {
  email: string;
  password: string;
}

export interface TestUser extends Login {
  id: string;
  name: string;
}

export interface TestCompany extends Record<Role, TestUser> {
  /** Downtown, which the tests select. */
  storeId: string;
  /** Riverside. */
  secondStoreId: string;
  secondTechnician: TestUser;
}

/** `firstName` is the part of a demo email before the @. */
export function getDemoLogin(firstName: string): Login {
  return logins.find(login => login.email.startsWith(`${firstName}@`))!;
}

export async function queryDatabase(
  sql: string,
  values: unknown[] = [],
): Promise<Array<Record<string, unknown>>> {
  const url = new URL(E2E_STACK.databaseUrl);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  const database = new Client({ connectionString: url.href });
  await database.connect();
  try {
    return (await database.query(sql, values)).rows;
  } finally {
    await database.end();
  }
}

export async function createCompany(): Promise<TestCompany> {
  const [companyId, storeId, secondStoreId] = [
    randomUUID(),
    randomUUID(),
    randomUUID(),
  ];
  const demoLogin = getDemoLogin('olivia');
  await queryDatabase(
    `WITH company AS (
       INSERT INTO company (id, name, currency, locale) VALUES ($1, 'Test Repairs', 'USD', 'en')
     )
     INSERT INTO store (id, company_id, name, time_zone, phone, warranty_days)
     VALUES ($2, $1, 'Downtown', 'America/New_York', '(555) 010-0100', 90),
            ($3, $1, 'Riverside', 'America/New_York', '(555) 010-0200', 90)`,
    [companyId, storeId, secondStoreId],
  );

  async function createUser(role: Role, name: string): Promise<TestUser> {
    const id = randomUUID();
    const email = `${id}@example.com`;
    await queryDatabase(
      `WITH app_user AS (
         INSERT INTO app_user (id, company_id, name, email, role, commission_pct, is_active, password_hash)
         SELECT $1, $2, $3, $4, $5, 5, true, password_hash FROM app_user WHERE email = $6
       )
       INSERT INTO store_membership (user_id, store_id) VALUES ($1, $7), ($1, $8)`,
      [
        id,
        companyId,
        name,
        email,
        role,
        demoLogin.email,
        storeId,
        secondStoreId,
      ],
    );
    return { id, name, email, password: demoLogin.password };
  }

  return {
    storeId,
    secondStoreId,
    owner: await createUser('owner', 'Olivia Brandt'),
    manager: await createUser('manager', 'Marta Souza'),
    attendant: await createUser('attendant', 'Sam Whitfield'),
    technician: await createUser('technician', 'Diego Ruiz'),
    secondTechnician: await createUser('technician', 'Lena Meyer'),
  };
}
