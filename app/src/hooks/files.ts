import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { fileRoutes } from '@vlm/contract/files';
import { showError } from '../lib/feedback';
import { call } from '../lib/http';
import { saveFile } from '../lib/saveFile';
import { type PagedQuery, usePagedQuery } from './api';

export const useFiles = (courseId: string): PagedQuery<typeof fileRoutes.list> =>
  usePagedQuery(fileRoutes.list, { params: { id: courseId }, topic: 'files' });

/** Downloads and opens the file with the given id, through a link that is signed just then. */
export const useOpenFile = (): UseMutationResult<void, Error, string> =>
  useMutation<void, Error, string>({
    async mutationFn(id) {
      const file = await call(fileRoutes.get, { params: { id } });
      await saveFile({ ...file, url: file.downloadUrl });
    },
    onError: showError,
  });
