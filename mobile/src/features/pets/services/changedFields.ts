/** Only what the user changed, so that saving does not undo another person's edit meanwhile. */
export function changedFields<Fields extends object>(
  before: { [Key in keyof Fields]: unknown },
  after: Fields,
): Partial<Fields> {
  const changed = Object.entries(after).filter(
    ([key, value]) => value !== before[key as keyof Fields],
  );
  return Object.fromEntries(changed) as Partial<Fields>;
}
