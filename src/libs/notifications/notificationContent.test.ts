import { buildNotification } from '../../../test/factories/notifications';
import { renderAppHook } from '../../../test/renderAppHook';
import type { NotificationType } from '../../types/api.generated';
import { useNotificationText } from './notificationContent';

it.each([
  [{ requestTitle: 'Tea & <cake>' }, 'Sam said yes to “Tea & <cake>”.'],
  [{ requestTitle: '$t(title) {{name}}' }, 'Sam said yes to “$t(title) {{name}}”.'],
  [{ actorName: null }, 'Your partner said yes to “Wireless headphones”.'],
  [{ type: 'type_of_a_newer_server' as NotificationType }, 'There’s something new in Twoyes.'],
])('writes the notice for %j', async (overrides, expectedText) => {
  const { result } = await renderAppHook(useNotificationText);

  expect(result.current.getNoticeText(buildNotification(overrides))).toBe(expectedText);
});
