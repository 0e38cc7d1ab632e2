import { Inject, Injectable } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyAdapter } from '@nestjs/platform-fastify';
import type { FastifyReply } from 'fastify';
import { createToken, hashSha256 } from '../common/random.js';
import { CONFIG, type Config } from '../config/config.js';

export const PAYER_COOKIE = 'tillwell_payer';

const COOKIE_LIFETIME_SECONDS = 24 * 60 * 60;

/** The browser that requests a checkout page. */
export interface Payer {
  keyHash: string;
  ipAddress: string;
}

@Injectable()
export class PayerCookies {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly adapterHost: HttpAdapterHost<FastifyAdapter>,
  ) {}

  /** Identifies the payer by `cookie`, or by a new random key, and sets the cookie on `reply`. */
  identifyPayer(cookie: string | undefined, reply: FastifyReply): Payer {
    const key = cookie && /^[\w-]{22}$/.test(cookie) ? cookie : createToken();
    this.adapterHost.httpAdapter.setCookie(reply, PAYER_COOKIE, key, {
      httpOnly: true,
      sameSite: 'lax',
      secure: this.config.PUBLIC_URL.startsWith('https:'),
      maxAge: COOKIE_LIFETIME_SECONDS,
    });
    return { keyHash: hashSha256(key), ipAddress: reply.request.ip };
  }
}
