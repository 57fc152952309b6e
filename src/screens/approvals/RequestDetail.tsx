import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { type DecisionValues, RequestActionBar } from './RequestActionBar';
import {
  ApproverSection,
  AssetFiguresSection,
  DecisionCard,
  RequestSummaryCard,
} from './RequestSections';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { TextField } from '../../components/forms/TextField';
import { DetailBody } from '../../components/layout/DetailBody';
import { StackScreen } from '../../components/layout/Screen';
import { Notice } from '../../components/Notice';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { ASSET_REQUEST_TYPES } from '../../constants/assetRequests';
import { MAX_NOTE_LENGTH } from '../../constants/limits';
import { type RequestReference, useAssetRequest } from '../../hooks/queries/assetRequests';
import type { Schemas } from '../../types/api';
import type { QueryState } from '../../types/queries';
import { describeBlockReason } from '../../utils/assetActions';

/** The detail screen of a transfer or scrap request. */
export function RequestDetail(reference: RequestReference): ReactNode {
  const query = useAssetRequest(reference);
  return (
    <StackScreen title={ASSET_REQUEST_TYPES[reference.type].title}>
      <QueryBoundary query={query}>
        {(request) => <RequestBody key={request.id} request={request} query={query} />}
      </QueryBoundary>
    </StackScreen>
  );
}

interface Props {
  request: Schemas['AssetRequest'];
  query: QueryState;
}

function RequestBody({ request, query }: Props): ReactNode {
  const form = useForm<DecisionValues>({ defaultValues: { note: '' } });
  const { availableActions, approvalBlockReason } = request;
  const canDecide = availableActions.includes('reject');

  return (
    <DetailBody
      query={query}
      footer={availableActions.length > 0 && <RequestActionBar request={request} form={form} />}
    >
      {approvalBlockReason && (
        <Notice
          message={`This can’t be approved yet. ${describeBlockReason(approvalBlockReason)}`}
        />
      )}
      <DecisionCard request={request} />
      <RequestSummaryCard request={request} />
      {request.status === 'pending' && !canDecide && <ApproverSection request={request} />}
      <AssetFiguresSection request={request} />
      {canDecide && (
        <>
          <TextField
            control={form.control}
            name="note"
            label="Comment · needed to reject"
            multiline
            maxLength={MAX_NOTE_LENGTH}
            rules={{ onChange: () => form.clearErrors('note') }}
          />
          <DiscardGuard control={form.control} />
        </>
      )}
    </DetailBody>
  );
}
