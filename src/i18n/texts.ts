import { catalogs } from './en';

type Intersection<Types> = Types extends readonly [infer First, ...infer Rest]
  ? First & Intersection<Rest>
  : unknown;

/** Every feature's texts together. Features add their own keys to `problems` and `validation`. */
export type Texts = Intersection<typeof catalogs>;

/** Narrows a key that arrives at run time, such as a problem code. */
export function hasText<Group extends 'problems' | 'validation'>(
  group: Group,
  key: string,
): key is keyof Texts[Group] & string {
  return catalogs.some(
    (catalog: Partial<Record<Group, object>> | object) =>
      group in catalog && key in (catalog as Record<Group, object>)[group],
  );
}
