import {
  caseDetailSchema,
  findingSchema,
  returnSchema,
  type Finding,
  type Return,
} from '@margenfox/contract';
import { useToast } from '../design-system/surfaces/Toast';
import { ApiError } from '../shared/services/apiError';
import { useList, useWrite, type ListRead, type Write } from './requests';
import { useWords } from './useWords';

/** The address of one return or finding, such as `/returns/ID`. */
export type LossPath = `/${'returns' | 'findings'}/${string}`;

export function useReturns(): ListRead<Return> {
  return useList('/returns', returnSchema);
}

export function useFindings(): ListRead<Finding> {
  return useList('/findings', findingSchema);
}

/** Resolves with the case's id. A double tap, a second phone and a lost reply all end at the same case. */
export function useCreateCase(
  onCreated: (caseId: string) => void,
): Write<string, string> {
  return useWrite(async (api, returnId: string) => {
    try {
      return caseDetailSchema.parse(
        await api.send('POST', `/returns/${returnId}/case`),
      ).id;
    } catch (error) {
      if (error instanceof ApiError && error.caseId) {
        return error.caseId;
      }
      throw error;
    }
  }, onCreated);
}

export function useApproveFinding(
  onApproved: (finding: Finding) => void,
): Write<string, Finding> {
  return useWrite(
    async (api, id: string) =>
      findingSchema.parse(await api.send('POST', `/findings/${id}/approve`)),
    onApproved,
  );
}

export function useDismissLoss(): Write<LossPath> {
  const { t } = useWords();
  const toast = useToast();
  const restore = useWrite((api, path: LossPath) =>
    api.send('POST', `${path}/restore`),
  );
  return useWrite(
    (api, path: LossPath) => api.send('POST', `${path}/dismiss`),
    (_answer, path) =>
      toast({
        text: t('losses.dismissed'),
        action: {
          label: t('common.undo'),
          onPress: () => restore.mutate(path),
        },
      }),
  );
}

export function useMarkFiled(
  onFiled: (caseId: string) => void,
): Write<{ path: LossPath; externalCaseId: string }, string> {
  return useWrite(
    async (api, { path, externalCaseId }) =>
      caseDetailSchema.parse(
        await api.send('POST', `${path}/filed`, { externalCaseId }),
      ).id,
    onFiled,
  );
}
