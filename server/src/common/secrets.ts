import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { hash, verify } from '@node-rs/argon2';
import { CONFIG, type Config } from '../config/config.js';

const IV_LENGTH = 12;
const TAG_LENGTH = 16;

/** Hashing and encryption keyed by SERVER_SECRET, with a separate derived key for each use. */
@Injectable()
export class Secrets {
  private readonly credentialKey: Buffer;
  private readonly digestKey: Buffer;
  private readonly encryptionKey: Buffer;

  constructor(@Inject(CONFIG) config: Config) {
    const deriveKey = (label: string): Buffer =>
      createHmac('sha256', config.SERVER_SECRET).update(label).digest();
    this.credentialKey = deriveKey('credential');
    this.digestKey = deriveKey('digest');
    this.encryptionKey = deriveKey('encryption');
  }

  /** Hashes a password or PIN with argon2id, the library's default algorithm. */
  hashCredential(credential: string): Promise<string> {
    return hash(credential.normalize(), { secret: this.credentialKey });
  }

  verifyCredential(credentialHash: string, credential: string): Promise<boolean> {
    return verify(credentialHash, credential.normalize(), { secret: this.credentialKey });
  }

  /** Returns a deterministic keyed hash, for values that are looked up but must not be stored. */
  createDigest(text: string): string {
    return createHmac('sha256', this.digestKey).update(text).digest('base64url');
  }

  encryptText(plaintext: string): string {
    const iv = randomBytes(IV_LENGTH);
    const cipher = createCipheriv('aes-256-gcm', this.encryptionKey, iv);
    const ciphertext = Buffer.concat([cipher.update(plaintext, 'utf8'), cipher.final()]);
    return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]).toString('base64');
  }

  decryptText(encryptedText: string): string {
    const bytes = Buffer.from(encryptedText, 'base64');
    const iv = bytes.subarray(0, IV_LENGTH);
    const decipher = createDecipheriv('aes-256-gcm', this.encryptionKey, iv);
    decipher.setAuthTag(bytes.subarray(IV_LENGTH, IV_LENGTH + TAG_LENGTH));
    const ciphertext = bytes.subarray(IV_LENGTH + TAG_LENGTH);
    return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString('utf8');
  }
}
