import { format } from 'node:util';

let loggedErrors: string[] = [];

// A test that expects an error calls `jest.mocked(console.error).mockImplementation(() => {})`.
beforeEach(() => {
  loggedErrors = [];
  jest.spyOn(console, 'error').mockImplementation((...values) => {
    loggedErrors.push(format(...values));
  });
});

afterEach(() => {
  if (loggedErrors.length > 0) {
    throw new Error(`console.error was called:\n\n${loggedErrors.join('\n\n')}`);
  }
});
