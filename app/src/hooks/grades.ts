import { type InfiniteData, useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Page } from '@vlm/contract/common';
import type { Course } from '@vlm/contract/courses';
import { type Grade, gradeRoutes, type RosterRow } from '@vlm/contract/grades';
import { limits } from '@vlm/contract/limits';
import { useEffect } from 'react';
import { showError } from '../lib/feedback';
import { queryClient } from '../lib/queries';
import { exportGrades } from '../services/gradeExport';
import { type PagedQuery, usePagedQuery } from './api';

export const gradeReads = [gradeRoutes.items, gradeRoutes.roster];

const limit = limits.pageSizeMax;

export const useMyGrades = (id: string): PagedQuery<typeof gradeRoutes.mine> =>
  usePagedQuery(gradeRoutes.mine, { params: { id }, topic: 'grades' });

/** The grid's columns. Every page is fetched. */
export function useGradeItems(id: string): PagedQuery<typeof gradeRoutes.items> {
  const items = usePagedQuery(gradeRoutes.items, { params: { id }, query: { limit }, topic: 'grades' });
  const { fetchNextPage } = items;
  const due = items.hasNextPage && items.fetchStatus === 'idle' && !items.error;
  useEffect(() => {
    if (due) void fetchNextPage();
  }, [due, fetchNextPage]);
  return items;
}

export const useRoster = (id: string, q: string): PagedQuery<typeof gradeRoutes.roster> =>
  usePagedQuery(gradeRoutes.roster, {
    params: { id },
    query: { limit, q },
    topic: 'grades',
    keepPrevious: true,
    persist: q === '',
  });

/** Puts a saved score in the grid at once, ahead of the refetch that brings the new total. */
export function showGrade({ gradeItemId, userId, points }: Grade): void {
  function changed(row: RosterRow): RosterRow {
    const { [gradeItemId]: before, ...others } = row.scores;
    return { ...row, scores: points === null ? others : { ...others, [gradeItemId]: points } };
  }
  queryClient.setQueriesData<InfiniteData<Page<RosterRow>>>(
    { queryKey: [gradeRoutes.roster.path] },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.map((row) => (row.userId === userId ? changed(row) : row)),
        })),
      },
  );
}

type Exported = Pick<Course, 'id' | 'name'>;

export const useGradeExport = (): UseMutationResult<void, Error, Exported> =>
  useMutation<void, Error, Exported>({ mutationFn: exportGrades, onError: showError });
