import { freshEachTest } from '../freshEachTest';

export const BACKEND_URL = 'https://backend.test';
process.env.EXPO_PUBLIC_BACKEND_URL = BACKEND_URL;

export interface SentRequest {
  method: string;
  url: string;
  /** `/forecast`, without the query. */
  path: string;
  headers: Record<string, string>;
  body?: string;
}

/** A `body` that is not text is sent as JSON. `silence` lets the request time out. */
export type Reply =
  | { status?: number; headers?: Record<string, string>; body?: unknown; delayMs?: number }
  | 'unreachable'
  | 'silence';

const state = freshEachTest(() => ({
  /** Everything that the app tried to send. */
  requests: [] as SentRequest[],
  /** How the backend answers. By default it cannot be reached. */
  reply: (_request: SentRequest): Reply => 'unreachable',
  connected: true,
  listeners: new Set<(state: { isConnected: boolean }) => void>(),
  probes: () => true,
}));
export { state as network };

/** Turns airplane mode off or on. */
export function setConnected(isConnected: boolean) {
  state.connected = isConnected;
  state.listeners.forEach((listener) => listener({ isConnected }));
}

const record = (method: string, url: string, more: Partial<SentRequest> = {}) => {
  const request = { method, url, path: url.replace(BACKEND_URL, '').split('?')[0]!, headers: {}, ...more };
  state.requests.push(request);
  return request;
};

/** The transport under axios, so that the real client with its timeout and parsing is what runs. */
class StandInRequest {
  status = 0;
  responseText = '';
  timeout = 0;
  onloadend: (() => void) | null = null;
  onerror?: (event: object) => void;
  ontimeout?: () => void;
  private target = { method: '', url: '' };
  private headers: Record<string, string> = {};
  private replyHeaders: Record<string, string> = {};

  open(method: string, url: string) {
    this.target = { method, url };
  }

  setRequestHeader(name: string, value: string) {
    this.headers[name] = value;
  }

  getAllResponseHeaders() {
    return Object.entries(this.replyHeaders)
      .map(([name, value]) => `${name}: ${value}\r\n`)
      .join('');
  }

  abort() {}

  send(body: string | null) {
    const { method, url } = this.target;
    const request = record(method, url, { headers: this.headers, body: body ?? undefined });
    const reply = state.connected ? state.reply(request) : 'unreachable';
    if (reply === 'unreachable') setTimeout(() => this.onerror?.({}));
    else if (reply === 'silence') setTimeout(() => this.ontimeout?.(), this.timeout || 2 ** 30);
    else {
      setTimeout(() => {
        this.status = reply.status ?? 200;
        this.replyHeaders = reply.headers ?? {};
        this.responseText = typeof reply.body === 'string' ? reply.body : (JSON.stringify(reply.body) ?? '');
        this.onloadend?.();
      }, reply.delayMs);
    }
  }
}

Object.assign(globalThis, { XMLHttpRequest: StandInRequest });

const mockNetInfo = {
  configure: ({ reachabilityShouldRun = () => true }) => void (state.probes = reachabilityShouldRun),
  addEventListener(listener: (state: { isConnected: boolean }) => void) {
    // As the library does on iOS, unless it was told not to.
    if (state.probes()) record('HEAD', 'https://clients3.google.com/generate_204');
    state.listeners.add(listener);
    listener({ isConnected: state.connected });
    return () => state.listeners.delete(listener);
  },
};

jest.mock('@react-native-community/netinfo', () => mockNetInfo);
