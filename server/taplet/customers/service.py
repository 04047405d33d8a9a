from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from taplet.customers.models import Customer


async def upsert_customer(
    session: AsyncSession, customer_id: str, email: str | None = None
) -> None:
    """Create or update the customer, and hold its row lock until the transaction ends."""
    statement = insert(Customer).values(id=customer_id, email=email)
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[Customer.id],
            set_={"email": func.coalesce(statement.excluded.email, Customer.email)},
        )
    )
