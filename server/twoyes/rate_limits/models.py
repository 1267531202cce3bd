from datetime import datetime

from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from twoyes.clock import get_current_time
from twoyes.extensions import Base


class Attempt(Base):
    """One use of a rate-limited action. The key is hashed, because it contains an address."""

    __tablename__ = "attempts"
    __table_args__ = (Index(None, "key_hash", "created_at"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    key_hash: Mapped[bytes]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
