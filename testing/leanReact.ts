// Turns off the bookkeeping that React does for its developer tools, which took a third of a screen
// test's time. Its warnings stay on. Import this before anything that loads React.
console.timeStamp = undefined;
console.createTask = undefined;
// The preset's own is a mock, which keeps each of the scheduler's millions of calls.
performance.now = Date.now;

Object.defineProperty(
  jest.requireActual('react').__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE,
  'recentlyCreatedOwnerStacks',
  { get: () => Infinity, set: () => {} }
);
