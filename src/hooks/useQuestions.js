import { promptKey } from '@tallyho/rules/questions';
import { searchKey } from '@tallyho/rules/text';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo, useRef, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { questionService } from '../services/questionService.js';
import { usePagedList } from './usePagedList.js';
import { useService } from './useServices.js';

const WRITING_PAUSE = 400;

/** Takes the filters of `GET /questions`. */
export const useQuestions = (filters) => usePagedList('questions', filters, useService(questionService).list);

/** A mutation that takes filters, and gives as many of their questions as one request can change. */
export const useMatchingQuestions = () =>
  useMutation({ mutationFn: useService(questionService).list, meta: { refresh: false } });

/** Whether, as the caller mounted, the lists of questions had yet to catch up with a change. */
export function useListsWereBehind() {
  const client = useQueryClient();
  const [wereBehind] = useState(() => client.isFetching({ queryKey: ['questions'] }) > 0);
  return wereBehind;
}

/** Never from the cache, since a form starts from it. */
export function useQuestion(id) {
  const { get } = useService(questionService);
  return useQuery({ queryKey: ['questions', id], queryFn: () => get(id), gcTime: 0 });
}

/** `{categories, tags}` in use, each a list of `{name, count}` with the most used first. */
export const useQuestionFacets = () =>
  useQuery({ queryKey: ['questions', 'facets'], queryFn: useService(questionService).facets });

/** The names in use of a `facet`, `categories` or `tags`, that hold what was typed. The most used come first. */
export function useNamesInUse(facet, typed) {
  const inUse = useQuestionFacets().data?.[facet];
  const keyed = useMemo(() => (inUse ?? []).map(({ name }) => ({ name, key: searchKey(name) })), [inUse]);
  const wanted = searchKey(typed);
  return keyed.filter(({ key }) => key.includes(wanted)).map(({ name }) => name);
}

/** A question of the bank, other than `ownId`, that has the prompt being typed. */
export function useRepeatOf(typed, ownId) {
  const { list } = useService(questionService);
  const [prompt] = useDebounce(typed.trim(), WRITING_PAUSE);
  const { data } = useQuery({
    queryKey: ['questions', 'repeats', prompt],
    queryFn: () => list({ prompt, limit: 2 }),
    enabled: prompt !== '',
  });
  return data?.items.find((question) => question.id !== ownId && promptKey(question.prompt) === promptKey(typed));
}

export function useCreateQuestion() {
  const { create, update } = useService(questionService);
  const tried = useRef(null);
  return useMutation({
    async mutationFn(question) {
      const isRetry = tried.current === question.id;
      tried.current = question.id;
      const created = await create(question);
      // The first try may have arrived, without what has been typed since.
      return isRetry ? update(question) : created;
    },
  });
}

export const useUpdateQuestion = () => useMutation({ mutationFn: useService(questionService).update });

/** Takes `{ids, category?, status?, addTags?, removeTags?}`. */
export const useUpdateQuestions = () => useMutation({ mutationFn: useService(questionService).updateMany });

export const useDeleteQuestions = () => useMutation({ mutationFn: useService(questionService).removeMany });
