import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import path from "node:path";

import sirv from "sirv";

import { createDatabase, dropDatabase, runSql } from "./database";
import { BINARY_DIRECTORY, startServerProcess } from "./serverProcess";

const ROOT_DIRECTORY = path.join(__dirname, "../..");

/** Builds the servers, seeds the database that each test copies, and serves the app's web build. */
export default async function setUpTests() {
  execFileSync("go", ["build", "-o", `${BINARY_DIRECTORY}/`, "./dev/cmd/...", "./cmd/..."], {
    cwd: path.join(ROOT_DIRECTORY, "server"),
    stdio: "inherit",
  });

  const templateName = await createDatabase();
  await (await startServerProcess({ databaseName: templateName })).stop();
  await runSql(
    "postgres",
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1",
    [templateName],
  );
  process.env.E2E_TEMPLATE_DATABASE = templateName;

  const appServer = createServer(
    sirv(path.join(ROOT_DIRECTORY, "client/dev/dist"), { single: true }),
  ).listen(0, "127.0.0.1");
  await once(appServer, "listening");
  process.env.E2E_APP_URL = `http://127.0.0.1:${appServer.address().port}`;

  return async () => {
    appServer.close();
    await dropDatabase(templateName);
  };
}
