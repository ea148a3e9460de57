import type { UseQueryResult } from '@tanstack/react-query';
import { type Course, courseRoutes } from '@vlm/contract/courses';
import { useEffect } from 'react';
import { socket } from '../services/socket';
import { type PagedQuery, usePagedQuery, useRouteQuery } from './api';

/** A course, kept live: its queries follow the server's changes, and its screens close if access ends. */
export function useCourse(courseId: string | undefined): UseQueryResult<Course> {
  useEffect(() => (courseId ? socket.join(courseId) : undefined), [courseId]);
  return useRouteQuery(courseRoutes.get, {
    params: { id: courseId ?? '' },
    enabled: !!courseId,
    staleTime: 60_000,
  });
}

export const useCourses = (state: Course['state'] = 'active'): PagedQuery<typeof courseRoutes.list> =>
  usePagedQuery(courseRoutes.list, { query: { state } });
