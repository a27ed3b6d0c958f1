/** A plain HTTP client of the real API, shared by the sample company, the tests and the benchmarks. */
import type { ListPage, SessionBody } from '@soleboard/core/records/protocol';
import { getRecordPath, type Collection, type RecordOf } from '@soleboard/core/records/registry';
import { extractSignInToken } from '@soleboard/core/rules/links';
import { randomUUID } from 'node:crypto';
import { extractLink, type MailInbox } from './inbox/MailInbox';

export interface RunningServer {
  url: string;
  inbox: MailInbox;
}

export interface ApiResponse<Body> {
  status: number;
  headers: Headers;
  /** Parsed JSON, a string for other text, or a Buffer. */
  body: Body;
}

async function readBody(response: Response): Promise<unknown> {
  const contentType = response.headers.get('content-type') ?? '';
  if (contentType.includes('json')) return response.json();
  return contentType.startsWith('text/') ? response.text() : Buffer.from(await response.arrayBuffer());
}

export class ApiClient {
  /** Without `token`, the client is a visitor with no account. */
  constructor(
    readonly serverUrl: string,
    readonly token: string | null = null,
    public user: RecordOf<'users'> | null = null,
  ) {}

  /** Returns the response whatever its status. `path` may also be a full URL on the same server. */
  async request<Body>(
    method: string,
    path: string,
    body?: object,
    headers: Record<string, string> = {},
  ): Promise<ApiResponse<Body>> {
    const isForm = body instanceof FormData || body instanceof URLSearchParams;
    const response = await fetch(new URL(path, this.serverUrl), {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(body && !isForm && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isForm ? body : body && JSON.stringify(body),
    });
    return { status: response.status, headers: response.headers, body: (await readBody(response)) as Body };
  }

  /** Returns the body, and throws unless the status is 2xx. */
  async send<Body>(method: string, path: string, body?: object): Promise<Body> {
    const response = await this.request<Body>(method, path, body);
    if (response.status >= 300) {
      throw new Error(`${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`);
    }
    return response.body;
  }

  createRecord<Name extends Collection>(collection: Name, values: object): Promise<RecordOf<Name>> {
    return this.updateRecord(collection, randomUUID(), values);
  }

  updateRecord<Name extends Collection>(collection: Name, id: string, values: object): Promise<RecordOf<Name>> {
    return this.send('PUT', getRecordPath(collection, id), values);
  }

  getRecord<Name extends Collection>(collection: Name, id: string): Promise<RecordOf<Name>> {
    return this.send('GET', getRecordPath(collection, id));
  }

  /** Returns the newest 500. */
  async listRecords<Name extends Collection>(collection: Name): Promise<RecordOf<Name>[]> {
    return (await this.send<ListPage<RecordOf<Name>>>('GET', `${getRecordPath(collection)}?limit=500`)).items;
  }

  runAction<Body>(collection: Collection, id: string, action: string, body: object = {}): Promise<Body> {
    return this.send('POST', `${getRecordPath(collection, id)}/${action}`, body);
  }

  /** Returns the media key. */
  async uploadMedia(bytes: Uint8Array): Promise<string> {
    const form = new FormData();
    form.set('file', new Blob([new Uint8Array(bytes)]), 'upload');
    return (await this.send<{ key: string }>('POST', '/media', form)).key;
  }
}

export async function requestSignInLink({ url, inbox }: RunningServer, email: string): Promise<string> {
  const fromIndex = inbox.messages.length;
  await new ApiClient(url).send('POST', '/auth/link', { email });
  return extractLink(await inbox.waitForMail(email, /^Sign in/, fromIndex));
}

export async function signIn(server: RunningServer, email: string): Promise<ApiClient> {
  const linkToken = extractSignInToken(await requestSignInLink(server, email));
  const { token, user } = await new ApiClient(server.url).send<SessionBody>('POST', '/auth/verify', {
    token: linkToken,
  });
  return new ApiClient(server.url, token, user);
}

export async function createCompany(client: ApiClient, values: object): Promise<RecordOf<'users'>> {
  client.user = (await client.send<{ user: RecordOf<'users'> }>('POST', '/companies', values)).user;
  return client.user;
}
