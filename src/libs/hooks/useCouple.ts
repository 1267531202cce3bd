import { useMemo, useState } from 'react';

import type { Couple, Me, Member } from '../../types/api.generated';
import { useMe } from '../queries/me';

interface CoupleDetails {
  couple: Couple;
  viewer: Member;
  /** Null until the partner has joined. */
  partner: Member | null;
}

/** Returns the user's current couple, or the current or past one with `coupleId`. */
export function useCouple(coupleId?: string): CoupleDetails {
  const { data: me } = useMe();
  const currentDetails = useMemo(() => me && getCoupleDetails(me, coupleId), [me, coupleId]);
  // When a couple is dissolved, its screens may render once more before they are unmounted.
  const [initialDetails] = useState(currentDetails);

  const details = currentDetails ?? initialDetails;
  if (!details) {
    throw new Error(`user has no couple for coupleId ${coupleId}`);
  }
  return details;
}

/** False while the cached account lacks `coupleId`, as after pairing on another device. */
export function useHasCouple(coupleId: string | undefined): boolean {
  const { data: me } = useMe();
  return me !== undefined && getCoupleDetails(me, coupleId) !== undefined;
}

function getCoupleDetails(me: Me, coupleId = me.couple?.id): CoupleDetails | undefined {
  const couple = [me.couple, ...me.pastCouples].find(other => other && other.id === coupleId);
  const viewer = couple?.members.find(member => member.id === me.user.id);
  if (!couple || !viewer) {
    return undefined;
  }
  return {
    couple,
    viewer,
    partner: couple.members.find(member => member !== viewer) ?? null,
  };
}
