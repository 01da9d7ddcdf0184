/** The files of `app/`, so that both entry points use the same routes. */
export const routeContext = require.context('./app', true, /\.jsx$/);
