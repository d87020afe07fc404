import { LIMITS } from '@tallyho/rules/limits';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { pickQuestionFile } from '../services/device/questionFile.js';
import { importService } from '../services/importService.js';
import { useService } from './useServices.js';

async function pickWithinLimit() {
  const file = await pickQuestionFile();
  if (file?.size > LIMITS.importBytes) throw new Error(`A file can be at most ${LIMITS.importBytes >> 20} MB`);
  return file;
}

export const usePickQuestionFile = () => useMutation({ mutationFn: pickWithinLimit, meta: { refresh: false } });

/** Static, or the whole file would be sent again whenever anything is saved or the window is focused. */
export function useImportPreview(upload) {
  const { preview } = useService(importService);
  return useQuery({
    queryKey: ['imports', 'preview', upload],
    queryFn: () => preview(upload),
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: 0,
  });
}

export const useRunImport = () => useMutation({ mutationFn: useService(importService).run });

export function useImportProgress(importId) {
  const { progress } = useService(importService);
  const query = { queryKey: ['imports', 'progress', importId], queryFn: () => progress(importId) };
  return useQuery({ ...query, refetchInterval: 400, gcTime: 0 }).data?.saved ?? 0;
}

export const usePastImports = () =>
  useQuery({ queryKey: ['imports', 'list'], queryFn: useService(importService).list });

export const useUndoImport = () => useMutation({ mutationFn: useService(importService).undo });
