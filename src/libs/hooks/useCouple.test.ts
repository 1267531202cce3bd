import { ALEX, buildCouple, buildMe, buildPairingCouple } from '../../../test/factories/accounts';
import { renderAppHook } from '../../../test/renderAppHook';
import { useCouple } from './useCouple';

it('tells the viewer from the partner', async () => {
  const { result } = await renderAppHook(useCouple);

  expect(result.current).toMatchObject({ viewer: { id: 'alex' }, partner: { id: 'sam' } });
});

it('has no partner before one has joined', async () => {
  const { result } = await renderAppHook(useCouple, {
    me: buildMe({ couple: buildPairingCouple() }),
  });

  expect(result.current.partner).toBeNull();
});

it('finds a past couple by its id', async () => {
  const formerPartner = { id: 'chris', displayName: 'Former partner', deleted: true };
  const me = buildMe({
    pastCouples: [buildCouple({ id: 'past', members: [formerPartner, ALEX] })],
  });

  const { result } = await renderAppHook(() => useCouple('past'), { me });

  expect(result.current.partner?.displayName).toBe('Former partner');
});

it('keeps the couple for a screen that is still mounted after the dissolution', async () => {
  const { device, serverData, result } = await renderAppHook(useCouple);
  serverData.me = buildMe({ couple: null });

  await device.receiveChange({ type: 'couple', id: 'couple-1' });

  expect(result.current.couple.id).toBe('couple-1');
});
