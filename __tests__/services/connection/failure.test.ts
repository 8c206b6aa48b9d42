import { classifySocketError } from '@/services/connection/failure';

const ANDROID_PREFIX =
  'failed to connect to /127.0.0.1 (port 2000) from /127.0.0.1 (port 4000) after 10000ms';

it.each([
  [`${ANDROID_PREFIX}: isConnected failed: ECONNREFUSED (Connection refused)`, 'refused'],
  [`${ANDROID_PREFIX}: isConnected failed: EHOSTUNREACH (No route to host)`, 'unreachable'],
  [ANDROID_PREFIX, 'timeout'],
  ['Unable to resolve host "feed.invalid": No address associated with hostname', 'hostNotFound'],
  ['bind failed: EADDRINUSE (Address already in use)', 'portInUse'],
  ['No route to host', 'unreachable'],
  ['Attempt to connect to host timed out', 'timeout'],
  ['nodename nor servname provided, or not known', 'hostNotFound'],
  ['Connection reset by peer', 'closed'],
  ['', 'unknown'],
])('classifies %j as %s', (message, expectedCause) => {
  expect(classifySocketError(message).errorCause).toBe(expectedCause);
});
