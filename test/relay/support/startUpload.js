import { once } from 'node:events';
import { SAMPLE_PHOTO_REQUEST } from './encodeUpload.js';
import { formatConnectionError, formatOutcome, openRequest, readResponse } from './relayRequests.js';
import { waitUntil } from './waitUntil.js';

/**
 * Sends the headers of a request to an in-process relay, and lets the test send the body in parts. Each function
 * resolves when the relay has processed its effect.
 */
export async function startUpload(relay, { headers, body } = SAMPLE_PHOTO_REQUEST) {
  const clientRequest = openRequest(relay, headers);
  const outcomePromise = readResponse(clientRequest).then(formatOutcome, formatConnectionError);
  const [serverRequest] = await once(relay.app.server, 'request');
  const serverSocket = serverRequest.socket;
  let sentByteCount = 0;

  function isDelivered() {
    return serverSocket.bytesRead === clientRequest.socket.bytesWritten && serverRequest.readableLength === 0;
  }

  async function sendBytes(byteCount) {
    clientRequest.write(body.subarray(sentByteCount, sentByteCount + byteCount));
    sentByteCount += byteCount;
    await waitUntil(isDelivered);
  }

  async function closeConnection() {
    const closePromise = new Promise((resolve) => serverSocket.once('close', resolve));
    clientRequest.destroy();
    await closePromise;
  }

  return { sendBytes, sendRemainingBytes: () => sendBytes(body.length), closeConnection, outcomePromise };
}
