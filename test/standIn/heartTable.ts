import { groupHearts } from '../../domain/favorites';

export function createHeartTable() {
  const rowsByKey = new Map();

  function listFavorites(userId) {
    const rows = [...rowsByKey.values()];
    return groupHearts(rows.filter((row) => row.userId === userId && !row.removed));
  }

  function findFavorite(userId, placeId) {
    return listFavorites(userId).find((favorite) => favorite.placeId === placeId);
  }

  function addHearts(userId, hearts) {
    for (const { id, placeId, createdAt } of hearts) {
      const key = `${userId}/${id}`;
      if (rowsByKey.has(key)) continue;
      const liveCreatedAt = findFavorite(userId, placeId)?.createdAt;
      rowsByKey.set(key, { userId, id, placeId, createdAt: liveCreatedAt ?? createdAt });
    }
  }

  function removeHearts(userId, heartIds) {
    for (const id of heartIds) rowsByKey.set(`${userId}/${id}`, { userId, id, removed: true });
  }

  return { listFavorites, findFavorite, addHearts, removeHearts };
}
