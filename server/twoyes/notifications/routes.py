from flask import Blueprint

from twoyes.api.endpoints import NO_CONTENT, NoContent, endpoint
from twoyes.auth.guard import get_current_user
from twoyes.notifications import service
from twoyes.notifications.schemas import NotificationIdsBody, NotificationList

blueprint = Blueprint("notifications", __name__)


@blueprint.get("/notifications")
@endpoint({200: NotificationList})
def list_notifications() -> NotificationList:
    """List the 50 newest unread notifications, newest first."""
    notifications = service.list_unread_notifications(get_current_user())
    return NotificationList.model_validate({"items": notifications})


@blueprint.post("/notifications/delivered")
@endpoint({204: None})
def mark_notifications_delivered(json: NotificationIdsBody) -> NoContent:
    """Acknowledge that notifications reached a device, so that they are not emailed."""
    service.mark_notifications_delivered(get_current_user(), json.ids)
    return NO_CONTENT


@blueprint.post("/notifications/read")
@endpoint({204: None})
def mark_notifications_read(json: NotificationIdsBody) -> NoContent:
    """Remove notifications from the unread list."""
    service.mark_notifications_read(get_current_user(), json.ids)
    return NO_CONTENT
