import { format } from 'node:util';

const messages = new Set<string>();

// A warning from React or a library usually reports a defect, so it fails the test.
beforeEach(() => {
  messages.clear();
  for (const method of ['error', 'warn'] as const) {
    jest.spyOn(console, method).mockImplementation((...args) => messages.add(format(...args)));
  }
});

afterEach(() => {
  if (messages.size > 0) throw new Error(`Unexpected console output:\n${[...messages].join('\n')}`);
});
