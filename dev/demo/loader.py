from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.demo.clients import load_clients
from dev.demo.companies import load_company, start_numbering
from dev.demo.field_work import load_field_work
from dev.demo.finance import load_finance
from dev.demo.front_desk import load_front_desk
from dev.demo.inventory import load_inventory
from dev.demo.orders import load_orders
from dev.demo.products import load_products
from fixlane.core.settings import Settings
from fixlane.models.companies import Company


async def load_demo_data(session: AsyncSession, settings: Settings) -> None:
    """Load through the server's own services. A database that has a company is left alone."""
    if (await session.exec(select(Company.id))).first() is not None:
        return
    await load_company(session, settings, "New Leaf Service")
    demo = await load_company(session, settings, "Brightside Repairs")
    start_numbering(demo)
    await load_products(demo)
    await load_clients(demo)
    await load_orders(demo)
    await load_field_work(demo)
    await load_front_desk(demo)
    await load_inventory(demo)
    await load_finance(demo)
