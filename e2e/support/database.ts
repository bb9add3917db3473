import { randomUUID } from "node:crypto";

import { Client } from "pg";

const SERVER_URL =
  process.env.DATABASE_URL ?? "postgres://postgres:postgres@localhost:5432/cabas_dev";

export function buildDatabaseUrl(name) {
  const url = new URL(SERVER_URL);
  url.pathname = `/${name}`;
  return url.toString();
}

export async function runSql(databaseName, statement, values = []) {
  const client = new Client(buildDatabaseUrl(databaseName));
  await client.connect();
  try {
    return (await client.query(statement, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates a database, empty or as a copy of templateName, and returns its name. */
export async function createDatabase(templateName = "template0") {
  const name = `cabas_e2e_${randomUUID().replaceAll("-", "")}`;
  await runSql("postgres", `CREATE DATABASE ${name} TEMPLATE ${templateName}`);
  return name;
}

export function dropDatabase(name) {
  return runSql("postgres", `DROP DATABASE ${name} WITH (FORCE)`);
}
