import type { Route } from '@vlm/contract/route';
import type { Feature } from '../../src/features/access';
import type { Client } from './client';
import type { TestServer } from './server';

export type ClassRoom = Awaited<ReturnType<Client['addClass']>>;

/** A new course with its people, and `other`, a course that none of them is in. */
export type World = ClassRoom & { server: TestServer; admin: Client; other: ClassRoom };

export interface Call {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

/** One row of the route-by-role table. Every file in ../access exports `rules`. */
export interface Rule {
  route: Route;
  /**
   * The least that a caller must be; the test calls as that person.
   * Outside a course: `anyone`, a signed-in `user`, `staff` (not a student) or an `admin`.
   * In a course: a `member`, a `teacher`, a `courseAdmin`, the `owner` (the student and nobody else), or the holder of a
   * signed `link` that was given to the student.
   */
  allow: 'anyone' | 'user' | 'staff' | 'admin' | 'member' | 'teacher' | 'courseAdmin' | 'owner' | 'link';
  feature?: Feature;
  /** Makes what the call needs, and returns a call that succeeds for the allowed caller. */
  call?(world: World): Call | Promise<Call>;
  /** The same call with one id swapped for one from `world.other`, which must not be accepted. */
  crossed?(world: World, call: Call): Call | Promise<Call>;
}
