/**
 * Runs in the page. React's development build records a stack trace and a DevTools task for each
 * element, and a performance entry for each render. Its warnings do not depend on them.
 */
export function disableReactProfiling() {
  Object.assign(console, {createTask: undefined, timeStamp: undefined});
  const sharedError = new Error('react-stack-top-frame');
  window.Error = new Proxy(Error, {
    apply: (createError, _receiver, errorArguments) =>
      errorArguments[0] === sharedError.message ? sharedError : createError(...errorArguments),
  });
}
