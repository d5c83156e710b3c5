import { ROUTES } from './routeNames.js';

/** Replaces every screen above Home and History with the route, so that Back never returns to a finished draft. */
export function leaveCaptureFlow(navigation, name, params) {
  const listRoutes = navigation.getState().routes.filter((route) => [ROUTES.home, ROUTES.history].includes(route.name));
  const routes = listRoutes.at(-1).name === name ? listRoutes : [...listRoutes, { name, params }];
  navigation.reset({ index: routes.length - 1, routes });
}
