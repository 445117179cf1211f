import {format} from 'node:util';

let expectedPatterns = [];

/** Declares that the current test causes a console error that matches `pattern`. */
export function allowConsoleError(pattern) {
  expectedPatterns.push(pattern);
}

export function failOnConsoleErrors() {
  let errorMessages = [];

  beforeEach(() => {
    expectedPatterns = [];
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
