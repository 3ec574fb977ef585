from fixlane.idempotency.routing import create_store_router

router = create_store_router("finance")
