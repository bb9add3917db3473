import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import path from "node:path";
import { createInterface } from "node:readline";

import { expect } from "@playwright/test";

import { buildDatabaseUrl } from "./database";

export const BINARY_DIRECTORY = path.join(__dirname, "../output/bin");

const STARTUP_TIMEOUT_MS = 120_000;

export async function findFreePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await new Promise((resolve) => server.close(resolve));
  return port;
}

/** Runs a server binary on loopback and resolves once it answers. `runCommand` has the same settings. */
export async function startServerProcess({
  binary = "devserver",
  args = [],
  databaseName,
  env = {},
}) {
  const address = `127.0.0.1:${await findFreePort()}`;
  const url = `http://${address}`;
  const binaryPath = path.join(BINARY_DIRECTORY, binary);
  const processEnv = {
    ...process.env,
    DATABASE_URL: buildDatabaseUrl(databaseName),
    DATABASE_POOL_SIZE: "6",
    DEFAULT_LANGUAGE: "en",
    HTTP_ADDRESS: address,
    PUBLIC_URL: url,
    ...env,
  };
  const child = spawn(binaryPath, args, { stdio: ["ignore", "ignore", "pipe"], env: processEnv });
  createInterface({ input: child.stderr }).on("line", (line) => {
    if (!line.includes('"level":"INFO"')) console.error(line);
  });
  const exit = once(child, "exit");
  const hasStarted = async () =>
    child.exitCode !== null ||
    fetch(`${url}/healthz`).then(
      () => true,
      () => false,
    );
  await expect.poll(hasStarted, { timeout: STARTUP_TIMEOUT_MS, intervals: [100] }).toBe(true);
  if (child.exitCode !== null)
    throw new Error(`binary=${binary} exited with code=${child.exitCode}`);
  return {
    url,
    runCommand: (commandArgs) =>
      execFileSync(binaryPath, commandArgs, { env: processEnv, encoding: "utf8" }),
    async stop() {
      child.kill("SIGKILL");
      await exit;
    },
  };
}
