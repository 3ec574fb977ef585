/** For a heading that starts with a month or a weekday, which Portuguese writes in lower case. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
