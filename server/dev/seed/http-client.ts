import { createId } from '../../src/common/random.js';

/** Calls the API as one user. A response other than 2xx throws. */
export class HttpClient {
  constructor(
    private readonly baseUrl: string,
    readonly token = '',
  ) {}

  /** Returns a client for the same user below the path of one business. */
  bindToBusiness(businessId: string): HttpClient {
    return new HttpClient(`${this.baseUrl}/v1/businesses/${businessId}`, this.token);
  }

  get<Result>(path: string): Promise<Result> {
    return this.send('GET', path);
  }

  post<Result = { id: string }>(path: string, body: object = {}): Promise<Result> {
    return this.send('POST', path, body);
  }

  put(path: string, body: object): Promise<unknown> {
    return this.send('PUT', path, body);
  }

  private async send<Result>(method: string, path: string, body?: object): Promise<Result> {
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: {
        authorization: `Bearer ${this.token}`,
        'content-type': 'application/json',
        'idempotency-key': createId(),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} was answered with ${response.status}: ${text}`);
    }
    return JSON.parse(text || 'null') as Result;
  }
}
