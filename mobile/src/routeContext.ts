/** Every file under app/. Metro implements `require.context`. */
export const routeContext = require.context('./app');
