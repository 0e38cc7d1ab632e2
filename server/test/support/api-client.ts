import { randomUUID } from 'node:crypto';
import request from 'supertest';

/** Sends requests below `baseUrl`. Every POST carries a new Idempotency-Key unless one is given. */
export class ApiClient {
  constructor(
    private readonly baseUrl: string,
    private readonly token?: string,
  ) {}

  get(path: string, query = {}) {
    return this.send('get', path).query(query);
  }

  post(path: string, body?: object, idempotencyKey: string = randomUUID()) {
    return this.send('post', path).set('Idempotency-Key', idempotencyKey).send(body);
  }

  put(path: string, body?: object) {
    return this.send('put', path).send(body);
  }

  patch(path: string, body?: object) {
    return this.send('patch', path).send(body);
  }

  delete(path: string, body?: object) {
    return this.send('delete', path).send(body);
  }

  send(method: 'get' | 'post' | 'put' | 'patch' | 'delete', path: string) {
    const test = request(this.baseUrl)[method](path);
    return this.token ? test.auth(this.token, { type: 'bearer' }) : test;
  }
}
