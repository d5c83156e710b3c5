/** Disables keep-alive once shutdown begins. A connection that was busy then would delay it until its idle timeout. */
export function addShutdownHooks(app) {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', async (request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
}
