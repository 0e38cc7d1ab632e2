import { randomUUID } from 'node:crypto';
import type { TestMember } from './accounts.js';

function encodeFile(content: string | Buffer) {
  return Buffer.from(content).toString('base64');
}

export function previewImport(member: TestMember, content: string | Buffer) {
  return member.api.post('/customer-imports/preview', { contentBase64: encodeFile(content) });
}

export function confirmImport(member: TestMember, content: string, id: string = randomUUID()) {
  return member.api.post('/customer-imports', { id, contentBase64: encodeFile(content) });
}

export function selectDetails({ name, email, phone, country }: Record<string, unknown>) {
  return { name, email, phone, country };
}

export async function listCustomerDetails(member: TestMember) {
  return (await member.api.get('/customers').expect(200)).body.items.map(selectDetails);
}
