import {
  caseDetailSchema,
  caseSchema,
  casesSummarySchema,
  filingSchema,
  type Case,
  type CaseDetail,
  type CaseGroup,
  type CasesSummary,
} from '@margenfox/contract';
import { Linking } from 'react-native';
import { useServices, useSession } from '../shared/context/contexts';
import {
  useList,
  useRead,
  useWrite,
  type ListRead,
  type Read,
  type Write,
} from './requests';

const SUMMARY_MS = 30_000;
const ON_SCREEN_MS = 3000;

export function useCasesSummary(): Read<CasesSummary> {
  return useRead('/cases/summary', casesSummarySchema, {
    pollMs: () => SUMMARY_MS,
  });
}

/** How many returns, findings and cases wait for the seller. */
export function useToDoCount(): number {
  const { data } = useCasesSummary();
  return data
    ? data.returns.count + data.findings.count + data.casesNeedingSeller
    : 0;
}

export function useCases(group: CaseGroup): ListRead<Case> {
  return useList('/cases', caseSchema, {
    params: { group },
    pollMs: cases =>
      cases.some(entry => entry.standing === 'waitsForDesk')
        ? ON_SCREEN_MS
        : SUMMARY_MS,
  });
}

export function useCase(id: string): Read<CaseDetail> {
  return useRead(`/cases/${id}`, caseDetailSchema, {
    pollMs: () => ON_SCREEN_MS,
  });
}

type Step = 'number' | 'messages' | 'follow-up' | 'sent' | 'close';

/** One step in a case, which the server answers with the case as it then stands. */
export function useCaseStep(id: string, step: Step): Write<object, CaseDetail> {
  const { queryClient } = useSession();
  const url = `/cases/${id}`;
  return useWrite(
    async (api, body: object) =>
      caseDetailSchema.parse(
        await api.send(
          step === 'number' ? 'PUT' : 'POST',
          `${url}/${step}`,
          body,
        ),
      ),
    detail => queryClient.setQueryData([url, {}], detail),
  );
}

/** Has the server check the text again, copies it, and opens Seller Central. */
export function useFileInSellerCentral(id: string): Write<void, void> {
  const { copyText } = useServices();
  return useWrite(async api => {
    const { text, url } = filingSchema.parse(
      await api.send('POST', `/cases/${id}/filing`),
    );
    copyText(text);
    await Linking.openURL(url);
  });
}
