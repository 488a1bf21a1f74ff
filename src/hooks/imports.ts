import {
  importSchema,
  MAX_IMPORT_BYTES,
  orderMailSchema,
  type Import,
  type OrderMail,
} from '@margenfox/contract';
import { useToast } from '../design-system/surfaces/Toast';
import type { FilePart, Pickers } from '../services/pickers';
import { useServices } from '../shared/context/contexts';
import {
  useList,
  useRead,
  useWrite,
  type ListRead,
  type Read,
  type Write,
} from './requests';
import { useWords } from './useWords';

const WHILE_READING_MS = 1000;
const FOR_NEW_MAIL_MS = 15_000;

export function useOpenImports(): ListRead<Import> {
  return useList('/purchases/import', importSchema, {
    pollMs: imports =>
      imports.some(entry => entry.state === 'reading')
        ? WHILE_READING_MS
        : FOR_NEW_MAIL_MS,
  });
}

export function useImport(id: string): Read<Import> {
  return useRead(`/purchases/import/${id}`, importSchema, {
    pollMs: entry => entry.state === 'reading' && WHILE_READING_MS,
  });
}

export function useImportInvoice(onImported: (result: Import) => void): {
  from(source: keyof Pickers): void;
  isUploading: boolean;
} {
  const { pickers } = useServices();
  const { t } = useWords();
  const toast = useToast();
  const upload = useWrite(async (api, file: FilePart) => {
    const form = new FormData();
    form.append('file', file);
    return importSchema.parse(await api.upload('/purchases/import', form));
  }, onImported);

  return {
    isUploading: upload.isPending,
    async from(source) {
      try {
        const file = await pickers[source]();
        if ((file?.size ?? 0) > MAX_IMPORT_BYTES) {
          toast({ text: t('failure.fileTooLarge') });
        } else if (file) {
          upload.mutate(file);
        }
      } catch {
        toast({
          text: t(
            source === 'camera' ? 'imports.cameraFailed' : 'imports.pickFailed',
          ),
        });
      }
    },
  };
}

export function useDiscardImport(id: string, onDiscarded: () => void): Write {
  return useWrite(
    api => api.send('DELETE', `/purchases/import/${id}`),
    onDiscarded,
  );
}

export function useOrderMail(): Read<OrderMail> {
  return useRead('/settings/order-mail', orderMailSchema);
}

export function useRenewOrderMail(): Write {
  return useWrite(api => api.send('POST', '/settings/order-mail/renew'));
}
