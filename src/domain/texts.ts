/** For a heading that starts with a month or a weekday, which Portuguese writes in lower case. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty `texts` with a middle dot. */
export function joinTexts(
  texts: Array<string | null | undefined | false>,
): string {
  return texts.filter(Boolean).join(' · ');
}
