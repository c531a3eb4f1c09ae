import {
  apiErrorSchema,
  HEADERS,
  quotaStatusSchema,
  readingReplySchema,
  readingsLeft,
  REQUEST_TIMEOUT_MS,
  type QuotaStatus,
  type ReadingReply,
  type ReadingRequest,
  type ReportRequest,
} from '@warmread/contracts';
import axios, { type AxiosRequestConfig } from 'axios';

import type { StoreProof } from '../native';
import { ApiFailure, type Failure } from './apiFailure';

export interface ReadingCall {
  request: ReadingRequest;
  /** The same on a retry, so that a reply that was lost isn't counted twice. */
  idempotencyKey: string;
  /** The app's language, which the reading is written in. */
  language: string;
  proof: StoreProof | null;
}

export interface ReadingApi {
  requestReading: (call: ReadingCall) => Promise<ReadingReply>;
  getQuota: (installId: string, proof: StoreProof | null) => Promise<QuotaStatus>;
  report: (report: ReportRequest) => Promise<void>;
}

interface ReadingApiOptions {
  baseUrl: string;
  timeoutMs?: number;
}

function classify(error: unknown): Failure {
  const response = axios.isAxiosError<unknown>(error) ? error.response : undefined;
  const quota = quotaStatusSchema.safeParse(response?.data).data;
  if (response?.status === 429 && quota) {
    // With readings left, the quota is only held by requests that are still under way.
    return readingsLeft(quota) > 0
      ? { kind: 'busy', retryAt: quota.resetsAt }
      : { kind: 'quota', quota };
  }
  const body = apiErrorSchema.safeParse(response?.data).data;
  return body?.error === 'declined'
    ? { kind: 'declined' }
    : { kind: 'busy', retryAt: body?.retryAt };
}

export function createReadingApi({
  baseUrl,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: ReadingApiOptions): ReadingApi {
  const http = axios.create({ baseURL: baseUrl, timeout: timeoutMs });

  async function send(config: AxiosRequestConfig): Promise<unknown> {
    // On iOS `timeout` only limits silence, and on Android timers sleep in the background.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), timeoutMs);
    try {
      return (await http.request<unknown>({ ...config, signal: deadline.signal })).data;
    } catch (error) {
      throw new ApiFailure(classify(error));
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async requestReading({ request, idempotencyKey, language, proof }) {
      const headers = {
        [HEADERS.idempotencyKey]: idempotencyKey,
        [HEADERS.language]: language,
        [HEADERS.storeProof]: proof?.proof,
      };
      return readingReplySchema.parse(
        await send({ method: 'POST', url: '/readings', headers, data: request })
      );
    },

    async getQuota(installId, proof) {
      const headers = {
        [HEADERS.installId]: installId,
        [HEADERS.subscriberId]: proof?.subscriberId,
        [HEADERS.storeProof]: proof?.proof,
      };
      return quotaStatusSchema.parse(await send({ url: '/quota', headers }));
    },

    async report(report) {
      await send({ method: 'POST', url: '/reports', data: report });
    },
  };
}
