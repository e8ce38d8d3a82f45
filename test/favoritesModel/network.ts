import { createHeartTable } from '../standIn/heartTable';

/** The favorites API behind a network that delivers, delays or loses each message on command. */
export function createNetwork(removedRule) {
  const table = createHeartTable();
  const deletedUserIds = new Set();
  const messages = [];

  const handlers = {
    fetchFavorites: (userId) => table.listFavorites(userId),
    addHeart: (userId, heart) => table.addHearts(userId, [heart]),
    mergeHearts(userId, hearts) {
      table.addHearts(userId, hearts);
      return table.listFavorites(userId);
    },
    removeHearts(userId, placeId, heartIds) {
      const liveIds = table.findFavorite(userId, placeId)?.heartIds ?? [];
      const idsByRemovedRule = {
        namedRemovals: liveIds,
        earlyTombstones: heartIds.filter((id) => liveIds.includes(id)),
      };
      table.removeHearts(userId, idsByRemovedRule[removedRule] ?? heartIds);
    },
  };

  function sendRequest(session, handlerName, args) {
    const { token, profile } = session.getValue();
    return new Promise((resolve, reject) => {
      function deliverUnauthorized() {
        if (session.getToken() === token) session.endSession();
        reject(new Error('Unauthorized'));
      }
      function deliverRequest() {
        if (deletedUserIds.has(profile.userId))
          return messages.push({ deliver: deliverUnauthorized, reject });
        const result = handlers[handlerName](profile.userId, ...args);
        messages.push({ deliver: () => resolve(result), reject });
      }
      messages.push({ deliver: deliverRequest, reject });
    });
  }

  function createApi(session) {
    return Object.fromEntries(
      Object.keys(handlers).map((name) => [name, (...args) => sendRequest(session, name, args)]),
    );
  }

  /** `timeOut` fails the caller but leaves the message in flight, so that it can arrive late. */
  function handleMessage(action, messageIndex) {
    if (messages.length === 0) return;
    const index = messageIndex % messages.length;
    const message = messages[index];
    if (action !== 'timeOut') messages.splice(index, 1);
    if (action === 'deliver') message.deliver();
    else message.reject(new Error('Request timed out'));
  }

  return { table, deletedUserIds, messages, createApi, handleMessage };
}
