import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { useAmountFormat } from '../../../libs/hooks/useAmountFormat';
import { usePartnerName } from '../../../libs/hooks/usePartnerName';
import { useSession } from '../../../libs/hooks/useSession';
import type { DisplayedRequestDetail } from '../../../libs/queue/displayedRequest';
import { formatAmount } from '../../../libs/utils/formatAmount';
import { findOutcomeEvent } from '../findOutcomeEvent';
import { AgreementAvatars } from './AgreementAvatars';
import { CompromisePanel } from './CompromisePanel';
import { OutcomePanel } from './OutcomePanel';
import { PausePanel } from './PausePanel';
import { useIsAgreementUnseen } from './useIsAgreementUnseen';

/** Describes the request's status. Renders nothing for a pending or withdrawn request. */
export function RequestOutcome({
  request,
}: {
  request: DisplayedRequestDetail;
}): ReactElement | null {
  const { t } = useTranslation('request', { keyPrefix: 'outcome' });
  const { userId } = useSession();
  const name = usePartnerName(request.coupleId);
  const format = useAmountFormat(request.coupleId);
  const isUnseen = useIsAgreementUnseen(request);
  const outcomeEvent = findOutcomeEvent(request);

  switch (request.status) {
    case 'paused':
      return request.pauseUntil === null ? null : (
        <PausePanel pauseUntil={request.pauseUntil} pauseEvent={outcomeEvent} />
      );
    case 'compromise_proposed':
      return <CompromisePanel request={request} />;
    case 'approved':
    case 'approved_with_conditions':
    case 'compromise_accepted':
      return (
        <OutcomePanel
          tone="approved"
          leading={<AgreementAvatars coupleId={request.coupleId} isCelebrating={isUnseen} />}
          title={t('agreed')}
          note={request.conditions ?? request.compromiseNote ?? outcomeEvent?.note}
          message={t('agreedWithoutNote')}
        />
      );
    case 'auto_approved':
      return (
        <OutcomePanel
          tone="approved"
          leading={<Icon name="flash" color="approved" size={28} />}
          title={t('autoApproved')}
          message={t('withinLimit', { limit: formatAmount(request.approvalLimitMinor, format) })}
        />
      );
    case 'declined':
      return (
        <OutcomePanel
          tone="neutral"
          title={
            request.requesterId === userId ? t('partnerDeclined', { name }) : t('viewerDeclined')
          }
          note={outcomeEvent?.note}
        />
      );
    default:
      return null;
  }
}
