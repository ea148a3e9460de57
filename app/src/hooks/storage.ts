import type { UseQueryResult } from '@tanstack/react-query';
import { type DiskUsage, usageRoutes } from '@vlm/contract/usage';
import { type PagedQuery, usePagedQuery, useRouteQuery } from './api';

export const useDiskUsage = (): UseQueryResult<DiskUsage> => useRouteQuery(usageRoutes.disk);

export const useCourseUsage = (): PagedQuery<typeof usageRoutes.courses> =>
  usePagedQuery(usageRoutes.courses);
