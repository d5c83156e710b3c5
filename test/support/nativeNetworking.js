// Installs the network classes that a phone has, over a mock of React Native's native networking module.
// axios looks for XMLHttpRequest when it loads, so import this file before any adapter.

import { installAbortSignalPatch } from 'expo/src/winter/AbortSignal';
import { installFormDataPatch } from 'expo/src/winter/FormData';
import { DeviceEventEmitter, Networking } from 'react-native';

// On a phone, Expo then replaces URL and extends two of React Native's classes.
const ExpoUrl = URL;
jest.requireActual('react-native/Libraries/Core/setUpXHR');
globalThis.URL = ExpoUrl;
installFormDataPatch(FormData);
installAbortSignalPatch(AbortSignal);

/** Every request of the current test, in order. */
export const nativeRequests = [];

let lastRequestId = 0;

function recordRequest(method, trackingName, url, headers, data, responseType, isIncremental, timeoutMs, reportId) {
  lastRequestId += 1;
  const id = lastRequestId;
  const emitEvent = (eventName, ...values) => DeviceEventEmitter.emit(eventName, [id, ...values]);

  function sendResponse(status, body) {
    emitEvent('didReceiveNetworkResponse', status, {}, url);
    emitEvent('didReceiveNetworkData', typeof body === 'string' ? body : JSON.stringify(body));
    emitEvent('didCompleteNetworkResponse', null, false);
  }

  nativeRequests.push({
    id,
    method,
    url,
    headers,
    timeoutMs,
    parts: data?.getParts(),
    isAborted: false,
    sendResponse,
    reportProgress: (sentByteCount, totalByteCount) => emitEvent('didSendNetworkData', sentByteCount, totalByteCount),
    failConnection: () => emitEvent('didCompleteNetworkResponse', 'Connection reset', false),
  });
  reportId(id);
}

jest.spyOn(Networking, 'sendRequest').mockImplementation(recordRequest);
jest.spyOn(Networking, 'abortRequest').mockImplementation((id) => {
  nativeRequests.find((request) => request.id === id).isAborted = true;
});

beforeEach(() => {
  nativeRequests.length = 0;
});
