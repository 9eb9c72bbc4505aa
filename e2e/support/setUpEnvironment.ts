import { startEnvironment, type Environment } from './environment';

/** Registers the hooks of a test file. The result is filled in before its first test runs. */
export function setUpEnvironment(): Environment {
  const environment = {} as Environment;
  beforeAll(async () => Object.assign(environment, await startEnvironment()));
  afterEach(() =>
    Promise.all(environment.browser?.contexts().map((context) => context.close()) ?? []),
  );
  afterAll(() => environment.stop?.());
  return environment;
}
