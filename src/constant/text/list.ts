/** "Priya", "Priya and Tom", "Priya, Tom and Elena" */
export function formatList(items: string[]): string {
  return items.length > 1
    ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`
    : items.join('');
}
