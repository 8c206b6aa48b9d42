import type { SourceEndpoint } from './types';

export function isSameAddress(first: SourceEndpoint, second: SourceEndpoint): boolean {
  return (
    first.protocol === second.protocol && first.host === second.host && first.port === second.port
  );
}
