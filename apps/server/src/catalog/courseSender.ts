import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { CourseData } from '@pace/core/catalog/types';
import type { FastifyReply } from 'fastify';

const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/;

/** Packs each course once. Done for every download, it would hold up check-ins behind it. */
export function createCourseSender(): (
  reply: FastifyReply,
  data: CourseData,
) => Promise<FastifyReply> {
  const packed = new WeakMap<CourseData, Promise<Buffer>>();
  return async (reply, data) => {
    if (!ACCEPTS_GZIP.test(reply.request.headers['accept-encoding'] ?? '')) return reply.send(data);
    if (!packed.has(data)) packed.set(data, promisify(gzip)(JSON.stringify(data)));
    const body = await packed.get(data);
    return reply.type('application/json').header('content-encoding', 'gzip').send(body);
  };
}
