/** Joins class names, skipping those whose condition is false. */
export function joinClassNames(
  ...classNames: (string | false | undefined)[]
): string {
  return classNames.filter(Boolean).join(' ');
}
