from datetime import datetime

from sqlalchemy import Index, func, text
from sqlalchemy.orm import Mapped, mapped_column

from taplet.database import Model


class Customer(Model):
    __tablename__ = "customers"
    __table_args__ = (Index("ix_customers_email", text("lower(email)")),)

    # The subject of the bank's ID tokens.
    id: Mapped[str] = mapped_column(primary_key=True)
    # Unknown until the first sign-in.
    email: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
