import { i18n } from '../../../libs/i18n/i18n';
import { eventAppearances, type StatusAppearance } from '../../../libs/theme/statusAppearance';
import { formatAmount, type AmountFormat } from '../../../libs/utils/formatAmount';
import type { AskReason, RequestEvent } from '../../../types/api.generated';
import { formatPauseDuration } from '../formatPauseDuration';

/** The event's type, with `answered` split into the three answers. */
type EventKind =
  Exclude<RequestEvent['type'], 'answered'> | 'approved' | 'approved_with_conditions' | 'declined';

interface EventContext {
  viewerId: string;
  partnerName: string;
  askReason: AskReason | null;
  format: AmountFormat;
}

export interface EventDescription extends StatusAppearance {
  text: string;
}

export function describeEvent(event: RequestEvent, context: EventContext): EventDescription {
  return { ...eventAppearances[getEventKind(event)], text: getEventText(event, context) };
}

function getEventKind({ type, answer }: RequestEvent): EventKind {
  if (type !== 'answered') {
    return type;
  }
  return answer === 'declined' || answer === 'approved_with_conditions' ? answer : 'approved';
}

function getEventText(event: RequestEvent, context: EventContext): string {
  const t = i18n.getFixedT(null, 'request', 'timeline');
  const kind = getEventKind(event);
  const name = event.actorId === context.viewerId ? t('viewer') : context.partnerName;

  if (kind === 'created' && context.askReason !== null) {
    return t('createdWithReason', { name, reason: t(`askReasons.${context.askReason}`) });
  }
  if (kind === 'compromise_proposed' && event.compromiseAmountMinor !== null) {
    const amount = formatAmount(event.compromiseAmountMinor, context.format);
    return t('compromiseWithAmount', { name, amount });
  }
  if (kind === 'paused' && event.durationHours !== null) {
    return t('paused', { name, duration: formatPauseDuration(event.durationHours) });
  }
  if ((kind === 'resumed' || kind === 'withdrawn') && event.actorId === 'system') {
    return t(`${kind}BySystem`);
  }
  return t(kind, { name });
}
