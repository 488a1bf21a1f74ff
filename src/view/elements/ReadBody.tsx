import type { ReactNode } from 'react';
import type { Read } from '../../hooks/requests';
import { Body, type BodyProps } from './Body';
import { NoData, SavedDataNotice } from './ReadStates';
import { usePullToRefresh } from './usePullToRefresh';

interface ReadBodyProps<Answer> extends Pick<BodyProps, 'mainAction'> {
  read: Read<Answer>;
  /** Shown in every state. */
  header?: ReactNode;
  skeleton?: number[];
  children(answer: Answer): ReactNode;
}

/** The content of a screen that shows one answer, with its loading, error and offline states. */
export function ReadBody<Answer>({
  read,
  header,
  skeleton,
  children,
  mainAction,
}: ReadBodyProps<Answer>): ReactNode {
  return (
    <Body refreshControl={usePullToRefresh()} mainAction={mainAction}>
      <SavedDataNotice read={read} />
      {header}
      {read.data === undefined ? (
        <NoData read={read} skeleton={skeleton} />
      ) : (
        children(read.data)
      )}
    </Body>
  );
}
