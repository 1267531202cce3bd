from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from twoyes.clock import get_current_time
from twoyes.extensions import Base
from twoyes.users.models import User


class SignInCode(Base):
    """The latest code sent to an address. The row reveals neither the address nor the code."""

    __tablename__ = "sign_in_codes"

    email_hash: Mapped[bytes] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class AuthSession(Base):
    """One signed-in device. Its token is valid only while this row exists."""

    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    push_token: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_used_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
