import { FAVORITE_KINDS } from './favorite';

/**
 * Returns the rows of the Favorites list: for each kind, a heading `{key, kind}` and then its favorites, each
 * `{key, favorite, index, count}` with its index among the `count` favorites of that kind.
 */
export function buildFavoriteRows(favorites) {
  return FAVORITE_KINDS.flatMap((kind) => {
    const section = favorites.filter((favorite) => favorite.kind === kind);
    const rows = section.map((favorite, index) => ({ key: favorite.id, favorite, index, count: section.length }));
    return rows.length > 0 ? [{ key: kind, kind }, ...rows] : [];
  });
}

/** Returns the `favoriteMoved` payload for a drag between two row indexes. A drop outside the section goes to its edge. */
export function resolveDrop(rows, { from, to }) {
  const { favorite, index, count } = rows[from];
  return { id: favorite.id, toIndex: Math.min(count - 1, Math.max(0, index + to - from)) };
}
