import fetch, { FetchError } from 'node-fetch';
import { useAgent as publicOnlyAgent } from 'request-filtering-agent';
import { type SyncError, SyncFailure } from '@domain/feeds/syncError';
import type { Clock } from '@domain/ports';
import { SECOND } from '@domain/time';
import { retryTime } from '../retryAfter';

const MAX_BYTES = 5 * 1024 * 1024;
const LINK_REJECTED = [400, 401, 403, 404, 410];

interface Options {
  /** The one origin that may be reached although its address is not public. */
  trustedOrigin?: string;
  timeout?: number;
  clock?: Clock;
}

function causeOf(error: unknown): SyncError {
  if (error instanceof SyncFailure) return error.reason;
  if (!(error instanceof FetchError)) return 'unreachable';
  if (error.type === 'max-size') return 'too_large';
  if (error.code === 'ERR_STREAM_PREMATURE_CLOSE' || error.message.startsWith('Invalid response body'))
    return 'cut_off';
  return error.message.includes('is not allowed') ? 'private_address' : 'unreachable';
}

/** The agent checks each address at the moment of connecting, so redirects and changing DNS answers are covered. */
export function createFeedDownloader({ trustedOrigin, timeout = 15 * SECOND, clock = Date }: Options = {}): (
  url: string,
) => Promise<string> {
  return async (url) => {
    const signal = AbortSignal.timeout(timeout);
    try {
      const response = await fetch(url, {
        agent: (target) => (target.origin === trustedOrigin ? undefined : publicOnlyAgent(target.href)),
        headers: { 'User-Agent': 'Danjang/1.0 (calendar sync)', Accept: 'text/calendar, */*' },
        size: MAX_BYTES,
        follow: 5,
        signal,
      });
      if (LINK_REJECTED.includes(response.status)) throw new SyncFailure('link_rejected');
      if (!response.ok)
        throw new SyncFailure('server_error', retryTime(response.headers.get('Retry-After'), clock.now()));
      return await response.text();
    } catch (error) {
      // The original error is dropped because it quotes the URL, which is a secret.
      throw new SyncFailure(signal.aborted ? 'timed_out' : causeOf(error));
    }
  };
}
