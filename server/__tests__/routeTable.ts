import { createApp } from '../app';

/** Returns every registered route, such as "GET /places/:placeId". */
export function listRoutes(context) {
  return createApp(context)
    .router.stack.filter((layer) => layer.route)
    .map(({ route }) => `${Object.keys(route.methods)[0].toUpperCase()} ${route.path}`);
}

export function createRequest(client, route, params) {
  const [method, path] = route.split(' ');
  return client[method.toLowerCase()](path.replace(/:(\w+)/g, (_match, name) => params[name]));
}
