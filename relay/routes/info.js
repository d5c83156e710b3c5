/** The app reads this before each upload, to tell the user where the pages go. */
export function addInfoRoute(app, { reader }) {
  app.get('/info', async () => reader.info);
}
