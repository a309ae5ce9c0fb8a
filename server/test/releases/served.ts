import {createHash} from 'node:crypto';
import {unzipSync} from 'fflate';
import type {FastifyInstance} from 'fastify';

const digest = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

/** An answer in a form that can be saved and compared: JSON as it is, and files as their hashes. */
export async function answerAt(http: FastifyInstance, token: string, url: string) {
  const response = await http.inject({url, headers: {authorization: `Bearer ${token}`}});
  if (response.statusCode !== 200) throw new Error(`${url} answered ${response.body}`);
  const type = String(response.headers['content-type']);
  if (type.includes('json')) return response.json();
  if (!type.includes('zip')) return {sha256: digest(response.rawPayload)};

  const files = Object.entries(unzipSync(response.rawPayload)).map(([name, bytes]) => [
    name,
    name.endsWith('.json') ? JSON.parse(Buffer.from(bytes).toString()) : digest(bytes),
  ]);
  return Object.fromEntries(files);
}
