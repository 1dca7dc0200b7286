/**
 * An error's kind and code locations, and nothing else. Crashlytics sends a message unchanged,
 * and a message can quote whatever a user typed.
 */
export function anonymous(thrown: unknown): Error {
  const { name, message, stack = '' } = thrown instanceof Error ? thrown : new Error();
  const messageEnd = stack.indexOf(message) < 0 ? 0 : stack.indexOf(message) + message.length;
  const frames = stack
    .slice(messageEnd)
    .split('\n')
    .filter((line) => /^\s+at .+:\d+:\d+\)?$/.test(line));
  return Object.assign(new Error(name), { name, stack: [name, ...frames].join('\n') });
}
