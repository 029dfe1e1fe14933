import { request, type FullConfig } from '@playwright/test';

const COLD_BUILD_TIMEOUT_MS = 600_000;

/** Waits for Metro's first build, so that it does not count against the first test's timeout. */
export default async function buildBundle(config: FullConfig) {
  const client = await request.newContext({
    baseURL: config.projects[0].use.baseURL,
    timeout: COLD_BUILD_TIMEOUT_MS,
    failOnStatusCode: true,
  });
  const html = await (await client.get('/')).text();
  await client.get(/src="([^"]+\.bundle[^"]*)"/.exec(html)[1]);
  await client.dispose();
}
