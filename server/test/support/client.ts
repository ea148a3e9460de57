import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { authRoutes, type Session, type UserRole } from '@vlm/contract/auth';
import { type CourseRole, courseRoutes } from '@vlm/contract/courses';
import { memberRoutes } from '@vlm/contract/members';
import { type CallOf, type ReplyOf, type Route, urlOf } from '@vlm/contract/route';
import { uploadRoutes } from '@vlm/contract/uploads';
import { WebSocket } from 'ws';

export const PASSWORD = 'correct horse battery';

/** One person's view of a running server, over real HTTP. Server tests, browser tests and benchmarks share it. */
export class Client {
  constructor(
    readonly url: string,
    public session?: Session,
  ) {}

  get user() {
    return this.session!.user;
  }

  /** The same person at another node, or at a restarted server. */
  at(url: string) {
    return new Client(url, this.session);
  }

  /** Never throws for a status. */
  async send(route: Route, { params, query, body }: { params?; query?; body? } = {}) {
    const response = await fetch(this.url + urlOf(route, params, query), {
      method: route.method,
      headers: {
        ...(this.session && { authorization: `Bearer ${this.session.accessToken}` }),
        ...(body !== undefined && {
          'content-type': route.bytes ? 'application/octet-stream' : 'application/json',
        }),
      },
      body: route.bytes ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      text,
      body: isJson ? JSON.parse(text) : undefined,
    };
  }

  /** The reply's body. Throws unless the call succeeds. */
  async call<R extends Route>(route: R, call?: CallOf<R>): Promise<ReplyOf<R>> {
    const { status, body, text } = await this.send(route, call);
    if (status >= 300) throw new Error(`${route.method} ${route.path} answered ${status}: ${text}`);
    return body;
  }

  /** As an admin: a new user who has set their password and is signed in. */
  async addPerson(role: UserRole, displayName = `Test ${role}`) {
    const email = `${role}-${randomUUID().slice(0, 8)}@example.edu`;
    const { code } = await this.call(memberRoutes.invite, { body: { email, displayName, role } });
    return new Client(this.url, await this.call(authRoutes.redeem, { body: { code, password: PASSWORD } }));
  }

  enrol(courseId: string, person: Client, role: CourseRole = 'student') {
    return this.call(courseRoutes.grant, {
      params: { id: courseId, userId: person.user.id },
      body: { role },
    });
  }

  /** As an admin: a new course with a new instructor and two new students. */
  async addClass(name = 'Plant Biology', language = 'en') {
    const course = await this.call(courseRoutes.create, { body: { name, language, category: 'science' } });
    const [instructor, student, classmate] = await Promise.all([
      this.addPerson('instructor', 'Ines Okafor'),
      this.addPerson('student', 'Sam Lindqvist'),
      this.addPerson('student', 'Chen Yue'),
    ]);
    await this.enrol(course.id, instructor, 'instructor');
    await this.enrol(course.id, student);
    await this.enrol(course.id, classmate);
    return { course, instructor, student, classmate };
  }

  /** Uploads in chunks and returns the id of the video or file. A video is not yet processed. */
  async upload(courseId: string, kind: 'video' | 'file', name: string, bytes: Uint8Array) {
    const body = { courseId, kind, name, sizeBytes: bytes.length };
    const { id, chunkBytes } = await this.call(uploadRoutes.open, { body });
    for (let offset = 0; offset < bytes.length; offset += chunkBytes) {
      const chunk = bytes.subarray(offset, offset + chunkBytes);
      await this.call(uploadRoutes.chunk, { params: { id }, query: { offset }, body: chunk });
    }
    await this.call(uploadRoutes.complete, { params: { id } });
    return id;
  }

  /** An open socket that keeps every frame. `next` waits for the first frame of a type that it has not yet returned. */
  async connect(...courseIds: string[]) {
    const socket = new WebSocket(`${this.url.replace('http', 'ws')}/socket`, [
      'bearer',
      this.session!.accessToken,
    ]);
    const frames = [];
    const taken = new Set();
    const closed = new Promise<number>((resolve) => socket.on('close', resolve));
    socket.on('message', (data) => frames.push(JSON.parse(data.toString())));
    await once(socket, 'open');
    const send = (frame) => socket.send(JSON.stringify(frame));
    async function next(type: string) {
      for (;;) {
        const frame = frames.find((frame) => frame.type === type && !taken.has(frame));
        if (frame) return taken.add(frame) && frame;
        await once(socket, 'message', { signal: AbortSignal.timeout(30_000) });
      }
    }
    for (const courseId of courseIds) {
      send({ type: 'join', courseId });
      await next('joined');
    }
    return { socket, frames, closed, send, next };
  }
}

/** Uses an empty server's setup code, and returns its first admin. */
export async function setUpInstitution(url: string, code: string) {
  const body = {
    code,
    institutionName: 'Northfield University',
    email: 'admin@example.edu',
    displayName: 'Ada Marsh',
    password: PASSWORD,
  };
  return new Client(url, await new Client(url).call(authRoutes.setup, { body }));
}
