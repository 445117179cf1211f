import {format} from 'node:util';

// Timers in React Navigation and Paper can fire between two awaited queries.
const ACT_WARNING = /inside a test was not wrapped in act/;

let expectedPatterns = [];

/** Declares that the current test causes a console error that matches `pattern`. */
export function allowConsoleError(pattern) {
  expectedPatterns.push(pattern);
}

export function failOnConsoleErrors() {
  let errorMessages = [];

  beforeEach(() => {
    expectedPatterns = [ACT_WARNING];
    errorMessages = [];
    jest
      .spyOn(console, 'error')
      .mockImplementation((...args) => errorMessages.push(format(...args)));
  });

  afterEach(() => {
    const unexpectedMessages = errorMessages.filter(
      message => !expectedPatterns.some(pattern => pattern.test(message)),
    );
    expect(unexpectedMessages).toEqual([]);
  });
}
