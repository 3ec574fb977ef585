from decimal import Decimal
from uuid import uuid4

from dev.demo.state import DemoState, get_local_time
from fixlane.stock.schemas import MovementCreate, ProductCreate
from fixlane.stock.service import create_movement, create_product

# SKU, barcode, name, price in cents, minimum quantity, opening quantity per store.
PRODUCTS = [
    ("PMP-045", "0036000291452", "Drain pump, 45 W", 3000, 3, 14),
    ("SCR-I15", "4006381333931", "iPhone 15 display", 18900, 2, 14),
    ("BAT-S23", "5901234123457", "Galaxy S23 battery", 4500, 2, 16),
    ("GSK-058", "9780201379624", "Group head gasket", 1500, 4, 30),
    ("CMP-RLY", None, "Compressor start relay", 2450, 2, 17),
    ("USB-T14", None, "ThinkPad USB-C board", 6400, 1, 12),
    ("HTR-DRY", None, "Dryer heating element", 5800, 2, 15),
    ("CAP-035", None, "Run capacitor, 35 µF", 1990, 3, 20),
    ("SSD-1TB", None, "NVMe SSD, 1 TB", 8900, 2, 13),
    ("HSE-INL", None, "Inlet hose, per meter", 650, 10, 45),
    ("FLT-WTR", None, "Refrigerator water filter", 3400, 4, 3),
    ("THM-PST", None, "Thermal paste, 4 g", 990, 5, 4),
]


async def load_products(demo: DemoState) -> None:
    contexts = [demo.create_context("marta", store.id) for store in demo.stores]
    for sku, barcode, name, price_cents, min_qty, opening_qty in PRODUCTS:
        product = ProductCreate(
            id=uuid4(),
            sku=sku,
            barcode=barcode,
            name=name,
            price_cents=price_cents,
            min_qty=Decimal(min_qty),
        )
        demo.products_by_sku[sku] = await create_product(demo.session, contexts[0], product)
        for context in contexts:
            receipt = MovementCreate(
                id=uuid4(),
                product_id=product.id,
                kind="receipt",
                qty=Decimal(opening_qty),
                occurred_at=get_local_time(-62, 9),
            )
            await create_movement(demo.session, context, receipt)
